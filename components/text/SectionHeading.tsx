import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { space } from '@/theme/layout';

/** Stands closer to the cards below it than to those above. */
export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
});
