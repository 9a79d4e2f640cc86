import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { useSettings } from '@/hooks/account/useSettings';
import { useWearerName } from '@/hooks/readings/useWearer';
import { useLogin } from '@/hooks/useSession';
import { useSos, useUnresolvedSosId } from '@/hooks/useSos';
import { useStackNavigation } from '@/navigation/routes';
import { BatteryChip, ConnectionChip } from '@/screens/bracelet/BraceletChips';
import { Overview } from '@/screens/readings/Overview';
import { SosFooter } from '@/screens/sos/SosFooter';
import { WarningBanner } from '@/screens/status/WarningBanner';
import { AccountHeader } from '@/screens/tabs/AccountHeader';

const BEFORE_PAIRING = {
  emptyTitle: 'No bracelet is paired with this phone',
  emptyText: 'Pair one to see your own readings here. The people you follow are in WeCare.',
};

const BEFORE_MEASURING = {
  emptyTitle: 'No readings yet – tap Measure now',
  emptyText: 'Wear the bracelet snugly and sit still. It takes up to a minute.',
};

export function DashboardScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useLogin();
  const name = useWearerName(userId);
  const isPaired = useSettings(({ device }) => device !== undefined);
  const battery = useSettings(({ device }) => device?.battery);
  const unresolvedSosId = useUnresolvedSosId();
  const sos = useSos();

  return (
    <Page
      header={<AccountHeader title="Dashboard" />}
      footer={
        <SosFooter>
          {isPaired ? (
            <Button
              icon="pulse"
              label="Measure now"
              onPress={() => navigation.navigate('MeasureNow')}
            />
          ) : (
            <Button
              icon="bluetooth"
              label="Pair a bracelet"
              onPress={() => navigation.navigate('PairDevice')}
            />
          )}
        </SosFooter>
      }
    >
      <AppText variant="heading">Hello, {name}</AppText>
      {isPaired && (
        <Row>
          <ConnectionChip />
          <BatteryChip percent={battery} />
        </Row>
      )}
      {unresolvedSosId && (
        <Notice
          tone="high"
          text="You called for help, and have not yet said that you are OK."
          action={{ label: 'Open SOS', onPress: () => sos.show(unresolvedSosId) }}
        />
      )}
      <WarningBanner />
      <Overview wearerId={userId} {...(isPaired ? BEFORE_MEASURING : BEFORE_PAIRING)} />
    </Page>
  );
}
