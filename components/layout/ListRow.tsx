import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/theme/colors';
import { space, TOUCH_TARGET } from '@/theme/layout';

const TEXT_VARIANTS = {
  plain: { title: 'strong', detail: 'caption' },
  value: { title: 'smallValue', detail: 'caption' },
  headline: { title: 'heading', detail: 'body' },
} as const;

export interface ListRowProps {
  title: string;
  detail?: string;
  variant?: keyof typeof TEXT_VARIANTS;
  icon?: IconName;
  /** Colours the icon. */
  tone?: Tone;
  /** In place of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** Beside the title, which leaves the detail its full width. */
  badge?: ReactNode;
  /** A control at the end of a row that cannot itself be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const MIN_TEXT_WIDTH = 84;

export function ListRow({
  title,
  detail,
  variant = 'plain',
  icon,
  tone,
  leading,
  badge,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.middle}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.titleLine}>
            <AppText variant={TEXT_VARIANTS[variant].title}>{title}</AppText>
            {badge}
          </View>
          {detail ? (
            <AppText variant={TEXT_VARIANTS[variant].detail} tone="supporting">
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
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={20} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
