import type { ReactElement } from 'react';

import { LoadFailed } from '@/components/feedback/LoadFailed';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { useSession } from '@/hooks/useSession';

export function StorageFailedScreen(): ReactElement {
  const { restore } = useSession();

  return (
    <Page centered>
      <Card>
        <LoadFailed
          title="Wristward could not start"
          reason="The phone would not open its saved data. If Retry does not help, restart the phone."
          onRetry={restore}
        />
      </Card>
    </Page>
  );
}
