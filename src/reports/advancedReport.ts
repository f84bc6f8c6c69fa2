import { yearLabel } from '../core/calendar';
import { formatDate } from '../core/format';
import type { AdvancedReport } from '../core/reports/advancedReport';
import { i18n } from '../i18n';
import type { ReportDocument, Section } from './document';
import {
  disposalsSection,
  holdingsSection,
  receiptsSection,
  writeOffsSection,
} from './sections/coins';
import { duesSections } from './sections/dues';
import { assumptionsSection, cautions, checksSection } from './sections/notes';
import { titled } from './sections/parts';
import { tableFSection } from './sections/schedules';
import { stepsSection, tdsSection } from './sections/tax';

const { t } = i18n;

function taxSections(report: AdvancedReport): Section[] {
  const { dues, totals, madeAt } = report;
  return dues && totals.rules
    ? [
        ...duesSections(dues, totals.rules, madeAt),
        tableFSection(report),
        tdsSection(report),
      ]
    : [];
}

/** The pages of the report's screen. */
export const REPORT_PARTS = {
  summary: report => [stepsSection(report), ...taxSections(report)],
  disposals: report => [disposalsSection(report)],
  coins: report => [
    holdingsSection(report),
    receiptsSection(report),
    writeOffsSection(report),
  ],
  notes: report => [checksSection(report), assumptionsSection(report)],
} satisfies Record<string, (report: AdvancedReport) => Section[]>;

export type ReportPart = keyof typeof REPORT_PARTS;

// The longest lists come last.
const PRINTED_ORDER: ReportPart[] = ['summary', 'notes', 'coins', 'disposals'];

/** Puts the report's figures into words and tables. */
export function reportDocument(report: AdvancedReport): ReportDocument {
  const { year, rules } = report.totals;
  return {
    title: titled(
      t(`reports.document.${rules?.yearTerm ?? 'financialYear'}`, {
        year: yearLabel(year),
      }),
      report.isSample,
    ),
    subtitle: t('reports.document.subtitle', {
      date: formatDate(report.madeAt),
    }),
    warnings: cautions(report),
    sections: PRINTED_ORDER.flatMap<Section>(part =>
      REPORT_PARTS[part](report),
    ),
  };
}
