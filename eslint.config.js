const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each layer may import only the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['store'],
  ['services', 'dictionary'],
  ['domain'],
];

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: '^\\.[./]*/(dev|test|e2e|bench|scripts)/',
            message: 'src/ must not import development code.',
          },
          {
            regex: '^\\.[./]*/(services/)?device/',
            message: 'Only index.js may import the device adapters.',
          },
          {
            regex: '^(date-fns|lucide-react-native)$',
            allowTypeImports: true,
            message: 'Metro does not tree-shake: import the single module.',
          },
          {
            regex: '^zod$',
            message:
              'Import zod/v3: without tree-shaking, version 4 is five times as large.',
          },
          ...patterns,
        ],
      },
    ],
  },
});

const layerRules = LAYERS.slice(1).map((layer, index) => {
  const upperLayers = LAYERS.slice(0, index + 1).flat();
  return restrictImports(
    layer.map(name => `src/${name}/**`),
    [
      {
        regex: `^(\\.\\./)+(${upperLayers.join('|')})/`,
        message: `${layer.join(' and ')} must not import a higher layer.`,
      },
    ],
  );
});

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'src/types/api.ts'] },
  // The project has no Flow code, and the Flow plugin does not load in ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['src/**'], []),
  ...layerRules,
];
