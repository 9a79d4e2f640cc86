import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon, type IconName } from '@/components/icons/Icon';
import { TONE_ICONS } from '@/components/icons/toneIcons';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors, type MessageTone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface NoticeProps {
  text: string;
  tone?: MessageTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  text,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isUrgent = tone === 'high';
  useAnnouncement(isUrgent ? text : undefined);

  return (
    <View style={[styles.notice, tint(colors, tone)]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <AppText role={isUrgent ? 'alert' : undefined}>{text}</AppText>
      </View>
      {action && (
        <Button variant="secondary" {...action} style={{ backgroundColor: colors.card }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.card, borderWidth: 1 },
  message: { flexDirection: 'row', gap: space.sm },
});
