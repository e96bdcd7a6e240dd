// These packages ship ES modules or JSX, which Jest must transform.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@scure',
  '@hookform',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      clearMocks: true,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupLibraries.js'],
    },
  ],
};
