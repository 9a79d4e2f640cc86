import type { FieldProps } from '@/components/forms/Field';
import { MIN_PASSWORD_LENGTH } from '@/domain/account/credentials';

type FieldKind = Omit<FieldProps, 'value' | 'onChangeText'>;

export const NAME_FIELD: FieldKind = {
  label: 'Your name',
  hint: 'Your family sees this name.',
  autoComplete: 'name',
  autoCapitalize: 'words',
};

export const EMAIL_FIELD: FieldKind = {
  label: 'Email',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const NEW_PASSWORD_FIELD: FieldKind = {
  label: 'Password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  password: true,
  autoComplete: 'new-password',
};
