import { readRate, type RowStatus } from '../../src/core/import';
import { importRefusalText, rowReasonText } from '../../src/i18n/importsText';
import type { HeadlessApp } from '../headless';

/** Reads flags such as `USDT=88`. */
export const readRates = (flags: string[] = []): Record<string, string> =>
  Object.fromEntries(
    flags.map(flag => {
      const [ticker = '', rate = ''] = flag.split('=');
      const reading = readRate(rate);
      if (!ticker || reading.error) {
        throw new Error('--rate takes a ticker and rupees, like USDT=88.');
      }
      return [ticker.toUpperCase(), reading.amount];
    }),
  );

/** Imports the file that is next to be picked, and says what became of its rows. */
export async function importFile(
  { imports }: HeadlessApp,
  fallbackRates: Record<string, string> = {},
) {
  const picked = await imports.pick();
  const preview =
    picked.status === 'done'
      ? await imports.preview(picked.value, { fallbackRates })
      : picked;
  if (preview.status === 'refused') {
    throw new Error(
      `${preview.refusal.fileName}: ${importRefusalText(preview.refusal)}`,
    );
  }
  if (
    preview.status !== 'done' ||
    (await imports.confirm(preview.value)).status !== 'done'
  ) {
    throw new Error('The import could not be stored.');
  }
  const { batch, tables, counts, rows } = preview.value;
  const listed = (status: RowStatus) =>
    rows
      .filter(row => row.status === status)
      .map(({ sheet, line, reason }) => ({
        sheet,
        line,
        message: rowReasonText(reason!),
      }));
  return {
    file: batch.fileName,
    preset: tables[0]?.preset,
    added: counts.new,
    duplicates: counts.duplicate,
    errors: listed('error'),
    skipped: listed('skipped'),
    unknownColumns: tables.flatMap(table => table.unknownColumns),
  };
}
