import { eraseSetAside, setAside } from './databaseFolder';
import { incomingFolder, outgoingFolder, remove } from './folders';
import { open, pick } from './incoming';
import { save, share, write } from './outgoing';
import type { Files } from './types';

export const deviceFiles: Files = {
  pick,
  open,
  write,
  share,
  save,
  setAside,
  eraseSetAside,
  async clearShared() {
    await remove(incomingFolder());
    await remove(outgoingFolder());
  },
};
