// Runs a module on the Hermes VM: node scripts/hermes.mjs ENTRY
import babel from '@babel/core';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { rolldown } from 'rolldown';

const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const hermes = fileURLToPath(
  new URL(
    `../node_modules/hermes-engine-cli/${BINARIES[process.platform]}`,
    import.meta.url,
  ),
);

// React Native gives an app these two; the bare VM has neither.
const PRELUDE =
  'var global = globalThis, console = { log: print, warn: print, error: print };\n';

async function bundle(input) {
  const build = await rolldown({
    input,
    platform: 'neutral',
    logLevel: 'silent',
    transform: {
      define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    },
    resolve: {
      conditionNames: ['react-native', 'import', 'require'],
      aliasFields: [['react-native'], ['browser']],
      mainFields: ['react-native', 'browser', 'main'],
    },
  });
  const { output } = await build.generate({ format: 'iife' });
  const preset = {
    // This VM is older than the app's, and needs classes compiled away.
    unstable_transformProfile: 'default',
    enableBabelRuntime: false,
    disableImportExportTransform: true,
    dev: false,
  };
  return babel.transformSync(output[0].code, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', preset]],
  }).code;
}

const folder = mkdtempSync(join(tmpdir(), 'hisaab-hermes-'));
try {
  const script = join(folder, 'bundle.js');
  writeFileSync(script, PRELUDE + (await bundle(process.argv[2])));
  process.exitCode =
    spawnSync(hermes, ['-O', '-w', script], { stdio: 'inherit' }).status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
