import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.message}>
        <IconTile name={icon} tone={tone} size={64} />
        <AppText variant="heading" centered>
          {title}
        </AppText>
        {text ? (
          <AppText tone="supporting" centered>
            {text}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: space.md },
  message: { alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
