import babel from '@babel/core';
import { fileURLToPath } from 'node:url';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain, '.json'];
const moduleTypes = { '.js': 'jsx' };

const syntaxOf = filename => [
  ...(/\.tsx?$/.test(filename) ? ['typescript'] : []),
  ...(filename.endsWith('.ts') ? [] : ['jsx']),
];

// Reanimated finds a hook's dependencies through this Babel plugin. Without
// it, libraries included, nothing animates and nothing says so.
const worklets = () => ({
  name: 'worklets',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const animates =
      /\.[jt]sx?$/.test(filename) &&
      !filename.includes('/.vite/') &&
      /['"]worklet['"]|react-native-reanimated/.test(source);
    if (!animates) {
      return null;
    }
    const { code, map } = await babel.transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: syntaxOf(filename) },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code, map };
  },
});

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    define,
    envPrefix: ['PRICES_', 'PRO_'],
    plugins: [worklets()],
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: /^react-native-web\/dist\/cjs\//,
          replacement: 'react-native-web/dist/',
        },
        {
          find: /^react-native-linear-gradient$/,
          replacement: here('web/LinearGradient.tsx'),
        },
        {
          find: /^@sqlite.org\/sqlite-wasm\/sqlite3.wasm$/,
          replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
        },
      ],
    },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: { postcss: { plugins: [tailwind()] } },
    worker: { format: 'es' },
    optimizeDeps: {
      entries: ['index.html'],
      include: ['nativewind/jsx-dev-runtime'],
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [worklets()],
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        onLog: (level, log, print) =>
          log.code === 'MODULE_LEVEL_DIRECTIVE' || print(level, log),
      },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
