// What can be checked of the phone apps without their SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const OUT = '.cache/native';
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', maxBuffer: 2 ** 28 });
const reactNative = (...args) => run('npx', 'react-native', ...args);

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
const linked = Object.values(JSON.parse(reactNative('config')).dependencies);

for (const platform of ['android', 'ios']) {
  const bundle = `${OUT}/${platform}.js`;
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    // Metro's cache is shared by every checkout, and holds each one's own paths.
    '--reset-cache',
  );
  for (const standIn of ['localBilling', 'samplePriceFault']) {
    assert(
      !readFileSync(bundle, 'utf8').includes(standIn),
      `The ${platform} release bundle holds ${standIn}`,
    );
  }
  run(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${OUT}/${platform}.hbc`,
    bundle,
  );

  const names = linked
    .filter(({ platforms }) => platforms[platform])
    .map(({ name }) => name);
  for (const name of ['@op-engineering/op-sqlite', 'store-billing']) {
    assert(names.includes(name), `${name} is not linked on ${platform}`);
  }
  reactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    `${OUT}/codegen-${platform}`,
  );
  const generated = readdirSync(`${OUT}/codegen-${platform}`, {
    recursive: true,
  });
  assert(
    generated.some(path => path.includes('StoreBillingSpec')),
    `Codegen skipped the billing spec on ${platform}`,
  );
  console.log(
    `${platform}: release bundle compiled, ${names.length} modules linked, codegen passed`,
  );
}
