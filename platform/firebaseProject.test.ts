import { readFirebaseProject } from '@/platform/firebaseProject';

const variables = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
};

test('three variables name the project', () => {
  expect(readFirebaseProject(variables).options).toEqual({
    apiKey: 'key',
    appId: 'app',
    projectId: 'project',
  });
});

test('every missing or blank variable is named', () => {
  const incomplete = { EXPO_PUBLIC_FIREBASE_API_KEY: ' ', EXPO_PUBLIC_FIREBASE_APP_ID: 'app' };

  expect(() => readFirebaseProject(incomplete)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing. EXPO_PUBLIC_FIREBASE_PROJECT_ID is missing.',
  );
});

test.each([
  [undefined, false],
  ['', false],
  ['false', false],
  [' TRUE ', true],
])('long polling set to %p is read as %p', (value, expected) => {
  const project = readFirebaseProject({ ...variables, EXPO_PUBLIC_FIRESTORE_LONG_POLLING: value });

  expect(project.forceLongPolling).toBe(expected);
});

test('any other value for long polling is refused', () => {
  const mistyped = { ...variables, EXPO_PUBLIC_FIRESTORE_LONG_POLLING: 'ture' };

  expect(() => readFirebaseProject(mistyped)).toThrow('LONG_POLLING must be true or false.');
});
