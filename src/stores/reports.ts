import { yearLabel } from '../core/calendar';
import { hasSample } from '../core/import/sample';
import { advancedReport } from '../core/reports/advancedReport';
import {
  coinsTradedBy,
  coinsTradedIn,
  tradesUpTo,
} from '../core/reports/periods';
import { scheduleVda } from '../core/reports/scheduleVda';
import { choicesFor } from '../core/tax';
import type { TaxYear } from '../models/book';
import type { ProFeature } from '../models/plan';
import { reportDocument } from '../reports/advancedReport';
import { fileName } from '../reports/document';
import type { Content } from '../reports/draw/content';
import { documentCsv } from '../reports/draw/csv';
import { documentsHtml } from '../reports/draw/html';
import { caPack } from '../reports/pack';
import {
  vdaCsv,
  vdaCsvName,
  vdaJson,
  vdaJsonName,
} from '../reports/scheduleVda';
import type { Destination, Piece } from '../services/files/types';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { sendFile, type Sent } from './shareFile';
import { writeContent } from './writeContent';

const MIME_TYPES = {
  html: 'text/html',
  csv: 'text/csv',
  json: 'application/json',
  zip: 'application/zip',
};

export type ReportFormat = 'html' | 'csv';
export type VdaFormat = 'csv' | 'json';

/** The files of a year, each under the choices stored for it. */
export function createReportActions(context: StoreContext) {
  const { activity, ledger, pro } = context;

  const send = (
    feature: ProFeature,
    to: Destination,
    name: string,
    format: keyof typeof MIME_TYPES,
    contentOf: (turn: Turn) => Promise<Content<Piece>>,
  ): Promise<Sent> =>
    pro.gate(feature, () =>
      sendFile(
        context,
        to,
        {
          name: fileName(name, hasSample(ledger.getState().tables)),
          mimeType: MIME_TYPES[format],
        },
        async (turn, append) =>
          writeContent(activity, await contentOf(turn), append),
      ),
    );

  async function reportOn(
    { coins, tables, now, ...turn }: Turn,
    year: TaxYear,
  ) {
    const books = await turn.books(coinsTradedBy(coins, year));
    const work = advancedReport({ coins, tables, books }, year, now);
    return { books, report: await activity.run(work) };
  }

  return {
    sendReport(year: TaxYear, format: ReportFormat, to: Destination) {
      const name = `hisaab-report-${yearLabel(year)}.${format}`;
      return send('advancedReport', to, name, format, async turn => {
        const document = reportDocument((await reportOn(turn, year)).report);
        return format === 'html'
          ? documentsHtml([document])
          : documentCsv(document);
      });
    },

    sendScheduleVda(year: TaxYear, format: VdaFormat, to: Destination) {
      const { yearChoices } = ledger.getState().tables;
      const { form } = choicesFor(yearChoices, year);
      const name =
        format === 'csv' ? vdaCsvName(year) : vdaJsonName(year, form);
      return send(
        'scheduleVda',
        to,
        name,
        format,
        async ({ books, coins, tables }) => {
          const { reading } = choicesFor(tables.yearChoices, year);
          const schedule = await activity.run(
            scheduleVda(await books(coinsTradedIn(coins, year)), year, reading),
          );
          return format === 'csv' ? vdaCsv(schedule) : vdaJson(schedule, form);
        },
      );
    },

    sendPack(year: TaxYear, to: Destination) {
      const name = `hisaab-ca-pack-${yearLabel(year)}.zip`;
      return send('caPack', to, name, 'zip', async turn => {
        const { books, report } = await reportOn(turn, year);
        return caPack(report, await activity.run(tradesUpTo(books, year)));
      });
    },
  };
}
