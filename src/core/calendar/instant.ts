// Hermes has no dependable Intl or Date.parse, so zones are plain offsets.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const INDIA_OFFSET_MINUTES = 330;
export const INDIA_OFFSET = '+05:30';

/** What a wall calendar and clock show. Months count from 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour?: number;
  minute?: number;
  second?: number;
  millisecond?: number;
}

export const toInstant = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** Only for text from `toInstant`; `readInstant` takes the rest. */
export const toEpochMs = (instant: string): number => Date.parse(instant);

const daysInMonth = (year: number, month: number): number =>
  (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;

/** The instant at which a zone's clocks show this; null for 30 February. */
export function fromWallTime(
  {
    year,
    month,
    day,
    hour = 0,
    minute = 0,
    second = 0,
    millisecond = 0,
  }: WallTime,
  offsetMinutes = INDIA_OFFSET_MINUTES,
): string | null {
  const exists =
    year >= 1000 &&
    year < 9999 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || day <= daysInMonth(year, month)) &&
    hour < 24 &&
    minute < 60 &&
    second < 60;
  return exists
    ? toInstant(
        Date.UTC(
          year,
          month - 1,
          day,
          hour,
          minute - offsetMinutes,
          second,
          millisecond,
        ),
      )
    : null;
}

const shiftedToIndia = (instant: string) =>
  new Date(toEpochMs(instant) + INDIA_OFFSET_MINUTES * MINUTE_MS);

export function indiaTime(instant: string): Required<WallTime> {
  const shifted = shiftedToIndia(instant);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
    millisecond: shifted.getUTCMilliseconds(),
  };
}

/** `2025-05-01T10:00:00.000`, as India's clocks show the instant. */
export const wallClock = (instant: string): string =>
  shiftedToIndia(instant).toISOString().slice(0, -1);

/** YYYY-MM-DD in India. */
export const indiaDate = (instant: string): string =>
  wallClock(instant).slice(0, 10);

/** India's days, counted from 1 January 1970. */
export const dayNumber = (instant: string): number =>
  Math.floor((toEpochMs(instant) + INDIA_OFFSET_MINUTES * MINUTE_MS) / DAY_MS);

export const shiftInstant = (instant: string, milliseconds: number): string =>
  toInstant(toEpochMs(instant) + milliseconds);

const SURELY_CANONICAL =
  /^2\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ISO_WITH_ZONE =
  /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d)(?:\.(\d+))?)?(?:Z|([+-])([01]\d):?([0-5]\d))$/i;

/** Any ISO time with a zone, in the one spelling that compares as text. */
export function readInstant(text: string): string | null {
  if (SURELY_CANONICAL.test(text)) {
    return text;
  }
  const match = ISO_WITH_ZONE.exec(text);
  if (!match) {
    return null;
  }
  const part = (group: number) => Number(match[group] ?? 0);
  return fromWallTime(
    {
      year: part(1),
      month: part(2),
      day: part(3),
      hour: part(4),
      minute: part(5),
      second: part(6),
      millisecond: Number(`${match[7] ?? ''}000`.slice(0, 3)),
    },
    (match[8] === '-' ? -1 : 1) * (part(9) * 60 + part(10)),
  );
}
