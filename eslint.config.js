const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['tests/**', '**/*.test.{ts,tsx}'];
const OUTSIDE_THE_APP = [
  ...TESTS,
  'dev/**',
  'functions/**',
  'plugins/**',
  '.ci/**',
  '*.config.{js,ts}',
];

const NATIVE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'expo-background-task',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-linking',
    'expo-sharing',
    'expo-sms',
    'expo-task-manager',
    'react-native-ble-plx',
    'react-native-keychain',
  ],
  message: 'Only platform/ imports this library. Use its port in services/ports/.',
};

const FIREBASE_CLIENT = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/backend/ calls the Firebase client SDK.',
};

const REACT_AND_EXPO = {
  regex: '^@?(react|expo)|^@tanstack/react-|^zustand$',
  message: 'This folder runs without React, React Native or Expo.',
};

const SERVICE_CODE = {
  regex: '^@/services/',
  allowTypeImports: true,
  message: 'Reach services through hooks/. Only their types may be imported here.',
};

const RAW_TEXT = {
  regex: '^react-native$',
  importNames: ['Text'],
  message: 'Use components/text/AppText.',
};

const PARENT_PATHS = { regex: '^\\.\\./', message: 'Import by an @/ path.' };

/** Lets `files` import only the project folders in `mayImport`, and nothing in `banned`. */
function layer(files, mayImport, banned) {
  const otherFolders = {
    regex: `^@/(?!(${mayImport.join('|')})(/|$))`,
    message: `Imports run one way. This file may import from: ${mayImport.join(', ')}.`,
  };
  const patterns = [otherFolders, PARENT_PATHS, ...banned];
  return {
    files: files.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const BELOW_COMPONENTS = ['assets', 'data', 'domain', 'services', 'stores', 'theme'];
const COMPONENTS_AND_BELOW = ['components', 'hooks/useHaptics', ...BELOW_COMPONENTS];
const SCREENS_AND_BELOW = ['screens', 'navigation', 'components', 'hooks', ...BELOW_COMPONENTS];
const PLATFORM_AND_BELOW = ['platform', 'services', 'domain'];

const SDKS = [NATIVE_LIBRARIES, FIREBASE_CLIENT];

// Where two layers match a file, the later one holds. No layer may import dev/ or tests/.
const importDirections = [
  layer(['index.ts'], ['startApp', ...PLATFORM_AND_BELOW], SDKS),
  layer(['App.tsx', 'startApp.tsx'], ['App', ...SCREENS_AND_BELOW], [...SDKS, RAW_TEXT]),
  layer(['screens/**', 'navigation/**'], SCREENS_AND_BELOW, [...SDKS, SERVICE_CODE, RAW_TEXT]),
  layer(['components/**'], COMPONENTS_AND_BELOW, [...SDKS, SERVICE_CODE, RAW_TEXT]),
  layer(['components/text/AppText.tsx'], COMPONENTS_AND_BELOW, [...SDKS, SERVICE_CODE]),
  layer(['hooks/**'], ['hooks', ...BELOW_COMPONENTS], [...SDKS, RAW_TEXT]),
  layer(['data/**', 'stores/**', 'theme/**'], ['data', 'domain', 'stores', 'theme'], SDKS),
  layer(['platform/**'], PLATFORM_AND_BELOW, [FIREBASE_CLIENT]),
  layer(['platform/keychainPersistence.ts', 'platform/firebaseAuth.d.ts'], ['platform'], []),
  layer(['services/**'], ['services', 'domain'], [...SDKS, REACT_AND_EXPO]),
  layer(['services/backend/**'], ['services', 'domain'], [NATIVE_LIBRARIES, REACT_AND_EXPO]),
  layer(['functions/**'], ['functions', 'domain'], [...SDKS, REACT_AND_EXPO]),
  layer(['domain/**'], ['domain'], [...SDKS, REACT_AND_EXPO]),
];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'functions/lib/']),
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These type-check and pass under Jest, but cannot be relied on in Hermes.
    ignores: OUTSIDE_THE_APP,
    rules: {
      'no-restricted-globals': ['error', { name: 'Buffer', message: 'Use Uint8Array.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Copy the array, then change the copy.',
        })),
      ],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    // The dev entry loads the phone's libraries only on a phone.
    files: ['dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirections,
]);
