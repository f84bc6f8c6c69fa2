import { DAY_MS, fromWallTime, MINUTE_MS, toInstant } from '../calendar';
import { MONTHS } from '../format';

const DATE_AND_TIME =
  /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?:(?:T|[, ]+)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.(\d+))?)?\s*([ap]m)?)?\s*(.*)$/i;
const OFFSET = /^(?:utc|gmt)?\s*([+-])(\d\d?)(?::?([0-5]\d))?$/i;
const NAMED_ZONES = new Map([
  ['z', 0],
  ['utc', 0],
  ['gmt', 0],
  ['ist', 330],
]);
const SERIAL = /^[3-6]\d{4}(?:\.\d+)?$/;
const SERIAL_OF_1970 = { from1900: 25_569, from1904: 24_107 };

/** Minutes east of UTC for `UTC`, `IST`, `+0530` or `UTC+5`. */
export function readOffset(zone: string): number | undefined {
  const match = OFFSET.exec(zone);
  return match && Number(match[2]) <= 14
    ? (match[1] === '-' ? -1 : 1) *
        (Number(match[2]) * 60 + Number(match[3] ?? 0))
    : NAMED_ZONES.get(zone.toLowerCase());
}

const monthNumber = (text: string) =>
  Number(text) ||
  MONTHS.findIndex(
    name => name.toLowerCase() === text.slice(0, 3).toLowerCase(),
  ) + 1;

/** Reads one table's dates, and notes what they show about it as a whole. */
export class DateReader {
  assumedZone = false;
  private sawDayFirst = false;
  private sawMonthFirst = false;

  constructor(
    readonly offsetMinutes: number,
    private readonly yearFirst = false,
    private readonly countsFrom1904 = false,
  ) {}

  get isMonthFirst(): boolean {
    return this.sawMonthFirst && !this.sawDayFirst;
  }

  read(text: string): string | 'notADate' | 'monthFirst' {
    const match = DATE_AND_TIME.exec(text.replace(/[\u00a0\u202f]/g, ' '));
    if (!match) {
      return SERIAL.test(text) ? this.fromSerial(Number(text)) : 'notADate';
    }
    const first = match[1]!;
    const second = match[2]!;
    const third = match[3]!;
    const startsWithName = Number.isNaN(Number(first));
    const startsWithYear =
      !startsWithName &&
      (first.length === 4 ||
        (this.yearFirst && third.length === 2 && text[2] === '-'));
    const yearText = startsWithYear ? first : third;
    const month = monthNumber(startsWithName ? first : second);
    const day = Number(
      startsWithName ? second : startsWithYear ? third : first,
    );
    if (!startsWithName && !startsWithYear && Number(second)) {
      if (month > 12 && month <= 31 && day <= 12) {
        this.sawMonthFirst = true;
        return 'monthFirst';
      }
      this.sawDayFirst ||= day > 12;
    }

    const hour = Number(match[4] ?? 0);
    const half = match[8]?.toLowerCase();
    const zone = match[9];
    const offset = zone
      ? readOffset(zone.replace(/[()]/g, ''))
      : this.offsetMinutes;
    if (offset === undefined || (half === 'am' && hour > 12)) {
      return 'notADate';
    }
    this.assumedZone ||= !zone;
    return (
      fromWallTime(
        {
          year: Number(yearText) + (yearText.length === 2 ? 2000 : 0),
          month,
          day,
          hour:
            half && hour <= 12 ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour,
          minute: Number(match[5] ?? 0),
          second: Number(match[6] ?? 0),
          millisecond: match[7] ? Number(`${match[7]}00`.slice(0, 3)) : 0,
        },
        offset,
      ) ?? 'notADate'
    );
  }

  /** A spreadsheet's count of days. */
  private fromSerial(days: number) {
    this.assumedZone = true;
    const epoch = SERIAL_OF_1970[this.countsFrom1904 ? 'from1904' : 'from1900'];
    const seconds = Math.round(((days - epoch) * DAY_MS) / 1000);
    return toInstant(seconds * 1000 - this.offsetMinutes * MINUTE_MS);
  }
}
