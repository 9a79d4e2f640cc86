import type { ReactElement } from 'react';

import { Chip } from '@/components/feedback/Chip';
import type { IconName } from '@/components/icons/Icon';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { type Alert, ALERT_TITLES } from '@/domain/alerts/alert';
import { useAge } from '@/hooks/useClock';
import type { Tone } from '@/theme/colors';

interface Look {
  icon: IconName;
  tone: Tone;
}

const LOOKS: Record<Exclude<Alert['kind'], 'outOfRange'>, Look> = {
  sos: { icon: 'alert-circle', tone: 'high' },
  sosUpdate: { icon: 'chatbubble-ellipses', tone: 'accent' },
  scheduleFail: { icon: 'watch-outline', tone: 'low' },
  goneQuiet: { icon: 'time', tone: 'low' },
};

function lookOf(alert: Alert): Look {
  if (alert.kind === 'outOfRange') return { icon: METRIC_ICONS[alert.metric], tone: alert.status };
  return LOOKS[alert.kind];
}

export function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }): ReactElement {
  const { kind, text, read, createdAt } = alert;
  const age = useAge(createdAt);
  const { icon, tone } = lookOf(alert);

  return (
    <Card
      wash={read ? undefined : tone}
      accessibilityLabel={`${read ? 'Read' : 'Unread'}: ${text}, ${age}`}
      onPress={onPress}
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={ALERT_TITLES[kind]}
        detail={age}
        badge={!read && <Chip plain tone="accent" icon="ellipse" label="New" />}
      />
      <AppText tone={read ? 'supporting' : 'main'}>{text}</AppText>
    </Card>
  );
}
