const {defineConfig, globalIgnores} = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');

/** Each directory of src/ may import only those after it. */
const LAYERS = ['app', 'features', 'sync', 'api', 'components', 'theme', 'device', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  // Imported for its types only.
  except: ['./store.ts'],
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/build', '**/.expo', 'src/api/generated.ts']),
  universeNative,
  {
    settings: {'import/resolver': {typescript: true}, 'import/ignore': ['node_modules']},
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {files: ['**/*.{js,cjs}'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>, or the bundle holds every icon.',
          allowTypeImports: true,
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: './core', from: ['./src', './dev', './server']},
            {target: ['./src', './index.ts'], from: ['./dev', './server', './e2e']},
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
