import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { space } from '@/theme/layout';

export function ErrorText({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);

  if (!text) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} tone="high" />
      <AppText role="alert" variant="caption" tone="high">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
});
