import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { PageFrame, type PageSlots } from '@/components/layout/PageFrame';
import { space } from '@/theme/layout';

/** A page whose body is a FlatList, for rows too many to draw at once. */
export function ListPage<Item>({
  header,
  pinned,
  footer,
  ...listProps
}: PageSlots & FlatListProps<Item>): ReactElement {
  return (
    <PageFrame
      header={header}
      pinned={pinned}
      footer={footer}
      renderBody={(scrollProps) => (
        <FlatList
          {...scrollProps}
          ListHeaderComponentStyle={styles.stack}
          ListFooterComponentStyle={styles.stack}
          {...listProps}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
});
