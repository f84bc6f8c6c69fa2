import { yearLabel } from '../core/calendar';
import {
  advancedReport,
  type ReportOptions,
} from '../core/reports/advancedReport';
import { documentCsv } from '../core/reports/documentCsv';
import { documentHtml } from '../core/reports/documentHtml';
import { stage } from '../core/work';
import { reportDocument } from '../i18n/reportsDocument';
import type { Outcome } from '../models/outcome';
import type { StoreContext } from './context';
import type { ImportStore } from './imports';
import { shareFile } from './shareFile';

const FORMATS = {
  html: { mimeType: 'text/html', write: documentHtml },
  csv: { mimeType: 'text/csv', write: documentCsv },
};

export function createReportActions(
  context: StoreContext,
  imports: ImportStore,
) {
  const {
    services: { clock },
    activity,
    pro,
  } = context;
  return {
    /** Hands the advanced report to the share sheet. */
    share: (
      format: keyof typeof FORMATS,
      options: ReportOptions,
    ): Promise<Outcome> =>
      pro.gate('advancedReport', () => {
        const { mimeType, write } = FORMATS[format];
        const name = `hisaab-report-${yearLabel(options.year)}.${format}`;
        return shareFile(
          context,
          { name, mimeType },
          async ({ books, tables }) => {
            const report = await activity.run(
              stage(advancedReport(await books(), options), 0, 0.5),
            );
            const document = reportDocument(
              report,
              clock.now(),
              imports.missingFile(tables.importBatches),
            );
            return activity.run(stage(write(document), 0.5, 1));
          },
        );
      }),
  };
}
