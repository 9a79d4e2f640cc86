import { httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import { type AuthApi, createAuthApi } from '@/services/backend/auth';
import { createDocumentsApi, type DocumentsApi } from '@/services/backend/documents';
import { createFeeds, type Feeds } from '@/services/backend/feeds';
import type { FirebaseClients } from '@/services/backend/firebaseClients';
import { createQueries, type Queries } from '@/services/backend/queries';
import { createReadingWrites, type ReadingWrites } from '@/services/backend/readingWrites';
import { type BackendServices, createRequest, REQUEST_LIMIT_MS } from '@/services/backend/request';
import { createStreams, type Streams } from '@/services/backend/streams';

/** Firebase, in the app's own words. Nothing outside this folder calls its SDK. */
export interface Backend {
  auth: AuthApi;
  documents: DocumentsApi;
  feeds: Feeds;
  queries: Queries;
  readings: ReadingWrites;
  streams: Streams;
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
}

export function createBackend(clients: FirebaseClients, services: BackendServices): Backend {
  const request = createRequest(services);
  const streams = createStreams(clients.live, services);

  async function call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const callable = httpsCallable<unknown, CallableOutput<Name>>(clients.functions, name, {
      timeout: REQUEST_LIMIT_MS,
    });
    return (await request(() => callable(input))).data;
  }

  return {
    auth: createAuthApi(clients.auth, request),
    documents: createDocumentsApi(clients, streams, services),
    feeds: createFeeds(clients.live, services),
    queries: createQueries(clients.rest, services),
    readings: createReadingWrites(clients.rest, services),
    streams,
    call,
  };
}
