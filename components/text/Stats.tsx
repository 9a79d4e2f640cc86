import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Swatch } from '@/components/icons/Swatch';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface Stat {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  /** Ties the tile to a part of a chart. */
  color?: string;
}

const MIN_TILE_WIDTH = 78;

export function Stats({ items }: { items: Stat[] }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const tile = {
    backgroundColor: colors.field,
    flexBasis: items.length % 3 === 0 ? '30%' : '45%',
    minWidth: MIN_TILE_WIDTH * fontScale,
  } as const;

  return (
    <View style={styles.tiles}>
      {items.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value ?? 'no value'}`}
          style={[styles.tile, tile]}
        >
          <View style={styles.label}>
            {color ? <Swatch color={color} /> : null}
            <AppText variant="caption" tone="supporting" centered>
              {label}
            </AppText>
          </View>
          <AppText variant="smallValue" centered>
            {value ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
