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
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '\\.(css|ttf)$': '<rootDir>/jest/empty.js',
    '^@op-engineering/op-sqlite$': '<rootDir>/jest/op-sqlite.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/jest'],
};

const onPhone = (platform, tests) => ({
  ...shared,
  displayName: platform,
  testMatch: [tests],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: './jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest/setup.js'],
  setupFilesAfterEnv: ['./jest/phone/install.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    onPhone('ios', '**/*.test.tsx'),
    onPhone('android', '**/*.phone.test.tsx'),
  ],
};
