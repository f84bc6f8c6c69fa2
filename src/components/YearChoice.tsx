import { useTranslation } from 'react-i18next';
import { choicesFor } from '../core/tax';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import type { YearChoices } from '../models/filing';
import type { TaxYear } from '../models/summary';
import type { ChoiceProps } from './Choice';
import { Select } from './Select';

type Listed = 'form' | 'reading' | 'surcharge';

/** What a Select, Chips or Segmented needs to show and store one of a year's choices. */
export function useYearChoice<Name extends Listed>(
  year: TaxYear,
  name: Name,
): ChoiceProps<YearChoices[Name]> {
  const { t } = useTranslation();
  const { filing } = useStores();
  const { perform } = useAction();
  const labels: Record<string, string> = t(
    `filing.choices.options.${name as Listed}`,
    { returnObjects: true },
  );
  return {
    label: t(`filing.choices.${name as Listed}`),
    options: (Object.keys(labels) as YearChoices[Name][]).map(value => ({
      value,
      label: labels[value]!,
    })),
    value: useLedger(
      ({ tables }) => choicesFor(tables.yearChoices, year)[name],
    ),
    onChange: value => perform(() => filing.choose(year, { [name]: value })),
  };
}

interface YearChoiceProps {
  year: TaxYear;
  name: Listed;
  plain?: boolean;
}

/** A chip for one of a year's choices, which is stored as soon as it is made. */
export function YearChoice({ year, name, plain }: YearChoiceProps) {
  return <Select {...useYearChoice(year, name)} plain={plain} />;
}
