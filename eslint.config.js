const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LAYERS = ['screens', 'components', 'stores', 'services', 'domain'];

// A layer imports only from the layers after it, and nothing in src/ imports from dev/.
const importZones = [
  { target: './src', from: './dev' },
  { target: './index.ts', from: './dev' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  })),
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/services/api/schema.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-unused-vars': 'error' },
  },
  // fast-check documents its default export as the way to import it.
  { files: ['**/*.{test,spec}.{ts,tsx}', 'e2e/**'], rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
