import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';

/** Asks before a back button or swipe throws away unsaved edits. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  function discard(): void {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      danger
      visible={leaving !== undefined}
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
