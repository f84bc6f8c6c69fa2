import cases from '../../../fixtures/cases/imports.json';
import { clockAt, startApp } from '../../../jest/app';
import { importFile, readRates } from '../../../scripts/report/importFile';
import { compareText } from '../collections';

const bytesOf = ({ text, encoding }) =>
  encoding ? Buffer.from(`\ufeff${text}`, 'utf16le') : Buffer.from(text);

async function run({ files, flags = [] }) {
  const app = await startApp({
    isPro: true,
    clock: clockAt('2027-01-01T00:00:00.000Z'),
  });
  const imports = [];
  for (const file of files) {
    app.files.toPick.push({ name: file.name, bytes: bytesOf(file) });
    imports.push(await importFile(app, readRates(flags.slice(1))));
  }
  // The order of a swap's two trades is free.
  const trades = [...app.ledger.getState().trades].sort(
    (a, b) =>
      compareText(a.executedAt, b.executedAt) ||
      compareText(a.coinId, b.coinId),
  );
  return { imports, trades };
}

test.each(cases.filter(each => each.expected))('$name', async worked => {
  const { imports, trades } = worked.expected;
  expect(await run(worked)).toMatchObject({
    imports,
    trades: trades.map(trade => ({
      ...trade,
      executedAt: new Date(trade.executedAt).toISOString(),
    })),
  });
});

test.each(cases.filter(each => each.refusedWith))('$name', async worked => {
  await expect(run(worked)).rejects.toThrow(worked.refusedWith);
});
