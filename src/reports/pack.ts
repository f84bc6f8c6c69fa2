import { yearLabel } from '../core/calendar';
import type { AdvancedReport } from '../core/reports/advancedReport';
import type { Trade } from '../models/trade';
import { reportDocument } from './advancedReport';
import { fileName, type Table } from './document';
import { joined, type Content } from './draw/content';
import { BYTE_ORDER_MARK, tableCsv } from './draw/csv';
import { documentsHtml } from './draw/html';
import { zipOf } from './draw/zip';
import { sheetDocument } from './returnSheet';
import { vdaCsv, vdaCsvName, vdaJson, vdaJsonName } from './scheduleVda';
import { disposalsSection, receiptsSection } from './sections/coins';
import { checksSection } from './sections/notes';
import { tradesTable } from './sections/trades';

const listCsv = ({ table }: { table: Table }) =>
  joined([BYTE_ORDER_MARK, tableCsv(table)]);

function printable(report: AdvancedReport): Content {
  const { rules } = report.totals;
  const working = reportDocument(report);
  const { warnings } = working;
  return documentsHtml(
    rules
      ? [{ ...sheetDocument(report, rules), warnings }, working]
      : [working],
  );
}

/** One zip for an accountant. `trades` are all those to the year's end, in FIFO order. */
export function caPack(
  report: AdvancedReport,
  trades: readonly Trade[],
): Content<Uint8Array> {
  const { schedule, totals } = report;
  const { year, rules, choices } = totals;
  const label = yearLabel(year);
  const files = {
    [`report-${label}.html`]: printable(report),
    ...(rules && {
      [vdaCsvName(year)]: vdaCsv(schedule),
      [vdaJsonName(year, choices.form)]: vdaJson(schedule, choices.form),
    }),
    [`disposals-${label}.csv`]: listCsv(disposalsSection(report)),
    [`receipts-${label}.csv`]: listCsv(receiptsSection(report)),
    [`things-to-check-${label}.csv`]: listCsv(checksSection(report)),
    [`trades-to-${year + 1}-03-31.csv`]: listCsv({
      table: tradesTable(trades),
    }),
  };
  return zipOf(
    Object.entries(files).map(([name, content]) => ({
      name: fileName(name, report.isSample),
      content,
    })),
    report.madeAt,
  );
}
