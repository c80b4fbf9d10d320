import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import imports from 'eslint-plugin-import';
import globals from 'globals';

const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message: 'Imports run downwards only: see docs/architecture.md.' }] },
  ],
});

const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'api', 'store', 'device', 'theme'];
const appLayers = APP_LAYERS.map((layer, depth) => ({
  files: [`app/src/${layer}/**`],
  rules: forbid('\\#platform/*', '\\#features/*', ...APP_LAYERS.slice(0, depth).map(above => `@${above}/*`)),
}));

export default [
  { ignores: ['app/web/dist', 'app/build', 'app/android', 'app/ios', '.data'] },
  ...reactNative,
  {
    files: ['**/*.js', '**/*.mjs'],
    plugins: { import: imports },
    settings: { 'import/ignore': ['node_modules'] },
    languageOptions: {
      globals: { ...globals.node, ...globals.browser },
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } },
      },
    },
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'react/react-in-jsx-scope': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      'no-return-assign': ['error', 'except-parens'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['rules/**'], rules: forbid('\\#platform/*', '\\#features/*', '**/server/**', '**/app/**') },
  {
    files: ['server/platform/**'],
    ignores: ['**/*.test.js'],
    rules: forbid('\\#features/*', '**/features/**', '**/demo/**'),
  },
  { files: ['server/features/**'], rules: forbid('**/demo/**') },
  ...appLayers,
  {
    files: ['app/src/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Say start or end, so that Arabic mirrors.',
        },
      ],
    },
  },
];
