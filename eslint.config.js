const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** For each directory of src/, the other directories of src/ that it may import. */
const LAYER_DEPENDENCIES = {
  domain: [],
  platform: ['domain'],
  native: ['domain', 'platform'],
  database: ['domain', 'platform'],
  odoo: ['domain', 'platform'],
  sync: ['domain', 'platform', 'database', 'odoo'],
  actions: ['domain', 'platform', 'database', 'odoo', 'sync'],
  ui: ['domain', 'platform', 'database', 'actions'],
};

/** Layers that run in a background launch and in plain Node, so they import neither React nor a native module. */
const HEADLESS_LAYERS = ['domain', 'database', 'odoo', 'sync', 'actions'];

const DEV_IMPORT = { regex: '^(\\.\\.?/)+(dev|test|bench)/', message: 'Production code imports only src/.' };
const NATIVE_LAYER_IMPORT = { regex: '^\\./native/', message: 'Only an entry point imports src/native.' };
const SOURCE_IMPORT = { regex: '^(\\.\\./)+src/', message: 'The fake Odoo server is independent of src/.' };
const REACT_IMPORT = {
  regex: '^(react|react-native.*|expo.*)$',
  message: 'This layer is headless: use an interface from src/platform.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function createLayerConfig([layer, dependencies]) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter((name) => ![layer, ...dependencies].includes(name));
  const layerImport = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} may import only these layers: [${dependencies.join(', ')}].`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORT, layerImport, ...(HEADLESS_LAYERS.includes(layer) ? [REACT_IMPORT] : [])),
  };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    // These rules parse every imported package. tsc and Jest report the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/consistent-type-imports': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['*.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Node and the browser preview have these APIs, so no test would notice that a phone does not.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
      ],
    },
  },
  { files: ['index.ts'], rules: restrictImports(DEV_IMPORT) },
  { files: ['src/*.{ts,tsx}'], ignores: TEST_FILES, rules: restrictImports(DEV_IMPORT, NATIVE_LAYER_IMPORT) },
  { files: ['dev/odoo-server/**'], ignores: TEST_FILES, rules: restrictImports(SOURCE_IMPORT) },
  ...Object.entries(LAYER_DEPENDENCIES).map(createLayerConfig),
]);
