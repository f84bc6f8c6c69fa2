import { featureLimit } from '../core/entitlements';
import type { ProFeature } from '../models/plan';
import { useIsPro } from './useStores';

export const useIsLocked = (feature: ProFeature): boolean =>
  featureLimit(useIsPro(), feature) !== null;
