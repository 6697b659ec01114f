const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_DIRECTORIES = ['app/navigation', 'app/screens', 'app/components', 'app/hooks'];

/** Each zone names directories (`target`) and what they must not import (`from`). */
const IMPORT_ZONES = [
  { target: 'app/domain', from: 'app', except: ['./domain'] },
  { target: 'app/services', from: [...UI_DIRECTORIES, 'app/store'] },
  { target: 'app/store', from: UI_DIRECTORIES },
  { target: ['app/components', 'app/hooks'], from: ['app/navigation', 'app/screens'] },
  { target: [...UI_DIRECTORIES, 'app/store', 'app/services'], from: 'app/adapters' },
  { target: ['app', 'index.js'], from: ['dev', 'test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/build', 'server', '**/.expo', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['app/**', 'index.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // Metro does not remove unused exports, so these packages are imported by subpath.
      'no-restricted-imports': ['error', '@tamagui/lucide-icons', 'date-fns'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser behaviour belongs in dev/.' },
      ],
    },
  },
  {
    files: ['app/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: [{ regex: '^@?(react|redux|expo|tamagui)' }] },
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      '**/*.config.js',
      'bench/**',
      'dev/{printer,start}.js',
      'e2e/**',
      'plugins/**',
      'screenshots/**',
      'scripts/**',
    ],
    languageOptions: { globals: globals.node },
  },
]);
