import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FooterBar } from '@/components/layout/FooterBar';
import { COUNTDOWN_SECONDS } from '@/domain/sos/sosEvent';
import { useSos } from '@/hooks/useSos';
import { showToast } from '@/stores/toast';
import { space } from '@/theme/layout';

// Holding is hard with a screen reader, so its double tap starts the countdown too.
const SCREEN_READER_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Call for help' }];

/** A footer that keeps SOS in reach, beside the screen's own button if it has one. */
export function SosFooter({ children }: { children?: ReactNode }): ReactElement {
  const { startManually } = useSos();

  return (
    <FooterBar>
      <View style={styles.row}>
        {children && <View style={styles.wide}>{children}</View>}
        <Button
          variant="danger"
          label="SOS"
          accessibilityHint={`Starts a ${COUNTDOWN_SECONDS} second countdown to call for help`}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={startManually}
          onAccessibilityTap={startManually}
          onLongPress={startManually}
          onPress={() => showToast('Press and hold SOS to call for help', 'accent')}
          style={styles.narrow}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  wide: { flex: 5 },
  narrow: { flexGrow: 1 },
});
