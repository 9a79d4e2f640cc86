import type { ViewStyle } from 'react-native';

import type { Colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

/** The outlined box that text and time fields share. */
export function fieldBox(colors: Colors): ViewStyle {
  return {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.field,
  };
}
