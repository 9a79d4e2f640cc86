import { useEffect, useState } from 'react';

import type { Feed } from '@/services/backend/feeds';

export interface Live<Item> {
  /** Unknown until the server first answers. */
  items: Item[] | undefined;
  isCutOff: boolean;
}

/** Memoise `feed`. When it changes, the old items stay until the new ones arrive. */
export function useFeed<Item>(feed: Feed<Item> | undefined): Live<Item> {
  const [live, setLive] = useState<Live<Item>>({ items: undefined, isCutOff: false });

  useEffect(
    () =>
      feed?.(
        (items) => setLive({ items, isCutOff: false }),
        () => setLive((held) => ({ ...held, isCutOff: true })),
      ),
    [feed],
  );
  return live;
}
