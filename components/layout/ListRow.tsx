import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/theme/colors';
import { space, TOUCH_TARGET } from '@/theme/layout';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  /** In place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** A badge or value. Buttons belong here only when the row itself cannot be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

const MIN_TEXT_WIDTH = 84;

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.middle}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="strong">{title}</AppText>
          {detail ? (
            <AppText variant="caption" tone="supporting">
              {detail}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={20} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
