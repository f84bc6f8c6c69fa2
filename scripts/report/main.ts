// Runs the app's import, restore and tax code on files, with no screen.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { indiaDate, yearLabel } from '../../src/core/calendar';
import { isRealDate } from '../../src/core/reminders';
import { scheduleVda } from '../../src/core/reports/scheduleVda';
import { yearTax } from '../../src/core/tax';
import { finish } from '../../src/core/work';
import { vdaCsv } from '../../src/reports/scheduleVda';
import { backupRefusalText } from '../../src/i18n/backupRefusal';
import type { Books } from '../../src/models/book';
import { startHeadless, wholeLedger, type HeadlessApp } from '../headless';
import { nodeSql } from '../nodeSql';
import { importFile, leftOutLines, readRates } from './importFile';
import { ledgerReport } from './ledgerReport';

async function mergeBackup({ backup }: HeadlessApp) {
  const picked = await backup.pick();
  if (picked.status === 'refused') {
    throw new Error(backupRefusalText(picked.refusal));
  }
  if (
    picked.status !== 'done' ||
    (await backup.restore(picked.value, 'merge')).status !== 'done'
  ) {
    throw new Error('The backup could not be stored.');
  }
}

function scheduleText(books: Books, label: string) {
  const year = yearTax(books, parseInt(label, 10));
  if (yearLabel(year.year) !== label || !year.rules) {
    throw new Error(
      '--vda takes a year from 2022-23 on, written like 2025-26.',
    );
  }
  const schedule = finish(scheduleVda(books, year.year, 'feesDeducted'));
  const pieces: string[] = [];
  finish(vdaCsv(schedule).write(piece => pieces.push(piece)));
  return pieces.join('');
}

async function undoImport({ imports }: HeadlessApp, batchId?: string) {
  if (!batchId) {
    throw new Error('--undo takes the place of an imported file, from 1.');
  }
  if ((await imports.undo(batchId)).status !== 'done') {
    throw new Error('The import could not be undone.');
  }
}

async function main() {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: {
      rate: { type: 'string', multiple: true },
      undo: { type: 'string' },
      vda: { type: 'string' },
      today: { type: 'string' },
    },
  });
  const app = await startHeadless({ openSql: nodeSql(), isPro: true });
  const today = values.today ?? indiaDate(app.services.clock.now());
  if (!isRealDate(today)) {
    throw new Error('--today takes a date, written like 2026-07-31.');
  }
  const rates = readRates(values.rate);
  const imports = [];
  const batchIds = new Map<string, string>();
  for (const [place, path] of paths.entries()) {
    app.files.toPick.push({ name: basename(path), bytes: readFileSync(path) });
    if (/\.json$/i.test(path)) {
      await mergeBackup(app);
    } else {
      const imported = await importFile(app, { anyMonthRates: rates });
      imports.push(imported);
      batchIds.set(String(place + 1), imported.batchId);
    }
  }
  if (values.undo !== undefined) {
    await undoImport(app, batchIds.get(values.undo));
  }
  const { trades, books } = await wholeLedger(app);
  return values.vda
    ? scheduleText(books, values.vda)
    : `${JSON.stringify(
        {
          imports,
          trades,
          ...ledgerReport(books, {
            payments: app.ledger.getState().tables.payments,
            today,
          }),
          leftOut: await leftOutLines(app),
        },
        null,
        2,
      )}\n`;
}

main().then(
  output => process.stdout.write(output),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
