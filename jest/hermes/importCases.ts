import { utf16fromString } from '@exodus/bytes/utf16.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { workbookOf } from '../../bench/files';
import { seededLedger } from '../../bench/ledger';
import cases from '../../fixtures/cases/imports.json';
import { startHeadless, wholeLedger } from '../../scripts/headless';
import { importFile, readRates } from '../../scripts/report/importFile';

async function resultOf({ files, flags = [] }, openSql) {
  const app = await startHeadless({ openSql, isPro: true });
  const imports = [];
  for (const { name, text, encoding, bytes: file } of files) {
    const bytes =
      file ??
      (encoding
        ? utf16fromString(`\ufeff${text}`, 'uint8-le')
        : utf8fromString(text));
    app.files.toPick.push({ name, bytes });
    imports.push(
      await importFile(app, readRates(flags.slice(1))).catch(
        error => error.message,
      ),
    );
  }
  // Leaves out what comes from the clock.
  const trades = (await wholeLedger(app)).trades.map(trade => ({
    ...trade,
    id: '',
    eventId: '',
    importBatchId: '',
    createdAt: '',
    updatedAt: '',
  }));
  return { imports, trades };
}

const workbookCase = {
  files: [workbookOf(seededLedger({ trades: 300, coins: 5 }))],
};

export const importResults = newSql =>
  Promise.all([...cases, workbookCase].map(each => resultOf(each, newSql())));
