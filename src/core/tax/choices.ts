import type { TaxYear } from '../../models/book';
import type { ChosenYear, YearChoices } from '../../models/filing';

export const DEFAULT_CHOICES: YearChoices = {
  form: 'itr2',
  reading: 'feesDeducted',
  surcharge: '0',
  isExemptSenior: false,
};

export const rowOfYear = <Row extends { id: string }>(
  rows: readonly Row[],
  year: TaxYear,
): Row | undefined => rows.find(({ id }) => Number(id) === year);

/** What was chosen for the year, or else for the latest year before it. */
export const choicesFor = (
  chosen: readonly ChosenYear[],
  year: TaxYear,
): YearChoices =>
  chosen
    .filter(({ id }) => Number(id) <= year)
    .reduce<YearChoices>(
      (earlier, later) => ({
        form: later.form ?? earlier.form,
        reading: later.reading ?? earlier.reading,
        surcharge: later.surcharge ?? earlier.surcharge,
        isExemptSenior: later.isExemptSenior ?? earlier.isExemptSenior,
      }),
      DEFAULT_CHOICES,
    );
