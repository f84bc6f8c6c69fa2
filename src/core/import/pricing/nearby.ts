import { entryOf } from '../../collections';
import { placeIn } from '../../sort';

/** A price at which the user traded a coin. */
export interface Sighting {
  /** Milliseconds since 1970. */
  at: number;
  price: string;
  /** What the price is yet to be divided by. */
  per?: string;
}

/** The prices at which the user traded each coin. Add them all, then ask. */
export class NearbyPrices {
  private readonly byCoin = new Map<string, Sighting[]>();
  private readonly sorted = new Set<string>();

  add(coinId: string, sighting: Sighting): void {
    entryOf(this.byCoin, coinId, (): Sighting[] => []).push(sighting);
  }

  /** The earlier on a tie. */
  nearest(coinId: string, at: number, reach = Infinity): Sighting | undefined {
    const sightings = this.byCoin.get(coinId);
    if (!sightings) {
      return undefined;
    }
    if (!this.sorted.has(coinId)) {
      this.sorted.add(coinId);
      sightings.sort((a, b) => a.at - b.at);
    }
    const earlier = placeIn(sightings, sighting => sighting.at < at);
    const best = nearer(sightings[earlier - 1], sightings[earlier], at);
    return best && Math.abs(best.at - at) <= reach ? best : undefined;
  }
}

export const nearer = (
  first: Sighting | undefined,
  second: Sighting | undefined,
  at: number,
): Sighting | undefined =>
  !second || (first && Math.abs(first.at - at) <= Math.abs(second.at - at))
    ? first
    : second;
