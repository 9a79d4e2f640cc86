import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';

interface LoadFailedProps {
  title?: string;
  reason: string;
  onRetry: () => void;
}

export function LoadFailed({
  title = 'Could not load this',
  reason,
  onRetry,
}: LoadFailedProps): ReactElement {
  useAnnouncement(`${title}. ${reason}`);

  return (
    <EmptyState icon="cloud-offline" tone="low" title={title} text={reason}>
      <Button variant="secondary" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
