import type { Outcome } from '../models/outcome';
import type { SharedFile } from '../services/files/types';
import type { StoreContext } from './context';
import type { LedgerState } from './ledger';
import { done, DONE, failed } from './outcome';

/**
 * Writes a file from the settled ledger and opens the share sheet. The sheet
 * opens outside the ledger's queue, since it may stay open for long.
 */
export async function shareFile(
  { ledger, services }: StoreContext,
  file: Omit<SharedFile, 'text'>,
  write: (state: LedgerState) => Promise<string>,
): Promise<Outcome> {
  const written = await ledger.act(async state => done(await write(state)));
  return written.status === 'done'
    ? services.files
        .share({ ...file, text: written.value })
        .then(() => DONE, failed)
    : written;
}
