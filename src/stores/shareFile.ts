import type { Outcome } from '../models/outcome';
import type {
  Append,
  Delivery,
  Destination,
  FileLabel,
  Piece,
} from '../services/files/types';
import type { StoreContext } from './context';
import type { Turn } from './ledger';
import { done, DONE, failed } from './outcome';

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
): Promise<Sent> {
  const written = await ledger.act(turn =>
    files
      .write(label, async append => append((await write(turn, append)) ?? ''))
      .then(done),
  );
  return written.status === 'done'
    ? files[to](written.value).then(done, failed)
    : written;
}

export async function shareFile(
  context: StoreContext,
  label: FileLabel,
  write: Write,
): Promise<Outcome> {
  const sent = await sendFile(context, 'share', label, write);
  return sent.status === 'done' ? DONE : sent;
}
