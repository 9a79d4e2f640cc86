import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Avatar } from '@/components/icons/Avatar';
import { AppText } from '@/components/text/AppText';
import { ShadedText } from '@/components/text/ShadedText';
import { space, useIsCramped } from '@/theme/layout';
import { FIXED_TEXT_MAX_SCALE } from '@/theme/typography';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A button at the right. */
  action?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  userName: string;
  onOpenSettings: () => void;
}

interface PushedHeaderProps extends HeaderProps {
  /** Left out where there is no way back. */
  onBack?: () => void;
}

export function TabHeader({ userName, onOpenSettings, ...header }: TabHeaderProps): ReactElement {
  return (
    <HeaderRow {...header}>
      <Touchable aria-label="Settings" onPress={onOpenSettings}>
        <Avatar name={userName} />
      </Touchable>
    </HeaderRow>
  );
}

export function PushedHeader({ onBack, ...header }: PushedHeaderProps): ReactElement {
  return (
    <HeaderRow {...header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton plain icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
    </HeaderRow>
  );
}

function HeaderRow({
  title,
  subtitle,
  action,
  children,
}: HeaderProps & { children: ReactNode }): ReactElement {
  const variant = useIsCramped() ? 'heading' : 'title';

  return (
    <View style={styles.row}>
      {children}
      <View style={styles.titles}>
        <ShadedText
          variant={variant}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
        >
          {title}
        </ShadedText>
        {subtitle ? (
          <AppText variant="caption" tone="supporting" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // Lines the chevron up with the gutter without shrinking its target.
  back: { marginLeft: -space.lg, marginRight: -space.md },
  titles: { flex: 1 },
});
