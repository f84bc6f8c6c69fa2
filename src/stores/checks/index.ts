import { canBeMarked, markIdOf } from '../../core/checks';
import type { Check, CheckScope } from '../../models/checks';
import type { Fix, Lead } from '../../models/fixes';
import type { Outcome } from '../../models/outcome';
import type { Undo } from '../../models/tables';
import type { Standing } from '../../services/database/standing';
import type { StoreContext } from '../context';
import type { CommitOptions, Turn } from '../ledger';
import { done } from '../outcome';
import { createQueue } from '../queue';
import { createLeads } from './leads';
import {
  createTrials,
  findGap,
  GONE,
  type CheckRef,
  type Cleared,
  type Rejected,
} from './trials';

export type { Rejected } from './trials';
export type Tried = Cleared | Rejected;

export function createCheckActions(context: StoreContext) {
  const { ledger } = context;
  const trials = createTrials(context);
  const { leadFor } = createLeads(context, trials);
  const inLine = createQueue();
  // Each commit gives the ledger a new standing.
  const found = new WeakMap<Standing, Map<string, Lead | undefined>>();

  async function attempt(turn: Turn, check: CheckRef, fix: Fix) {
    const gap = await findGap(turn, check);
    return gap ? trials.tryFix(turn, gap, fix) : GONE;
  }

  /** Tries it again in the turn that saves it. The free limits do not apply. */
  const save = (
    tryIn: (turn: Turn) => Promise<Tried>,
    options?: CommitOptions,
  ) =>
    ledger.act<Outcome<Undo> | Rejected>(async turn => {
      const tried = await tryIn(turn);
      return tried.status === 'clears'
        ? turn.commit(tried.change, options)
        : tried;
    });

  /** The likeliest cause, tried on a draft. It is worked out once for each state of the ledger. */
  const lead = (check: CheckRef) =>
    ledger.act(async turn => {
      const leads =
        found.get(turn.standing) ?? new Map<string, Lead | undefined>();
      found.set(turn.standing, leads);
      if (!leads.has(check.id)) {
        const gap = await findGap(turn, check);
        leads.set(check.id, gap && (await leadFor(turn, gap)));
      }
      return done(leads.get(check.id));
    });

  return {
    lead,

    /** For a list's rows. They ask one at a time, so that a tap waits behind one at most. */
    leadInPassing: (check: CheckRef, isStillWanted: () => boolean) =>
      inLine(async () => (isStillWanted() ? lead(check) : undefined)),

    preview: (check: CheckRef, fix: Fix) =>
      ledger.act(turn => attempt(turn, check, fix)),

    fix: (check: CheckRef, fix: Fix) =>
      save(turn => attempt(turn, check, fix), {
        undoable: fix.cause === 'zone' ? 'onlyThis' : 'thisAndEarlier',
      }),

    previewSmall: trials.trySmall,

    clearSmall: (scope: CheckScope) =>
      save(turn => trials.trySmall(turn, scope)),

    mark: (check: Check) =>
      ledger.change({
        put: {
          checkMarks: canBeMarked(check) ? [{ id: markIdOf(check) }] : [],
        },
      }),

    unmark: (check: Check) =>
      ledger.change({ remove: { checkMarks: [markIdOf(check)] } }),
  };
}
