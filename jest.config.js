const PHONE_TEST_PATTERNS = ['**/*.test.tsx', '**/*.phone.test.ts'];

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const ESM_ONLY_PACKAGES = ['birpc', 'p-limit', 'yocto-queue'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
];

const ROOTS = ['src', 'webview', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`);

const nodeProject = {
  displayName: 'node',
  roots: ROOTS,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['\\.(browser|phone)\\.test\\.ts$', '/test/e2e/'],
  moduleNameMapper: PATH_ALIASES,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    roots: ROOTS,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_PATTERNS,
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
    moduleNameMapper: {
      ...PATH_ALIASES,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      `/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')}))`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
