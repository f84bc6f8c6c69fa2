import { indiaDate, yearLabel } from '../core/calendar';
import { acquiredAt } from '../core/fifo';
import { formatSlashedDate } from '../core/format';
import type { ScheduleVda, VdaRow } from '../core/reports/scheduleVda';
import type { TaxYear } from '../models/book';
import type { ReturnForm } from '../models/filing';
import { digits, tableOf } from './document';
import { inPieces, joined, type Content } from './draw/content';
import { tableCsv } from './draw/csv';

// The form's own words, which are not translated.
const HEADER = [
  'Date of Acquisition',
  'Date of Transfer',
  'Head of Income',
  'Cost of Acquisition',
  'Consideration Received',
  'Income from Transfer',
];
const HEAD_OF_INCOME = 'Capital Gain';

const FORMS: Record<ReturnForm, { name: string; hasBusiness: boolean }> = {
  itr2: { name: 'ITR-2', hasBusiness: false },
  itr3: { name: 'ITR-3', hasBusiness: true },
  itr3Audit: { name: 'ITR-3', hasBusiness: true },
};

/** The year of the forms and the JSON schema that these files were checked against. */
const CHECKED_YEAR = 2025;

const assessmentYear = (year: TaxYear) => yearLabel(year + 1);

/** Which return a year's files are for, as sentences need it. */
export const returnOf = (year: TaxYear, form: ReturnForm) => ({
  form: FORMS[form].name,
  assessmentYear: assessmentYear(year),
  checkedYear: assessmentYear(CHECKED_YEAR),
});

export const vdaCsvName = (year: TaxYear): string =>
  `schedule-vda-${yearLabel(year)}.csv`;

/** The block has no field for its form or its year, so its name holds them. */
export const vdaJsonName = (year: TaxYear, form: ReturnForm): string =>
  `schedule-vda-${FORMS[form].name}-AY-${assessmentYear(year)}.json`;

export const vdaCsv = ({ rows }: ScheduleVda): Content =>
  tableCsv(
    tableOf(HEADER, rows, ({ disposal, cost, consideration, income }) => [
      digits(formatSlashedDate(acquiredAt(disposal))),
      digits(formatSlashedDate(disposal.sale.executedAt)),
      HEAD_OF_INCOME,
      digits(cost.toFixed()),
      digits(consideration.toFixed()),
      digits(income.toFixed()),
    ]),
  );

function rowJson({ disposal, cost, consideration, income }: VdaRow) {
  const members = [
    `"DateofAcquisition":"${indiaDate(acquiredAt(disposal))}"`,
    `"DateofTransfer":"${indiaDate(disposal.sale.executedAt)}"`,
    '"HeadUndIncTaxed":"CG"',
    `"AcquisitionCost":${cost.toFixed()}`,
    `"ConsidReceived":${consideration.toFixed()}`,
    `"IncomeFromVDA":${income.toFixed()}`,
  ];
  return `{${members.join(',')}}`;
}

/** The return's ScheduleVDA block. Written as text, so no amount becomes a float. */
export const vdaJson = (
  { rows, income }: ScheduleVda,
  form: ReturnForm,
): Content =>
  joined([
    '{"ScheduleVDADtls":[',
    inPieces(
      rows.length,
      index => `${index > 0 ? ',' : ''}\n${rowJson(rows[index]!)}`,
    ),
    '\n],',
    FORMS[form].hasBusiness ? '"TotIncBusiness":0,' : '',
    `"TotIncCapGain":${income.toFixed()}}\n`,
  ]);
