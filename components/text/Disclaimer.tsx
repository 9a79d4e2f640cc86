import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { DISCLAIMER } from '@/domain/readings/format';
import { space } from '@/theme/layout';

export function Disclaimer(): ReactElement {
  return (
    <AppText variant="caption" tone="supporting" centered style={styles.line}>
      {DISCLAIMER}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
