import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Loading } from '@/components/feedback/Loading';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { useSignOut } from '@/hooks/account/useSignOut';
import { SosFooter } from '@/screens/sos/SosFooter';

export function LoadingAccountScreen(): ReactElement {
  const signOut = useSignOut();

  return (
    <Page centered footer={<SosFooter />}>
      <Card>
        <Loading label="Opening your account" />
        <AppText centered tone="supporting">
          The first time on a phone, this needs a connection.
        </AppText>
        <Button variant="plain" label="Sign out" onPress={signOut.run} />
      </Card>
    </Page>
  );
}
