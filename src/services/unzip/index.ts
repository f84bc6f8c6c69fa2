import type { Unzip } from './types';

/** The library is large, so it is loaded only when there is a zip. */
export const unzip: Unzip = async (zip, wanted) =>
  (await import('./zipReader')).unzip(zip, wanted);
