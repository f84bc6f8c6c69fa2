import type { Outcome } from '../models/outcome';
import { throwAsFault } from '../services/database/sql';
import type {
  Append,
  Delivery,
  Destination,
  FileLabel,
  Piece,
} from '../services/files/types';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { done, failed } from './outcome';

export type Sent = Outcome<Delivery>;

/** Answers with the whole content, or appends it piece by piece. */
type Write = (turn: Turn, append: Append) => Promise<Piece | void>;

/**
 * Writes a file from the settled ledger, then shares or saves it. The system's
 * sheet opens outside the ledger's queue, since it may stay open for long.
 */
export async function sendFile(
  { ledger, services: { files } }: StoreContext,
  to: Destination,
  label: FileLabel,
  write: Write,
  takeTurn = ledger.act,
): Promise<Sent> {
  const written = await takeTurn(async turn => {
    let filling: Promise<void> | undefined;
    const fill = async (append: Append) =>
      append((await write(turn, append)) ?? '');
    const file = await files
      .write(
        label,
        append => (filling = fill(piece => append(piece).catch(throwAsFault))),
      )
      // A bug in `write` stays a bug. Anything else is the disk's fault.
      .catch(async error => {
        await filling;
        return throwAsFault(error);
      });
    return done(file);
  });
  return written.status === 'done'
    ? files[to](written.value).then(done, failed)
    : written;
}
