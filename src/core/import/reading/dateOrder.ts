import { eitherWay } from './dates';
import type { Answers } from './types';

/** Whether numbers only rise, or only fall. */
class Run {
  private last?: number;
  private rises = false;
  private falls = false;

  add(value: number) {
    this.rises ||= value > (this.last ?? value);
    this.falls ||= value < (this.last ?? value);
    this.last = value;
  }

  get isInOrder() {
    return !(this.rises && this.falls);
  }
}

/** What one table's dates show of which comes first, the day or the month. */
export class DateEvidence {
  needsDayFirst = false;
  needsMonthFirst = false;
  private readonly asDayFirst = new Run();
  private readonly asMonthFirst = new Run();

  constructor(private readonly style: { yearFirst?: boolean }) {}

  see(text: string): void {
    const date = eitherWay(text, this.style);
    if (date) {
      const { first, second, year } = date;
      this.needsDayFirst ||= first > 12 && first <= 31 && second <= 12;
      this.needsMonthFirst ||= second > 12 && second <= 31 && first <= 12;
      this.asDayFirst.add(year * 10_000 + second * 100 + first);
      this.asMonthFirst.add(year * 10_000 + first * 100 + second);
    }
  }

  get suggestsMonthFirst(): boolean {
    return this.asMonthFirst.isInOrder && !this.asDayFirst.isInOrder;
  }
}

/** One order for all of a file's tables. Undefined where the user must say. */
export function dateOrderOf(
  table: DateEvidence,
  file: readonly DateEvidence[],
): Answers['dateOrder'] {
  if (file.some(dates => dates.needsDayFirst)) {
    return 'dayFirst';
  }
  if (file.some(dates => dates.needsMonthFirst)) {
    return 'monthFirst';
  }
  return table.suggestsMonthFirst ? undefined : 'dayFirst';
}
