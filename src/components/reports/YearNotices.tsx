import type { TaxYear } from '../../models/book';
import { ProblemBanner } from '../ProblemBanner';
import { SampleBanner } from '../SampleBanner';

/** What stands over a year's figures on every report screen. */
export function YearNotices({ year }: { year: TaxYear }) {
  return (
    <>
      <SampleBanner />
      <ProblemBanner year={year} />
    </>
  );
}
