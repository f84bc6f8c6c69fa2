import { isRecord } from '../../core/collections';
import { missingFiles, readMatching } from '../../core/import';
import { OldImports } from '../../core/import/records/oldImports';
import type { Outcome } from '../../models/outcome';
import type { StoreContext } from '../context';
import { DONE } from '../outcome';

export const OLD_PREFERENCES_KEY = 'imports';

const entriesOf = (stored: unknown) =>
  Object.entries(isRecord(stored) ? stored : {});

/**
 * Moves what version 1 kept outside the database into the ledger's tables, and
 * describes its imports' files. Afterwards it finds nothing to do.
 */
export async function carryOver({ services, ledger }: StoreContext) {
  const stored = await services.preferences.read(OLD_PREFERENCES_KEY);
  const old = isRecord(stored) ? stored : undefined;
  const outcome = await ledger.act<Outcome<unknown>>(async turn => {
    const imports = new OldImports(turn.tables);
    if (!old && !imports.areAny) {
      return DONE;
    }
    if (imports.areAny) {
      await turn.database.scan('trades', page => page.forEach(imports.see));
    }
    const importedFiles = imports.files();
    const answered = old?.gapDismissed ? missingFiles(importedFiles) : [];
    return turn.commit(
      {
        put: {
          importedFiles,
          checkMarks: answered.map(({ id }) => ({ id })),
          zones: entriesOf(old?.offsets).flatMap(([id, offset]) =>
            Number.isInteger(offset) ? { id, offset: offset as number } : [],
          ),
          columnMatches: entriesOf(old?.savedMappings).flatMap(
            ([id, mapping]) => {
              const matching = readMatching(mapping);
              return id && matching ? { id, ...matching } : [];
            },
          ),
        },
      },
      { undoable: 'nothing' },
    );
  });
  if (old && outcome.status === 'done') {
    await services.preferences.remove(OLD_PREFERENCES_KEY);
  }
}
