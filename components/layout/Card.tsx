import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { InfoButton, type Explainer } from '@/components/feedback/InfoButton';
import { Icon, type IconName } from '@/components/icons/Icon';
import { CardDecoration, type CardDecorationProps } from '@/components/layout/CardDecoration';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { HAIRLINE, radius, space } from '@/theme/layout';
import { durationMs } from '@/theme/motion';

interface CardProps extends CardDecorationProps {
  label?: string;
  icon?: IconName;
  explainer?: Explainer;
  /** Its place among the cards that enter one after another. Without it the card is just there. */
  order?: number;
  /** Matches the height of its neighbours in Columns. */
  fill?: boolean;
  onPress?: () => void;
  /** Spoken in place of the content of a card that can be pressed. */
  accessibilityLabel?: string;
  testID?: string;
  children: ReactNode;
}

export function Card({
  label,
  icon,
  wash,
  watermark,
  explainer,
  order,
  fill = false,
  onPress,
  accessibilityLabel,
  testID,
  children,
}: CardProps): ReactElement {
  const colors = useColors();
  const entering =
    order === undefined ? undefined : FadeInDown.delay(order * durationMs.cardStagger);
  const surface = [
    styles.surface,
    {
      backgroundColor: colors.card,
      borderColor: colors.hairline,
      boxShadow: `0 4px 12px -4px ${colors.shadow}`,
    },
    fill && styles.fill,
  ];

  const content = (
    <>
      <CardDecoration wash={wash} watermark={watermark} />
      {label ? (
        <View style={[styles.labelRow, explainer && styles.besideInfo]}>
          {icon && <Icon name={icon} size={18} tone={wash ?? 'accent'} />}
          <AppText
            role={onPress ? undefined : 'heading'}
            variant="label"
            tone="supporting"
            style={styles.fill}
          >
            {label}
          </AppText>
          {onPress && !explainer && <Icon name="chevron-forward" size={18} />}
        </View>
      ) : null}
      {children}
    </>
  );

  return (
    <Animated.View entering={entering} testID={testID} style={fill && styles.fill}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={surface}>
          {content}
        </Touchable>
      ) : (
        <View style={surface}>{content}</View>
      )}
      {/* Outside the surface, because screen readers cannot reach a button within a button. */}
      {explainer && (
        <View style={styles.info}>
          <InfoButton explainer={explainer} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { gap: space.md, padding: space.lg, borderRadius: radius.card, borderWidth: HAIRLINE },
  fill: { flexGrow: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  besideInfo: { paddingRight: space.xxl },
  info: { position: 'absolute', top: 2, right: 2 },
});
