import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type User,
  userSchema,
} from '@/domain/account/user';
import { type Device, deviceIdOf, deviceSchema } from '@/domain/bracelet/device';
import { METRICS } from '@/domain/metrics';
import { paths } from '@/domain/paths';
import { thresholdFor, thresholdSchema, type ThresholdSetting } from '@/domain/readings/threshold';
import { defaultSchedule, type Schedule, scheduleSchema } from '@/domain/schedule';
import { type ContactDetails, type SosContact, sosContactSchema } from '@/domain/sos/sosContact';
import type { AccountScope } from '@/services/account/accountScope';
import type { Store } from '@/services/async/store';
import { combineQueues, type Queue } from '@/services/sync/queue';
import { openSyncedCollection, type SyncedCollection } from '@/services/sync/syncedCollection';

export interface SettingsState {
  /** Until this phone has had the server's copy once, a missing setting means nothing. */
  isLoaded: boolean;
  /** Missing until the user has given a name. */
  user: User | undefined;
  preferences: Preferences;
  /** One for each metric. */
  thresholds: ThresholdSetting[];
  schedule: Schedule;
  contacts: SosContact[];
  /** This phone's bracelet. Another phone's Bluetooth id would be of no use here. */
  device: Device | undefined;
  isPairedAnywhere: boolean;
}

export type ProfileChange = Partial<Preferences & Pick<User, 'displayName'>>;

export interface Settings extends Queue {
  state: Store<SettingsState>;
  saveProfile(change: ProfileChange): Promise<void>;
  saveThresholds(thresholds: ThresholdSetting[]): Promise<void>;
  saveSchedule(schedule: Schedule): Promise<void>;
  saveContact(details: ContactDetails, id?: string): Promise<void>;
  removeContact(id: string): Promise<void>;
  saveDevice(device: Omit<Device, 'id' | 'userId'>): Promise<void>;
  removeDevice(): Promise<void>;
}

export async function openSettings(scope: AccountScope): Promise<Settings> {
  const { userId, email, phoneId, clock, backend, randomUuid } = scope;
  const deviceId = deviceIdOf(userId, phoneId);

  function open<Item extends object>(
    name: 'thresholds' | 'schedules' | 'sosContacts' | 'devices',
    schema: z.ZodType<Item>,
    idOf: (item: Item) => string,
  ): Promise<SyncedCollection<Item>> {
    const path = paths[name](userId);
    const feed = backend.feeds.collection(schema, path);
    return openSyncedCollection(scope, { name, path, schema, idOf, feed });
  }

  const collections = await Promise.all([
    openSyncedCollection(scope, {
      name: 'profile',
      path: paths.users,
      schema: userSchema,
      idOf: (user) => user.id,
      feed: backend.feeds.document(userSchema, paths.users, userId),
    }),
    open('thresholds', thresholdSchema, (threshold) => threshold.metric),
    open('schedules', scheduleSchema, (schedule) => schedule.userId),
    open('sosContacts', sosContactSchema, (contact) => contact.id),
    open('devices', deviceSchema, (device) => device.id),
  ]);
  const [profile, thresholds, schedules, contacts, devices] = collections;
  const scheduleByDefault = defaultSchedule(userId);

  function current(): SettingsState {
    const [user] = profile.all();
    return {
      isLoaded: collections.every((collection) => collection.state.getState().isLoaded),
      user,
      preferences: user ?? DEFAULT_PREFERENCES,
      thresholds: METRICS.map((metric) => thresholdFor(userId, metric, thresholds.all())),
      schedule: schedules.all()[0] ?? scheduleByDefault,
      contacts: contacts.all().sort((a, b) => a.name.localeCompare(b.name)),
      device: devices.all().find((device) => device.id === deviceId),
      isPairedAnywhere: devices.all().length > 0,
    };
  }

  const state = createStore(current);
  for (const collection of collections) collection.state.subscribe(() => state.setState(current()));

  return {
    ...combineQueues(...collections),
    state,
    saveProfile(change) {
      const newUser = { id: userId, email, displayName: email, createdAt: clock.now() };
      return profile.put({ ...newUser, ...state.getState().preferences, ...change });
    },
    saveThresholds: (changed) => thresholds.put(...changed),
    saveSchedule: (schedule) => schedules.put(schedule),
    saveContact: (details, id) => contacts.put({ ...details, id: id ?? randomUuid(), userId }),
    removeContact: contacts.remove,
    saveDevice: (device) => devices.put({ ...device, id: deviceId, userId }),
    removeDevice: () => devices.remove(deviceId),
  };
}
