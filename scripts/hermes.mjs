// Runs a module on the Hermes VM: node scripts/hermes.mjs ENTRY [ARGUMENT...]
// The VM can print, and can load more bytecode, but has no other I/O. So it
// prints a call for SQLite or a file (hermes/host.ts), and loads the answer as
// a segment of bytecode from a named pipe. HERMES_FILES names a folder in which
// its databases and files outlast the run.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { bundle } from './hermes/bundle.mjs';
import { createServices } from './hermes/services.mjs';

const BINARIES = { linux: 'linux64-bin', darwin: 'osx-bin' };
const hermes = fileURLToPath(
  new URL(
    `../node_modules/hermes-engine-cli/${BINARIES[process.platform]}/hermes`,
    import.meta.url,
  ),
);

const [entry, ...entryArguments] = process.argv.slice(2);

// React Native gives an app `global` and `console`; the bare VM has neither.
const PRELUDE = `globalThis.global = globalThis;
global.console = {};
console.log = console.warn = console.error = function () {
  print('log ' + JSON.stringify(Array.prototype.join.call(arguments, ' ')));
};
global.entryArguments = ${JSON.stringify(entryArguments)};
global.awaitAnswer = function (name) {
  loadSegment(require.context, 1);
  try { return require('./' + name); } catch (notSent) {}
};
`;

const folder = mkdtempSync(join(tmpdir(), 'hisaab-hermes-'));
const pipe = join(folder, 'main.hbc.1');
let vm;
const services = {
  ...createServices(process.env.HERMES_FILES ?? folder),
  residentBytes: () =>
    1024 * execFileSync('ps', ['-o', 'rss=', '-p', vm.pid]).toString(),
};

function compile(name, code, out, ...flags) {
  writeFileSync(join(folder, name), code);
  execFileSync(
    `${hermes}c`,
    [...flags, '-w', '-commonjs', '-emit-binary', '-out', out, name],
    { cwd: folder },
  );
  rmSync(join(folder, name));
  return readFileSync(join(folder, out));
}

const asAscii = json =>
  json.replace(
    /[\u007f-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const asText = json => `exports.text = ${JSON.stringify(json)}`;

// Hermes's longest array literal.
const BYTES_PER_LITERAL = 4 * 65_535;

/**
 * The VM keeps a string literal in its heap for ever, which makes its collector
 * wait longer. Numbers stay in the bytecode, but are slower to hand over.
 */
function asNumbers(json) {
  const padded = json.padEnd(4 * Math.ceil(json.length / 4));
  const bytes = new TextEncoder().encode(padded);
  const literals = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_LITERAL) {
    const { buffer } = bytes.slice(at, at + BYTES_PER_LITERAL);
    literals.push(`[${new Int32Array(buffer)}]`);
  }
  return `exports.numbers = function () { return [${literals}]; }`;
}

// Only the memory benchmark keeps its files.
const asModule = process.env.HERMES_FILES ? asNumbers : asText;

// Most calls are writes. Their time goes with the next answer that is compiled.
const NOTHING = compile('nothing.js', '', 'answer.hbc');
let servedMs = 0;

async function answer({ name, service, values }) {
  const started = performance.now();
  let reply;
  try {
    reply = { value: await services[service](...values) };
  } catch (error) {
    reply = { error: String(error) };
  }
  servedMs += performance.now() - started;
  if (reply.value === undefined && !reply.error) {
    return NOTHING;
  }
  const json = asAscii(JSON.stringify({ ...reply, servedMs }));
  return compile(name, asModule(json), 'answer.hbc');
}

try {
  compile('main.js', PRELUDE + (await bundle(entry)), 'main.hbc', '-O');
  execFileSync('mkfifo', [pipe]);
  vm = spawn(hermes, [join(folder, 'main.hbc')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(vm, 'exit');
  for await (const line of createInterface({ input: vm.stdout })) {
    const kind = line.slice(0, line.indexOf(' '));
    const body = JSON.parse(line.slice(kind.length));
    if (kind === 'call') {
      writeFileSync(pipe, await answer(body));
    } else if (kind === 'log') {
      console.log(body);
    } else {
      console.error(body);
      process.exitCode = 1;
    }
  }
  process.exitCode ||= (await exit)[0] ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
