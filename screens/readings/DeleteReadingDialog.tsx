import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import type { Metric } from '@/domain/metrics';
import { describeValue, describeWhen } from '@/domain/readings/format';
import type { Reading } from '@/domain/readings/reading';
import { useUnits } from '@/hooks/account/useSettings';
import { useDeleteReading } from '@/hooks/readings/useReadings';
import { showToast } from '@/stores/toast';

const DAY_STAYS_EMPTY = 'Nothing more will be counted for that day.';
const CONSEQUENCES: Partial<Record<Metric, string>> = {
  steps: `Its distance goes too. ${DAY_STAYS_EMPTY}`,
  distance: DAY_STAYS_EMPTY,
  kcal: DAY_STAYS_EMPTY,
};

export function DeleteReadingDialog({
  reading,
  onClose,
}: {
  reading: Reading;
  onClose: () => void;
}): ReactElement {
  const deleteReading = useDeleteReading();
  const described = `${describeValue(reading, useUnits())}, ${describeWhen(reading)}`;

  function onDeleted(): void {
    onClose();
    showToast('Reading deleted');
  }

  return (
    <ConfirmDialog
      visible
      danger
      title="Delete this reading?"
      message={`${described}. ${CONSEQUENCES[reading.metric] ?? 'This cannot be undone.'}`}
      confirmLabel="Delete"
      busy={deleteReading.isBusy}
      error={deleteReading.failure?.message}
      onConfirm={() => deleteReading.run(reading, onDeleted)}
      onCancel={onClose}
    />
  );
}
