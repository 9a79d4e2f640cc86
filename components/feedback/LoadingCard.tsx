import type { ReactElement } from 'react';

import { Loading } from '@/components/feedback/Loading';
import { Card } from '@/components/layout/Card';

export function LoadingCard({ label }: { label: string }): ReactElement {
  return (
    <Card>
      <Loading label={label} />
    </Card>
  );
}
