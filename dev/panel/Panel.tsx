import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AnyValue } from '@/dev/panel/AnyValue';
import type { ControlsProps } from '@/dev/panel/controls';
import { Key } from '@/dev/panel/parts';
import { FaultSwitches, LogEntries, QuickSends, Withholding } from '@/dev/panel/sections';
import { darkColors } from '@/theme/colors';
import { space } from '@/theme/layout';

export function Panel({
  controls,
  onClose,
}: ControlsProps & { onClose: () => void }): ReactElement {
  const [showsLog, setShowsLog] = useState(false);
  const logCount = useStore(controls.log.entries, (entries) => entries.length);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={styles.sheet}>
        <View style={styles.bar}>
          <Key label="Controls" isOn={!showsLog} onPress={() => setShowsLog(false)} />
          <Key label={`Log (${logCount})`} isOn={showsLog} onPress={() => setShowsLog(true)} />
          <View style={styles.spacer} />
          <Key label="Close panel" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {showsLog ? (
            <LogEntries controls={controls} />
          ) : (
            <>
              <QuickSends controls={controls} />
              <FaultSwitches controls={controls} />
              <Withholding controls={controls} />
              <AnyValue controls={controls} />
            </>
          )}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    height: '45%',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopWidth: 2,
    borderColor: darkColors.ink.accent,
    backgroundColor: darkColors.page,
  },
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: darkColors.card,
  },
  spacer: { flex: 1 },
  content: { gap: space.lg, padding: space.md },
});
