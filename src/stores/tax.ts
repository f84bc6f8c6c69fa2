import type { StoreContext } from './context';

export function createTaxActions(_context: StoreContext) {
  return {};
}
