const UNCOMPILED = [
  'zod',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'sonner-native',
  'standard-navigation',
  'gifted-charts-core',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Files named *.node.test.ts need no phone, and run under Vitest.
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist)/'],
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  // Components are compiled as they are for a phone, since the compiler can change what they do.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^~testing$': '<rootDir>/testing/app.ts',
    '^expo-sqlite$': '<rootDir>/testing/expo-sqlite.js',
    '^react-native-reanimated/mock$': '<rootDir>/testing/reanimated.js',
  },
});

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(project) };
