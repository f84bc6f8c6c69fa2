// Rewrites the list of bundled logos: node scripts/listLogos.mjs
import { networks, tokens } from '@web3icons/common';
import { readFileSync, writeFileSync } from 'node:fs';
import prettier from 'prettier';

const KNOWN = 'src/core/coins/known.json';
const LOGOS = 'src/components/coinLogos.ts';

// The package's entry for each of these is another coin's picture, or has no colour.
const CORRECTED = new Map([
  ['arbitrum', networks.find(({ id }) => id === 'arbitrum-one')],
  ['stellar', networks.find(({ id }) => id === 'stellar')],
  ['bittensor', undefined],
  ['coredaoorg', undefined],
  ['pixels', undefined],
  ['portal-2', undefined],
]);

// By id alone: many coins share a ticker.
const iconOf = id =>
  CORRECTED.has(id)
    ? CORRECTED.get(id)
    : tokens.find(token => token.id === id) ??
      networks.find(network => network.nativeCoinId === id);

const logos = JSON.parse(readFileSync(KNOWN, 'utf8'))
  .map(({ id }) => ({ id, icon: iconOf(id) }))
  .filter(({ icon }) => icon?.variants.includes('background'))
  .map(({ id, icon }) => {
    const [kind, file] = icon.filePath.split(':');
    return {
      id,
      name: `logo-${id}`.replace(/-+(.)/g, (_, next) => next.toUpperCase()),
      path: `@web3icons/core/svgs/${kind}s/background/${file}.svg.js`,
    };
  });

const source = `// Written by scripts/listLogos.mjs.
${logos.map(({ name, path }) => `import ${name} from '${path}';`).join('\n')}

/** SVG text by coin id. */
export const COIN_LOGOS: ReadonlyMap<string, string> = new Map([
${logos.map(({ id, name }) => `['${id}', ${name}],`).join('\n')}
]);
`;
const style = await prettier.resolveConfig(LOGOS);
writeFileSync(LOGOS, prettier.format(source, { ...style, filepath: LOGOS }));
console.log(`${logos.length} logos`);
