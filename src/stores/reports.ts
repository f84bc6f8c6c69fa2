import type { StoreContext } from './context';

export function createReportActions(_context: StoreContext) {
  return {};
}
