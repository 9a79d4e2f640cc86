import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { space } from '@/theme/layout';

export function Disclaimer(): ReactElement {
  return (
    <AppText variant="caption" tone="supporting" centered style={styles.line}>
      These readings are a guide and cannot replace a doctor.
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
