const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Inside src/, imports run down this list and never up. */
const LAYERS = [
  'device',
  'app.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'workflows',
  'db',
  'i18n',
  'services',
  'constants',
  'domain',
  'utils',
].map((layer) => `./src/${layer}`);

const borders = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run down the layers. See docs/architecture.md.',
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test'], message: 'The app ships without these.' },
  {
    target: ['./src/navigation', './src/screens', './src/components'],
    from: ['./src/db', './src/workflows'],
    message: 'Reach the database through a hook.',
  },
  {
    target: './src/components/ui',
    from: './src/components',
    except: ['./ui'],
    message: 'ui/ knows no business concept.',
  },
];

const NOT_ON_HERMES = 'Hermes, the engine on phones, lacks this.';
const missingMembers = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
].map((member) => ({ ...member, message: NOT_ON_HERMES }));

const slowMembers = ['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
  (property) => ({ property, message: 'This builds a formatter at each call. Use src/i18n/format.ts.' }),
);

/** A forgotten `screen`, `name` or `open` would pass for the browser's. */
const noBrowserGlobals = Object.fromEntries(Object.keys(globals.browser).map((name) => [name, 'off']));

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results'] },
  expo,
  {
    // The search for cycles would parse every imported package.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: borders }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // A missed `await` in a write would escape its transaction.
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Here an async function may be a handler. No write is made here, and the check takes minutes on `t()`.
    files: ['src/{components,screens,navigation,hooks,i18n}/**/*.{ts,tsx}', 'dev/panel/**'],
    rules: { '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }] },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...missingMembers, ...slowMembers],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Temporal'].map((name) => ({ name, message: NOT_ON_HERMES })),
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({ name, message: 'No network.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_HERMES },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes lacks iterator helpers. Spread into an array first.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: { ...noBrowserGlobals, ...globals.jest } },
  },
  { files: ['*.js', 'dev/**/*.js', 'plugins/**', 'test/**'], languageOptions: { globals: globals.node } },
  // tsc does not see the tests.
  { files: ['test/**'], rules: { 'no-undef': 'error', 'import/named': 'error' } },
  // Playwright names a fixture's callback `use`, which is not React's.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
