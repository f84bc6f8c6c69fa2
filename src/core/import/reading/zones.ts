import { INDIA_OFFSET_MINUTES } from '../../calendar';

// Binance writes `(UTC--5)` and `(UTC+5.5)`, and a saved file's name loses its colon.
const OFFSET =
  /^(?:utc|gmt)?\s*(?:(\+)|--?)(\d\d?)(?:\.(5|75)|[:_.]?([0-5]\d))?$/i;
const NAMED_ZONES = new Map([
  ['z', 0],
  ['utc', 0],
  ['gmt', 0],
  ['ist', INDIA_OFFSET_MINUTES],
  ['asia/kolkata', INDIA_OFFSET_MINUTES],
]);
const ZONE_IN_TEXT =
  /(?:^|[^a-z])(utc|gmt|ist)(?![a-z])(\s*(?:\+|--?)\d\d?(?:[:_.]?\d\d?)?(?![-\d]))?/i;
const WHOLE_HOURS = Array.from({ length: 25 }, (_, index) => (index - 12) * 60);

/** The zones that a user can choose, the likeliest first. */
export const ZONE_OFFSETS = [
  INDIA_OFFSET_MINUTES,
  0,
  ...WHOLE_HOURS.filter(Boolean),
];

export const offsetLabel = (minutes: number): string =>
  minutes === 0 ? 'UTC' : `UTC${minutes > 0 ? '+' : ''}${minutes / 60}`;

/** Minutes east of UTC for `UTC`, `IST`, `+0530` or `UTC+5`. */
export function readOffset(zone: string): number | undefined {
  const named = NAMED_ZONES.get(zone.toLowerCase());
  const match = named === undefined ? OFFSET.exec(zone) : null;
  if (!match || Number(match[2]) > 14) {
    return named;
  }
  const minutes =
    Number(match[2]) * 60 +
    (match[3] ? Number(`0.${match[3]}`) * 60 : Number(match[4] ?? 0));
  return match[1] ? minutes : 0 - minutes;
}

/** The zone in `Date(UTC)`, or in a file's name such as `trades(UTC+5).csv`. */
export function zoneIn(text: string): number | undefined {
  const [, name, offset] = ZONE_IN_TEXT.exec(text) ?? [];
  return name
    ? readOffset(offset?.trim() ?? name) ?? readOffset(name)
    : undefined;
}
