const UNBUILT_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  '@op-engineering',
  '@exodus/bytes',
  '@web3icons',
  'gifted-charts-core',
  'nativewind',
  'saxen',
  'to-fast-properties',
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '\\.(css|ttf)$': '<rootDir>/jest/empty.js',
    '^@op-engineering/op-sqlite$': '<rootDir>/jest/op-sqlite.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/jest'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...shared,
      displayName: 'native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: './jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        './jest/setup.js',
      ],
    },
  ],
};
