// Runs a module on the Hermes VM: node scripts/hermes.mjs ENTRY [ARGUMENT...]
// The VM has no I/O, so it is driven through its prompt, and asks this process
// for SQLite and files (hermes/host.ts).
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { bundle } from './hermes/bundle.mjs';
import { createServices } from './hermes/services.mjs';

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

const [entry, ...entryArguments] = process.argv.slice(2);

// React Native gives an app the first two; the bare VM has neither.
const PRELUDE = `var global = globalThis, console = {};
console.log = console.warn = console.error = function () {
  print('log ' + JSON.stringify(Array.prototype.join.call(arguments, ' ')));
};
global.entryArguments = ${JSON.stringify(entryArguments)};
`;

const literal = text =>
  JSON.stringify(text).replace(
    /[\u007f-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const vm = spawn(hermes, ['-optimized-eval', '-w', '-prompt=', '-prompt2='], {
  stdio: ['pipe', 'pipe', 'inherit'],
});
const services = createServices();
const calls = [];
const run = code =>
  vm.stdin.write(
    `try { ${code}; } catch (error) { print('fail ' + JSON.stringify(String(error.stack))); }\nprint('idle');\n`,
  );

async function answer({ service, values }) {
  const started = performance.now();
  const reply = await Promise.resolve()
    .then(() => services[service](...values))
    .then(
      value => ({ value }),
      error => ({ error: String(error) }),
    );
  const ms = performance.now() - started;
  run(`hostAnswers(${literal(JSON.stringify(reply))}, ${ms})`);
}

run(`(0, eval)(${literal(PRELUDE + (await bundle(entry)))})`);
for await (const line of createInterface({ input: vm.stdout })) {
  const [, kind, body] = /^(log|fail|call|idle) ?(.*)$/s.exec(line) ?? [];
  if (kind === 'log') {
    console.log(JSON.parse(body));
  } else if (kind === 'fail') {
    console.error(JSON.parse(body));
    process.exitCode = 1;
  } else if (kind === 'call') {
    calls.push(JSON.parse(body));
  } else if (kind === 'idle') {
    await (calls.length > 0 ? answer(calls.shift()) : vm.stdin.end());
  }
}
services.cleanUp();
