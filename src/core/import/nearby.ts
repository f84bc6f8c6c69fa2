import { DAY_MS, toEpochMs } from '../calendar';
import { compareText, entryOf } from '../collections';
import type { Decimal } from '../money';
import { placeIn } from '../sort';

interface Sighting {
  at: string;
  price: () => Decimal;
}

const REACH_MS = 7 * DAY_MS;

/** The prices at which the user traded each coin. Add them all, then ask. */
export class NearbyPrices {
  private readonly byCoin = new Map<string, Sighting[]>();
  private readonly sorted = new Set<string>();

  add(coinId: string, sighting: Sighting): void {
    entryOf(this.byCoin, coinId, (): Sighting[] => []).push(sighting);
  }

  /** The nearest within seven days; the earlier on a tie. */
  nearest(coinId: string, at: string): Decimal | undefined {
    const sightings = this.byCoin.get(coinId) ?? [];
    if (!this.sorted.has(coinId)) {
      this.sorted.add(coinId);
      sightings.sort((a, b) => compareText(a.at, b.at));
    }
    const earlier = placeIn(sightings, sighting => sighting.at < at);
    const gap = (sighting?: Sighting) =>
      sighting ? Math.abs(toEpochMs(sighting.at) - toEpochMs(at)) : Infinity;
    const before = sightings[earlier - 1];
    const after = sightings[earlier];
    const best = gap(before) <= gap(after) ? before : after;
    return gap(best) <= REACH_MS ? best?.price() : undefined;
  }
}
