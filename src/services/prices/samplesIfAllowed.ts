import type { MarketNeeds } from './assemble';
import type { MarketServices } from './types';

type Sample = typeof import('./sample');

/** A release build for a phone holds no made-up prices. */
export function samplesIfAllowed(needs: MarketNeeds): MarketServices | null {
  // Required, not imported, so that Metro leaves it out of a release bundle.
  return __DEV__
    ? (require('./sample') as Sample).sampleMarketServices(needs)
    : null;
}
