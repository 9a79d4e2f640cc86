import {
  collection,
  doc,
  type DocumentSnapshot,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QueryConstraint,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { type CareLink, careLinkSchema } from '@/domain/account/careLink';
import { type Alert, alertSchema, MAX_UNREAD_COUNTED } from '@/domain/alerts/alert';
import { paths } from '@/domain/paths';
import { type Latest, latestSchema } from '@/domain/readings/latest';
import { type SosEvent, sosEventSchema } from '@/domain/sos/sosEvent';
import { SECOND_MS } from '@/domain/time/durations';
import type { Unsubscribe } from '@/services/async/signal';
import { createParseDocuments } from '@/services/backend/parseDocuments';
import type { BackendServices } from '@/services/backend/request';

const RELISTEN_MS = 30 * SECOND_MS;

/**
 * A live list of documents. `onItems` gets only what the server has confirmed, so an empty
 * list is really empty. `onLost` says that updates have stopped for now.
 */
export type Feed<Item> = (onItems: (items: Item[]) => void, onLost?: () => void) => Unsubscribe;

export interface Feeds {
  /** A list of one, or of none if the document does not exist. */
  document<Item>(schema: z.ZodType<Item>, path: string, id: string): Feed<Item>;
  collection<Item>(schema: z.ZodType<Item>, path: string): Feed<Item>;
  latest(wearerId: string): Feed<Latest>;
  newestAlerts(userId: string, count: number): Feed<Alert>;
  unreadAlerts(userId: string): Feed<Alert>;
  ownAlerts(userId: string, count: number): Feed<Alert>;
  sosEvents(userId: string, count: number): Feed<SosEvent>;
  linksOfWearer(wearerId: string): Feed<CareLink>;
  linksOfCarer(carerEmail: string): Feed<CareLink>;
}

type Listen = (
  onNext: (snapshot: QuerySnapshot | DocumentSnapshot) => void,
  onError: () => void,
) => Unsubscribe;

export function createFeeds(db: Firestore, { clock, reportError }: BackendServices): Feeds {
  const parse = createParseDocuments(reportError);
  const options = { includeMetadataChanges: true };
  const newestFirst = orderBy('createdAt', 'desc');

  function feed<Item>(schema: z.ZodType<Item>, listen: Listen): Feed<Item> {
    return (onItems, onLost) => {
      function onNext(snapshot: QuerySnapshot | DocumentSnapshot): void {
        if (snapshot.metadata.fromCache) onLost?.();
        else onItems(parse(schema, 'docs' in snapshot ? snapshot.docs : [snapshot]));
      }
      // The SDK gives up on a listener after an error, and a carer would never hear again.
      function onError(): void {
        stop = clock.after(RELISTEN_MS, () => (stop = listen(onNext, onError)));
        onLost?.();
      }
      let stop = listen(onNext, onError);
      return () => stop();
    };
  }

  function queryFeed<Item>(
    schema: z.ZodType<Item>,
    path: string,
    ...constraints: QueryConstraint[]
  ): Feed<Item> {
    const matching = query(collection(db, path), ...constraints);
    return feed(schema, (onNext, onError) => onSnapshot(matching, options, onNext, onError));
  }

  function documentFeed<Item>(schema: z.ZodType<Item>, path: string, id: string): Feed<Item> {
    return feed(schema, (onNext, onError) =>
      onSnapshot(doc(db, path, id), options, onNext, onError),
    );
  }

  function alertFeed(userId: string, count: number, ...filters: QueryConstraint[]): Feed<Alert> {
    return queryFeed(alertSchema, paths.alerts(userId), ...filters, newestFirst, limit(count));
  }

  function openLinks(field: keyof CareLink, value: string): Feed<CareLink> {
    const isOpen = where('state', 'in', ['pending', 'accepted']);
    return queryFeed(careLinkSchema, paths.careLinks, where(field, '==', value), isOpen);
  }

  return {
    document: documentFeed,
    collection: queryFeed,
    latest: (wearerId) => documentFeed(latestSchema, paths.latest, wearerId),
    newestAlerts: alertFeed,
    unreadAlerts: (userId) => alertFeed(userId, MAX_UNREAD_COUNTED, where('read', '==', false)),
    ownAlerts: (userId, count) => alertFeed(userId, count, where('aboutUserId', '==', userId)),
    sosEvents: (userId, count) =>
      queryFeed(sosEventSchema, paths.sosEvents(userId), newestFirst, limit(count)),
    linksOfWearer: (wearerId) => openLinks('wearerId', wearerId),
    linksOfCarer: (carerEmail) => openLinks('carerEmail', carerEmail),
  };
}
