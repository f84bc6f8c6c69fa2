import { utf16fromString } from '@exodus/bytes/utf16.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { zipSync } from 'fflate';
import { workbookOf } from '../../bench/files';
import { seededLedger } from '../../bench/ledger';
import imports from '../../fixtures/cases/imports.json';
import layouts from '../../fixtures/cases/layouts.json';
import { startHeadless, wholeLedger } from '../../scripts/headless';
import {
  importFile,
  leftOutLines,
  readRates,
} from '../../scripts/report/importFile';
import { ledgerReport } from '../../scripts/report/ledgerReport';
import { compareText } from '../../src/core/collections';

export const IMPORT_CASES = [...imports, ...layouts];

function bytesOf({ name, text, encoding, bytes }) {
  const plain =
    bytes ??
    (encoding
      ? utf16fromString(`\ufeff${text}`, 'uint8-le')
      : utf8fromString(text));
  return name.endsWith('.zip') ? zipSync({ 'rows.csv': plain }) : plain;
}

/** What the report command prints for a case, without what comes from the clock. */
export async function resultOf({ files, flags = [] }, openSql) {
  const [flag, value] = flags;
  const app = await startHeadless({ openSql, isPro: true });
  const anyMonthRates = readRates(flag === '--rate' ? [value] : []);
  const imported = [];
  try {
    for (const file of files) {
      app.files.toPick.push({ name: file.name, bytes: bytesOf(file) });
      imported.push(await importFile(app, { anyMonthRates }));
    }
  } catch (error) {
    return { refusal: error.message };
  }
  if (flag === '--undo') {
    await app.imports.undo(imported[value - 1].batchId);
  }
  const { trades, books } = await wholeLedger(app);
  const report = {
    imports: imported,
    // The order of a swap's two trades is free.
    trades: trades
      .map((trade, place) => ({ ...trade, place }))
      .sort(
        (a, b) =>
          compareText(a.executedAt, b.executedAt) ||
          compareText(a.coinId, b.coinId) ||
          a.place - b.place,
      ),
    ...ledgerReport(books, { payments: [], today: '2027-01-01' }),
    leftOut: await leftOutLines(app),
  };
  const FROM_CLOCK =
    /^(id|(event|batch|importBatch|\w*[tT]rade)Id|(created|updated)At)$/;
  return JSON.parse(
    JSON.stringify(report, (key, kept) => (FROM_CLOCK.test(key) ? '' : kept)),
  );
}

export async function importResults(newSql) {
  const files = [workbookOf(seededLedger({ trades: 300, coins: 5 }))];
  const results = [];
  for (const worked of [...IMPORT_CASES, { files }]) {
    results.push(await resultOf(worked, newSql()));
  }
  return results;
}
