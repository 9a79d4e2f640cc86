import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { ErrorText } from '@/components/feedback/ErrorText';
import { AppText } from '@/components/text/AppText';
import { space } from '@/theme/layout';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  /** Why the last attempt failed. */
  error?: string;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  danger = false,
  busy = false,
  error,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog visible={visible} title={title} tone={danger ? 'high' : 'accent'} onClose={onCancel}>
      <AppText tone="supporting">{message}</AppText>
      <ErrorText text={error} />
      <View style={styles.buttons}>
        <Button
          variant={danger ? 'danger' : 'main'}
          haptic={danger ? 'heavy' : 'medium'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} disabled={busy} onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.md },
});
