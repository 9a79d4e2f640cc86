import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { countOf } from '@/domain/numberText';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { useBadLineCount } from '@/hooks/useBracelet';
import { useStackNavigation } from '@/navigation/routes';
import { BatteryChip, ConnectionChip } from '@/screens/bracelet/BraceletChips';
import { showToast } from '@/stores/toast';

export function BraceletCard(): ReactElement {
  const navigation = useStackNavigation();
  const device = useSettings((settings) => settings.device);
  const { removeDevice } = useSettingsChanges();
  const badLineCount = useBadLineCount();
  const [isConfirming, setIsConfirming] = useState(false);

  function unpair(): void {
    setIsConfirming(false);
    void removeDevice();
    showToast('Bracelet unpaired');
  }

  if (!device) {
    return (
      <Card label="Bracelet" icon="watch">
        <ListRow
          icon="bluetooth"
          title="Pair Device"
          detail="No bracelet is paired with this phone"
          onPress={() => navigation.navigate('PairDevice', undefined, { pop: true })}
        />
      </Card>
    );
  }

  return (
    <Card label="Bracelet" icon="watch">
      <ListRow icon="watch-outline" title={device.name} detail={`Firmware ${device.firmware}`} />
      <Row>
        <ConnectionChip />
        <BatteryChip percent={device.battery} />
      </Row>
      {badLineCount > 0 && (
        <AppText variant="caption" tone="supporting">
          Skipped {countOf(badLineCount, 'garbled message')} from the bracelet.
        </AppText>
      )}
      <Button variant="secondary" label="Unpair" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        danger
        visible={isConfirming}
        title="Unpair this bracelet?"
        message="Measuring and the bracelet’s SOS button stop until you pair again. Your readings stay."
        confirmLabel="Unpair bracelet"
        onConfirm={unpair}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
