import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { PushedHeader, TabHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { useSettingsChanges } from '@/hooks/account/useSettings';
import { useWearerName } from '@/hooks/readings/useWearer';
import { useScan } from '@/hooks/useBracelet';
import { useLogin } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { NearbyDevices } from '@/screens/bracelet/NearbyDevices';
import { ScanObstacleCard } from '@/screens/bracelet/ScanObstacleCard';
import { SosFooter } from '@/screens/sos/SosFooter';
import { showToast } from '@/stores/toast';

export function PairDeviceScreen({ navigation, route }: ScreenProps<'PairDevice'>): ReactElement {
  const { phase, devices, restart } = useScan();
  const { saveProfile } = useSettingsChanges();
  const userName = useWearerName(useLogin().userId);
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;

  function leave(): void {
    if (isFirstScreen) navigation.replace('Tabs');
    else navigation.goBack();
  }

  function onPaired(): void {
    showToast('Bracelet paired');
    leave();
  }

  function followOnly(): void {
    void saveProfile({ followsOnly: true });
    leave();
  }

  const header = isFirstScreen ? (
    <TabHeader
      title="Pair Device"
      userName={userName}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  ) : (
    <PushedHeader title="Pair Device" onBack={navigation.goBack} />
  );

  const footer = (
    <SosFooter>
      <Button variant="secondary" label="I only follow someone" onPress={followOnly} />
    </SosFooter>
  );

  return (
    <Page header={header} footer={isFirstScreen && footer}>
      <AppText variant="heading">Let’s find your bracelet</AppText>
      <AppText tone="supporting">
        Put it on and keep it close to this phone. Then tap its name below.
      </AppText>
      {phase === 'scanning' || phase === 'finished' ? (
        <NearbyDevices
          devices={devices}
          isScanning={phase === 'scanning'}
          onRetry={restart}
          onPaired={onPaired}
        />
      ) : (
        <ScanObstacleCard obstacle={phase} onRetry={restart} />
      )}
    </Page>
  );
}
