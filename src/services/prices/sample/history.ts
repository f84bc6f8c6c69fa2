import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '../../../core/calendar';
import type { SampleCoin } from './coins';

const WEEK_HOURS = 7 * 24;
const RIPPLE_HOURS = [0.13, 0.41, 1.1, 2.9, 7.3, 19, 47, 131, 353, 911];
const SAMPLE_RUPEES_PER_DOLLAR = 88;

/** A made-up past that passes through each of the coin's listed changes. */
function pastOf(coin: SampleCoin) {
  const month = coin.price_change_percentage_30d_in_currency;
  const stops = [
    { hours: 0, change: 0 },
    { hours: 24, change: coin.price_change_percentage_24h_in_currency },
    { hours: WEEK_HOURS, change: coin.price_change_percentage_7d_in_currency },
    { hours: 30 * 24, change: month },
    { hours: 366 * 24, change: Math.abs(month) * 1.5 },
  ];
  const unrest = Math.max(...stops.map(({ change }) => Math.abs(change)));

  return (hoursAgo: number) => {
    const next = stops.findIndex(stop => stop.hours > hoursAgo);
    const [from, to] = [stops[next - 1]!, stops[next]!];
    const along = (hoursAgo - from.hours) / (to.hours - from.hours);
    const change = from.change + (to.change - from.change) * along;
    const ripple = RIPPLE_HOURS.filter(hours => hours < to.hours / 6).reduce(
      (sum, hours) =>
        sum +
        Math.sin(hoursAgo / hours + coin.market_cap_rank * hours) *
          hours ** 0.4,
      0,
    );
    const swell = Math.sin(along * Math.PI) ** 0.5 * Math.min(unrest, 12);
    return (
      (coin.current_price / (1 + change / 100)) * (1 + (ripple * swell) / 2500)
    );
  };
}

/** As a provider spaces them: a point at each round time, and the last one now. */
export function sampleChart(coin: SampleCoin, days: number, now: string) {
  const priceAt = pastOf(coin);
  const nowMs = toEpochMs(now);
  const gap = days === 1 ? 5 * MINUTE_MS : days <= 90 ? HOUR_MS : DAY_MS;
  const first = Math.ceil((nowMs - Math.min(days, 365) * DAY_MS) / gap) * gap;
  const times = Array.from(
    { length: Math.ceil((nowMs - first) / gap) },
    (_, index) => first + index * gap,
  );
  return [...times, nowMs].map(at => [at, priceAt((nowMs - at) / HOUR_MS)]);
}

export function sampleSparkline(coin: SampleCoin): number[] {
  const priceAt = pastOf(coin);
  return Array.from(
    { length: WEEK_HOURS },
    (_, hour) => priceAt(WEEK_HOURS - 1 - hour) / SAMPLE_RUPEES_PER_DOLLAR,
  );
}
