const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks', 'stores', 'theme'],
  ['services'],
  ['api', 'platform'],
  ['database'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: layer.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'navigation' ? ['./types.ts'] : [],
    })),
);

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features link by route and do not import each other.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(dev)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single icon or weight: the barrel adds megabytes to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['./src', './index.ts'], from: './dev' },
            { target: './src/!(platform)/**', from: './src/platform/expo' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|drizzle-orm)' }] }],
    },
  },
]);
