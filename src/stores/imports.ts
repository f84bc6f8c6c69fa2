import type { StoreContext } from './context';
import { DONE } from './outcome';

export function createImportStore(_context: StoreContext) {
  return { load: async () => DONE, erase: async () => DONE };
}
