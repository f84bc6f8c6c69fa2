import type { ReturnSheet } from '../core/reports/returnSheet';
import type { TaxRules } from '../core/tax';
import { i18n } from '../i18n';
import type { ReportDocument } from './document';
import { returnOf } from './scheduleVda';
import { titled } from './sections/parts';
import {
  creditsSection,
  leftToYouSection,
  otherSourcesSection,
  paymentsSection,
  tableFSection,
  vdaSection,
} from './sections/schedules';

const { t } = i18n;

/** Each place in the return, with the figure that goes there. */
export function sheetDocument(
  sheet: ReturnSheet,
  rules: TaxRules,
): ReportDocument {
  const which = returnOf(sheet.totals.year, sheet.totals.choices.form);
  return {
    title: titled(t('reports.sheet.title', which), sheet.isSample),
    subtitle: t('reports.sheet.subtitle', which),
    sections: [
      vdaSection(sheet, rules),
      tableFSection(sheet),
      otherSourcesSection(sheet),
      creditsSection(sheet, rules),
      paymentsSection(sheet),
      leftToYouSection(sheet, rules),
    ],
  };
}
