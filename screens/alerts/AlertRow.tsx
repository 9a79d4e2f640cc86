import type { ReactElement } from 'react';

import { Chip } from '@/components/feedback/Chip';
import type { IconName } from '@/components/icons/Icon';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { type Alert, ALERT_TITLES } from '@/domain/alerts/alert';
import { useAge } from '@/hooks/useClock';
import type { Tone } from '@/theme/colors';

const LOOKS: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  outOfRange: { icon: 'pulse', tone: 'low' },
  sos: { icon: 'alert-circle', tone: 'high' },
  sosUpdate: { icon: 'chatbubble-ellipses', tone: 'accent' },
  scheduleFail: { icon: 'watch-outline', tone: 'low' },
  goneQuiet: { icon: 'time', tone: 'low' },
};

export function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }): ReactElement {
  const { kind, text, read, createdAt } = alert;
  const age = useAge(createdAt);
  const tone = kind === 'outOfRange' ? alert.status : LOOKS[kind].tone;

  return (
    <Card
      wash={read ? undefined : tone}
      accessibilityLabel={`${read ? 'Read' : 'Unread'}: ${text}, ${age}`}
      onPress={onPress}
    >
      <ListRow
        icon={LOOKS[kind].icon}
        tone={tone}
        title={ALERT_TITLES[kind]}
        detail={age}
        trailing={!read && <Chip icon="ellipse" label="New" />}
      />
      <AppText tone={read ? 'supporting' : 'main'}>{text}</AppText>
    </Card>
  );
}
