import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/text/AppText';
import { space } from '@/theme/layout';

interface PeriodStepperProps {
  label: string;
  onPrevious: () => void;
  onNext: () => void;
  hasNext: boolean;
}

export function PeriodStepper({
  label,
  onPrevious,
  onNext,
  hasNext,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label="Previous period" onPress={onPrevious} />
      <AppText variant="button" centered aria-live="polite">
        {label}
      </AppText>
      <IconButton icon="chevron-forward" label="Next period" onPress={onNext} disabled={!hasNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
