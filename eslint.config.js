const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['store'],
  ['api'],
  ['utils', 'constants', 'i18n'],
];

const getSourcePaths = (directories) => directories.map((name) => `./src/${name}`);

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(APP_LAYERS.slice(0, index + 1).flat()),
}));

// These classes are mirrored, dropped or drawn differently on the phone. Android swaps the
// start-end and end-start corners of `rounded-s` and `rounded-e`.
const UNPORTABLE_CLASS_PATTERN = String.raw`/(^|\s)(-?(pl|pr|ml|mr|left|right|space-x)-|(border|rounded)-[tb]?[lr](-|\s|$)|rounded-[se]{1,2}-|text-(start|end)|shadow|rtl:|ltr:)/`;
const CLASS_NAME_ATTRIBUTE = 'JSXAttribute[name.name=/[cC]lassName$/]';
const UNPORTABLE_CLASS_MESSAGE =
  'Use ps, pe, ms, me, start, end and gap, a shadow token, or a style such as borderTopEndRadius.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // CommonJS packages such as pg are used through their default export.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', 'plugins/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,dev,plugins}/**/*.test.js', 'test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'sessionStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Modal', 'Switch', 'TouchableOpacity'],
          message: 'Use the primitive in src/components/ui.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `${CLASS_NAME_ATTRIBUTE} Literal[value=${UNPORTABLE_CLASS_PATTERN}]`,
          message: UNPORTABLE_CLASS_MESSAGE,
        },
        {
          selector: `${CLASS_NAME_ATTRIBUTE} TemplateElement[value.raw=${UNPORTABLE_CLASS_PATTERN}]`,
          message: UNPORTABLE_CLASS_MESSAGE,
        },
        {
          selector:
            ':matches(Literal[value=/[ء-ي]/], JSXText[value=/[ء-ي]/], TemplateElement[value.raw=/[ء-ي]/])',
          message: 'Put visible text in src/i18n/ar.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './server'] },
            {
              target: ['./src/App.js', ...getSourcePaths(APP_LAYERS.flat())],
              from: './src/device',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './server/src', from: ['./server/dev', './server/test', './dev'] }] },
      ],
    },
  },
]);
