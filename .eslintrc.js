const { existsSync, readdirSync } = require('node:fs');

// A layer may import only the layers after it.
const LAYERS = [
  'routes',
  'containers',
  'components',
  'styles',
  'hooks',
  'stores',
  'services',
  'reports',
  'i18n',
  'core',
  'models',
];

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
  message: 'Imports point down the list of layers in docs/architecture.md.',
}));

const containers = `${__dirname}/src/containers`;
const separateScreens = (
  existsSync(containers) ? readdirSync(containers) : []
).map(screen => ({
  target: `./src/containers/${screen}`,
  from: './src/containers',
  except: [`./${screen}`],
  message: 'Move what two screens share to src/components.',
}));

const oneMoneyModule = {
  name: 'decimal.js',
  message: 'Use src/core/money, which sets the precision.',
  allowTypeImports: true,
};

const oneTextPrimitive = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use Text from src/styles.',
};

const restrictImports = (paths, patterns = []) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/dist', '/coverage', '/test-results', '/.cache'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react-native/no-inline-styles': 'error',
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
      env: { node: true },
    },
    {
      files: ['scripts/**', 'bench/**', 'e2e/**', 'jest/**'],
      env: { node: true },
    },
    {
      files: ['web/**', 'e2e/**', '*.web.ts', '*.web.tsx'],
      env: { browser: true },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...downwardOnly, ...separateScreens] },
        ],
        ...restrictImports([oneMoneyModule, oneTextPrimitive]),
      },
    },
    {
      files: ['src/core/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports([oneMoneyModule], ['react*', '@react*', 'node:*']),
        'no-restricted-globals': ['error', 'Intl', 'setTimeout', 'fetch'],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'The core has no clock: take the time as an argument.',
          },
        ],
      },
    },
    {
      files: ['src/core/money/money.ts', 'src/styles/Text.tsx'],
      rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
  ],
};
