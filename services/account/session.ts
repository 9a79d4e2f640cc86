import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type Account, openAccount } from '@/services/account/account';
import { CAUGHT_UP } from '@/services/account/caughtUp';
import { createSerial } from '@/services/async/serial';
import type { Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import { type Login, loginSchema } from '@/services/backend/auth';
import type { Notification } from '@/services/ports/notifier';
import type { Services } from '@/services/ports/services';
import { createLocalStore, type LocalStore, type Stored } from '@/services/storage/localStore';

const SIGNED_OUT: Notification = {
  id: 'signedOut',
  channel: 'alerts',
  title: 'You were signed out',
  body: 'Sign in again, so that Wristward can keep watch.',
};

export type SessionState =
  | { status: 'starting' | 'signedOut' | 'storageFailed' }
  | { status: 'signedIn'; login: Login; account: Account };

/** Keeps one Account open for whoever is signed in. */
export interface Session {
  state: Store<SessionState>;
  /** Opens the last account from storage, without waiting for Firebase to restore its login. */
  restore(): Promise<void>;
  /** Resolves once any change of account under way has finished. */
  account(): Promise<Account | undefined>;
  /** Clears the account from this phone, except what is unsent, which waits for its return. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  stop(): Promise<void>;
}

interface PhoneRecord {
  id: string;
  lastLogin: Stored<Login | null>;
}

export function createSession(services: Services): Session {
  const { backend, notifier, randomUuid, reportError } = services;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const phoneStore = createLocalStore(services, 'phone');
  const inTurn = createSerial();
  const accountStops: Unsubscribe[] = [];
  let accountStore: LocalStore | undefined;
  let phone: PhoneRecord | undefined;
  let stopWatchingAuth: Unsubscribe | undefined;

  function signedIn(): { login: Login; account: Account } | undefined {
    const current = state.getState();
    return current.status === 'signedIn' ? current : undefined;
  }

  async function openPhone(): Promise<PhoneRecord> {
    if (phone) return phone;
    const id = await phoneStore.open('id', z.string(), '');
    if (id.getState() === '') await id.set(randomUuid());
    const lastLogin = await phoneStore.open('login', loginSchema.nullable(), null);
    phone = { id: id.getState(), lastLogin };
    return phone;
  }

  async function stopAccount(): Promise<void> {
    for (const stop of accountStops.splice(0)) stop();
    await accountStore?.close();
  }

  async function enter(login: Login): Promise<void> {
    const { userId, email } = login;
    const local = createLocalStore(services, `account/${userId}`);
    accountStore = local;
    const onClose = (...stops: Unsubscribe[]): void => void accountStops.push(...stops);
    const phoneId = (await openPhone()).id;
    const account = await openAccount({ ...services, userId, email, phoneId, local, onClose });
    if (login.isProven) account.following.start();
    state.setState({ status: 'signedIn', login, account }, true);
    notifier.dismiss(SIGNED_OUT.id).catch(reportError);
  }

  async function dismissNotifications(): Promise<void> {
    for (const id of await notifier.shownIds()) await notifier.dismiss(id);
  }

  async function leave(): Promise<void> {
    state.setState({ status: 'signedOut' }, true);
    await stopAccount();
    await (await openPhone()).lastLogin.set(null);
    await dismissNotifications().catch(reportError);
  }

  // The stored data stays, so that signing in again loses nothing.
  async function leaveUnasked(): Promise<void> {
    await leave();
    await notifier.show(SIGNED_OUT).catch(reportError);
  }

  async function switchTo(login: Login | undefined): Promise<void> {
    const openUserId = signedIn()?.login.userId;
    if (openUserId && openUserId !== login?.userId) await leaveUnasked();
    if (!login) return state.setState({ status: 'signedOut' }, true);

    void (await openPhone()).lastLogin.set(login);
    const current = signedIn();
    if (!current) return enter(login);
    if (login.isProven && !current.login.isProven) {
      await backend.streams.restart();
      current.account.following.start();
      state.setState({ status: 'signedIn', login, account: current.account }, true);
    }
  }

  function changeOrFail(step: () => Promise<void>): Promise<void> {
    return inTurn(() =>
      step().catch(async (error: unknown) => {
        reportError(error);
        await stopAccount();
        state.setState({ status: 'storageFailed' }, true);
      }),
    );
  }

  // Each step takes the newest login, since one that waited its turn may have ended meanwhile.
  function watchAuth(): Unsubscribe {
    let newest: Login | undefined;
    return backend.auth.onChange((login) => {
      newest = login;
      void changeOrFail(() => switchTo(newest));
    });
  }

  return {
    state,
    restore: () =>
      changeOrFail(async () => {
        stopWatchingAuth?.();
        const lastLogin = (await openPhone()).lastLogin.getState();
        if (lastLogin) await switchTo(lastLogin);
        stopWatchingAuth = watchAuth();
      }),
    account: () => inTurn(async () => signedIn()?.account),
    signOut: () =>
      inTurn(async () => {
        const account = signedIn()?.account;
        await backend.auth.signOut();
        await leave();
        if (!account) return;
        // Removed first: if the phone dies halfway, the next sign-in must wait for the server again.
        await accountStore?.remove(CAUGHT_UP);
        await accountStore?.keepOnly((await account.unsent()).values);
      }),
    async deleteAccount() {
      await backend.call('deleteAccount', {});
      await inTurn(async () => {
        await leave();
        await accountStore?.erase();
        await backend.auth.signOut();
      });
    },
    stop: () =>
      inTurn(() => {
        stopWatchingAuth?.();
        return stopAccount();
      }),
  };
}
