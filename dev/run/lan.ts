import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import firebaseJson from '@/firebase.json';

// The Firebase CLI takes hosts only from a config file, which must be beside firebase.json.
const LAN_CONFIG_PATH = 'firebase.lan.json.local';

/** Writes a firebase.json that opens the emulators a phone uses, and gives its path. */
export function writeLanConfig(): string {
  const usedByPhone = pick(firebaseJson.emulators, ['auth', 'firestore', 'functions']);
  const opened = mapValues(usedByPhone, (emulator) => ({ ...emulator, host: '0.0.0.0' }));
  const config = { ...firebaseJson, emulators: { ...firebaseJson.emulators, ...opened } };
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config, null, 2));
  return LAN_CONFIG_PATH;
}

export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
