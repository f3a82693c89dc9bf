const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'github-slugger',
  'lucide-react-native',
  'marked',
  'uuid',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

const phone = {
  ...common,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

const node = {
  ...common,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...node,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(native|server)\\.test\\.ts$'],
    },
    {
      ...phone,
      displayName: 'ios',
      testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    },
    {
      ...phone,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/*.acceptance.test.tsx', '**/*.native.test.ts?(x)'],
    },
    {
      ...node,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
      globalSetup: '<rootDir>/test/startServerProject.ts',
      globalTeardown: '<rootDir>/test/stopServerProject.ts',
    },
  ],
};
