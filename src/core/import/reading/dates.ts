import { DAY_MS, fromWallTime, MINUTE_MS, toInstant } from '../../calendar';
import { MONTHS } from '../../format';
import type { RowTime, Settings } from './types';
import { readOffset } from './zones';

export interface DateStyle
  extends Pick<
    Settings,
    'offset' | 'isZoneStated' | 'dateOrder' | 'countsFrom1904'
  > {
  /** Whether `24-07-25` is in 2024. */
  yearFirst?: boolean;
}

export type DateReading = RowTime | 'notADate' | 'mixedDates';

const DATE_AND_TIME =
  /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?:(?:T|[, ]+)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.(\d+))?)?\s*([ap]m)?)?\s*(.*)$/i;
const SERIAL = /^[3-6]\d{4}(?:\.\d+)?$/;
const SERIAL_OF_1970 = { from1900: 25_569, from1904: 24_107 };
const EPOCH = /^1\d{9}(\d{3})?$/;
const CLOCK =
  /^\d\d?(?:[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)?(?!\d)|(?=\s*[ap]\.?m))/i;
const DAY_FRACTION = /^0(?:\.\d+)?$/;
const MIDNIGHT = /[T ]+0?0:00(?::00(?:\.0+)?)?$/;

/** Other ways to write a date, each with the way that DATE_AND_TIME reads. */
const RESPELLINGS: [RegExp, string][] = [
  [/[\u00a0\u202f]/g, ' '],
  [/^'|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/i, ''],
  [/^(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?),? +(.{6,})$/i, '$2 $1'],
  [/(\d)(?:st|nd|rd|th)\b/i, '$1'],
  [/^(20\d\d)(\d\d)(\d\d)\b/, '$1-$2-$3'],
  [/ (?:at|-) /i, ' '],
  [/([ap])\.m\.?/i, '$1m'],
  [/ (\d\d?)\.(\d\d)\.(\d\d)( ?[ap]m)?$/i, ' $1:$2:$3$4'],
  [/ (\d\d?)\.(\d\d)( ?[ap]m)?$/i, ' $1:$2$3'],
  [/ (\d\d?)( ?[ap]m)$/i, ' $1:00$2'],
];

const respelled = (text: string) =>
  RESPELLINGS.reduce((left, [from, to]) => left.replace(from, to), text);

const monthNumber = (text: string) =>
  +text ||
  MONTHS.findIndex(
    name => name.toLowerCase() === text.slice(0, 3).toLowerCase(),
  ) + 1;

/** After an offset may come its names: `+05:30 IST Asia/Kolkata`. */
const statedOffset = (zone: string) =>
  readOffset(zone) ??
  readOffset(zone.replace(/[()]/g, '').replace(/(\d) +[a-z][a-z/_ ]*$/i, '$1'));

const startsWithYear = (
  text: string,
  first: string,
  third: string,
  style: Pick<DateStyle, 'yearFirst'>,
) =>
  first.length === 4 ||
  (style.yearFirst === true && third.length === 2 && text[2] === '-');

interface Day {
  year: number;
  month: number;
  day: number;
}

function dayOf(
  text: string,
  match: RegExpExecArray,
  style: DateStyle,
): Day | undefined {
  const first = match[1]!;
  const second = match[2]!;
  const third = match[3]!;
  const startsWithName = first[0]! > '9';
  const isYearFirst =
    !startsWithName && startsWithYear(text, first, third, style);
  const isEitherWay = !startsWithName && !isYearFirst && second[0]! <= '9';
  const isMonthFirst =
    startsWithName || (isEitherWay && style.dateOrder === 'monthFirst');
  const year = isYearFirst ? first : third;
  const month = monthNumber(isMonthFirst ? first : second);
  const day = +(isMonthFirst ? second : isYearFirst ? third : first);
  return isEitherWay && month > 12 && month <= 31 && day <= 12
    ? undefined
    : { year: +year + (year.length === 2 ? 2000 : 0), month, day };
}

function readWritten(text: string, style: DateStyle): DateReading {
  const match = DATE_AND_TIME.exec(text);
  if (!match) {
    return 'notADate';
  }
  const date = dayOf(text, match, style);
  if (!date) {
    return 'mixedDates';
  }
  const hour = +(match[4] ?? 0);
  const half = match[8]?.toLowerCase();
  const zone = match[9];
  const offset = zone ? statedOffset(zone) : style.offset;
  if (offset === undefined || (half === 'am' && hour > 12)) {
    return 'notADate';
  }
  const at = fromWallTime(
    {
      year: date.year,
      month: date.month,
      day: date.day,
      hour: half && hour <= 12 ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour,
      minute: +(match[5] ?? 0),
      second: +(match[6] ?? 0),
      millisecond: match[7] ? +`${match[7]}00`.slice(0, 3) : 0,
    },
    offset,
  );
  return at
    ? {
        at,
        offset,
        isAssumed: !zone && !style.isZoneStated,
        hasSeconds: match[6] !== undefined,
      }
    : 'notADate';
}

const secondsIn = (days: number) => Math.round((days * DAY_MS) / 1000);

/** A spreadsheet's count of days, as its clock would show it. */
function serialMs(text: string, { countsFrom1904 }: DateStyle) {
  const epoch = SERIAL_OF_1970[countsFrom1904 ? 'from1904' : 'from1900'];
  return secondsIn(Number(text) - epoch) * 1000;
}

export function readDate(text: string, style: DateStyle): DateReading {
  const written = +text ? 'notADate' : readWritten(text, style);
  if (written !== 'notADate') {
    return written;
  }
  if (SERIAL.test(text)) {
    const shown = serialMs(text, style);
    return {
      at: toInstant(shown - style.offset * MINUTE_MS),
      offset: style.offset,
      isAssumed: !style.isZoneStated,
      hasSeconds: shown % MINUTE_MS !== 0,
    };
  }
  const epoch = EPOCH.exec(text);
  if (epoch) {
    const at = toInstant(Number(text) * (epoch[1] ? 1 : 1000));
    return { at, offset: 0, isAssumed: false, hasSeconds: true };
  }
  return readWritten(respelled(text), style);
}

/** A time of day, written out or as a spreadsheet's fraction of a day. */
export const isTimeOfDay = (text: string): boolean =>
  CLOCK.test(text) || DAY_FRACTION.test(text);

/** A date with no time of its own, joined to the time beside it. */
export function joinedDate(
  date: string,
  time: string,
  style: DateStyle,
): string {
  const day = /^\d{5}$/.test(date)
    ? toInstant(serialMs(date, style)).slice(0, 10)
    : date.replace(MIDNIGHT, '');
  if (day.includes(':') || SERIAL.test(day)) {
    return date;
  }
  if (DAY_FRACTION.test(time)) {
    const clock = toInstant(secondsIn(Number(time)) * 1000).slice(11, 19);
    return `${day} ${clock.replace(/:00$/, '')}`;
  }
  return time.startsWith(day) ? time : `${day} ${time}`;
}

const NUMERIC_DATE =
  /^(?:\d\d?:\S+ +)?(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)\b/;

/** The two readings of `04/02/2025`; none for a date that has only one. */
export function eitherWay(text: string, style: Pick<DateStyle, 'yearFirst'>) {
  const match =
    text[4] === '-' && text[1] !== '-' ? null : NUMERIC_DATE.exec(text);
  return !match || startsWithYear(text, match[1]!, match[3]!, style)
    ? undefined
    : {
        first: Number(match[1]),
        second: Number(match[2]),
        year: Number(match[3]) % 100,
      };
}
