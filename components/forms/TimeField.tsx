import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { use, useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Dialog, DialogsHiddenContext } from '@/components/feedback/Dialog';
import { fieldBox } from '@/components/forms/fieldBox';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/layout';

interface TimeFieldProps {
  label: string;
  /** Minutes after midnight. */
  value: number;
  onChange: (minutesAfterMidnight: number) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const colors = useColors();
  const areDialogsHidden = use(DialogsHiddenContext);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // Any day serves, so long as its clocks did not change.
  const time = new Date(2001, 0, 1, 0, value);
  const timeText = format(time, 'HH:mm');

  // Android's picker is a window of its own, which would stay above the SOS countdown.
  useEffect(() => {
    if (areDialogsHidden && Platform.OS === 'android') void DateTimePickerAndroid.dismiss('time');
  }, [areDialogsHidden]);

  function pick(_event: unknown, picked: Date): void {
    onChange(picked.getHours() * 60 + picked.getMinutes());
  }

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: time,
        onValueChange: pick,
      });
    } else {
      setIsWheelOpen(true);
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <Touchable
        aria-label={`${label}, ${timeText}`}
        onPress={openPicker}
        style={[fieldBox(colors), styles.box]}
      >
        <AppText variant="smallValue">{timeText}</AppText>
        <Icon name="time-outline" tone="accent" />
      </Touchable>
      <Dialog visible={isWheelOpen} title={label} onClose={() => setIsWheelOpen(false)}>
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant={colors.scheme}
          value={time}
          onValueChange={pick}
          style={styles.wheel}
        />
        <Button label="Done" onPress={() => setIsWheelOpen(false)} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { justifyContent: 'space-between', paddingHorizontal: space.md },
  wheel: { alignSelf: 'center' },
});
