/** Where the documents that phones can read live in Firestore. */
export const paths = {
  users: 'users',
  latest: 'latest',
  careLinks: 'careLinks',
  devices: (userId: string): string => `users/${userId}/devices`,
  schedules: (userId: string): string => `users/${userId}/schedules`,
  sosContacts: (userId: string): string => `users/${userId}/sosContacts`,
  thresholds: (userId: string): string => `users/${userId}/thresholds`,
  readings: (userId: string): string => `users/${userId}/readings`,
  days: (userId: string): string => `users/${userId}/days`,
  alerts: (userId: string): string => `users/${userId}/alerts`,
  sosEvents: (userId: string): string => `users/${userId}/sosEvents`,
  sosReceipts: (userId: string): string => `users/${userId}/sosReceipts`,
};
