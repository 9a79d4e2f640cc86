import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { LoadFailed } from '@/components/feedback/LoadFailed';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { useServices } from '@/hooks/useServices';
import { SosFooter } from '@/screens/sos/SosFooter';

export function CrashBoundary({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}): ReactElement {
  const { reportError } = useServices();

  return (
    <ErrorBoundary
      onError={(error) => reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Page header={<PushedHeader title="Sorry" onBack={onBack} />} footer={<SosFooter />}>
          <Card>
            <LoadFailed
              title="This screen stopped working"
              reason="Measuring, alerts and SOS carry on as usual."
              onRetry={resetErrorBoundary}
            />
          </Card>
        </Page>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
