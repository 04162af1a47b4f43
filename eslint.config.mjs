import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

/** Forbids each layer from importing any layer listed before it. */
function createLayerZones(rootDirectory, layers) {
  const resolvePaths = (directories) => directories.map((name) => `${rootDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
    // Every layer may use the generated API types.
    except: ['./generated'],
  }));
}

const layerZones = [
  ...createLayerZones('frontend', [
    ['test', 'benchmark'],
    ['dev'],
    ['index.ts', 'createApp.tsx', 'app'],
    ['components'],
    ['hooks'],
    ['store'],
    ['api', 'database', 'services'],
    ['utils', 'constants', 'types'],
  ]),
  ...createLayerZones('backend', [['test', 'benchmark'], ['dev'], ['src']]),
  ...createLayerZones('backend/src', [
    ['routes', 'admin', 'jobs', 'cli'],
    ['controllers'],
    ['services'],
    ['models'],
  ]),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'frontend/api/generated', 'backend/data', 'e2e/results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      // Playwright requires a destructured first parameter, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc checks these, and each one parses every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath; the package root bundles every module.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/{dev,benchmark}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^zod($|/(?!v3$))', message: 'Import zod/v3; zod 4 bundles every locale.' },
            {
              regex: '^@expo-google-fonts/[^/]+$',
              message: 'Import one weight; the package root bundles every font file.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
);
