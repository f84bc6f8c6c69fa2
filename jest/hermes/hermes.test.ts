import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import ledgers from '../../fixtures/cases/ledgers.json';
import { nodeSql } from '../../scripts/nodeSql';
import { startApp } from '../app';
import { expectedDues } from '../duesCases';
import { importResults } from './importCases';

// Each answer from SQLite is compiled for the VM, which takes minutes in all.
jest.setTimeout(900_000);

const onHermes = (entry, ...rest) =>
  JSON.parse(
    execFileSync(
      'node',
      ['scripts/hermes.mjs', `${__dirname}/${entry}`, ...rest],
      {
        encoding: 'utf8',
        env: { ...process.env, TZ: 'America/Los_Angeles' },
      },
    ),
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
  180_000,
);

testOnVm(
  'Hermes gives the worked dues, and opens a zipped Form 26AS',
  async () => {
    const form = 'fixtures/form26as/2025-26';
    const zip = readFileSync(`${form}.zip`, 'base64');
    const { dues, statement } = onHermes('printFiling.ts', zip, '01021990');
    const { form26as } = await startApp();
    const onNode = await form26as.readPasted(
      2025,
      readFileSync(`${form}.txt`, 'utf8'),
    );
    expect(dues).toMatchObject(expectedDues);
    expect(statement.value.deductors).toEqual(onNode.value.deductors);
  },
);
