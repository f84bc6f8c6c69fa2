import { execFileSync } from 'node:child_process';
import ledgers from '../../fixtures/cases/ledgers.json';
import { nodeSql } from '../../scripts/nodeSql';
import { importResults } from './importCases';

const onHermes = entry =>
  JSON.parse(
    execFileSync('node', ['scripts/hermes.mjs', `${__dirname}/${entry}`], {
      encoding: 'utf8',
      env: { ...process.env, TZ: 'America/Los_Angeles' },
    }),
  );

// The VM's package has no build for Linux on Arm, and Windows has no named pipes in folders.
const testOnVm =
  process.platform === 'darwin' ||
  `${process.platform} ${process.arch}` === 'linux x64'
    ? test
    : test.skip;

testOnVm('the worked ledgers give the same results on Hermes', () => {
  expect(onHermes('workedCases.ts')).toEqual(
    ledgers.map(({ expected }) => expected),
  );
});

testOnVm(
  'the worked imports give the same results on Hermes as on Node',
  async () => {
    expect(onHermes('printImports.ts')).toEqual(await importResults(nodeSql));
  },
);
