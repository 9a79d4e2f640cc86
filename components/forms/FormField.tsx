import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '@/components/forms/Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  /** The form holds this value as the text that was typed. */
  name: FieldPath<Values>;
  /** Another field whose error a change to this one can mend. */
  checkedWith?: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  checkedWith,
  ...fieldProps
}: FormFieldProps<Values, Parsed>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: checkedWith }}
      render={({ field, fieldState }) => (
        <Field
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
