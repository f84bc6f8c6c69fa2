import { suggestExchange } from '../core/filing';
import {
  MAX_STATEMENT_BYTES,
  readStatement,
  StatementRefused,
  type Statement,
  type StatementRefusal,
} from '../core/filing/form26as';
import { rowOfYear } from '../core/tax';
import { decodeText } from '../core/text';
import type { Deductor } from '../models/filing';
import type { Done } from '../models/outcome';
import type { TaxYear } from '../models/summary';
import { FileTooLargeError } from '../services/files/types';
import type { StoreContext } from './context';
import { done } from './outcome';

export type StatementReading =
  | Done<Statement>
  | { status: 'cancelled' }
  | {
      status: 'refused';
      refusal: StatementRefusal;
      /** For a zip that waits for its password. The file is held only here. */
      unlock?: (password: string) => Promise<StatementReading>;
    };

const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

function refused(error: unknown) {
  if (!(error instanceof StatementRefused)) {
    throw error;
  }
  return { status: 'refused', refusal: error.refusal } as const;
}

/** Reading stores nothing: the user confirms each deductor's exchange first. */
export function createForm26asActions({
  services: { files, unzip },
  activity,
  ledger,
}: StoreContext) {
  async function readText(
    year: TaxYear,
    text: string,
  ): Promise<StatementReading> {
    const statement = await activity.run(readStatement(text, year));
    const { coins, tables } = ledger.getState();
    const deductors = statement.deductors.map(deductor => ({
      ...deductor,
      exchange: suggestExchange(deductor, coins, tables.tdsStatements),
    }));
    return done({ ...statement, deductors });
  }

  const read = (year: TaxYear, text: string): Promise<StatementReading> =>
    readText(year, text).catch(refused);

  async function readZip(
    year: TaxYear,
    zip: Uint8Array,
    birthDate = '',
  ): Promise<StatementReading> {
    const opened = await activity.announce(() =>
      unzip(zip, {
        name: /\.txt$/i,
        maxBytes: MAX_STATEMENT_BYTES,
        password: birthDate.replace(/[-/.\s]/g, ''),
      }),
    );
    if (!opened.fault) {
      return read(year, decodeText(opened.bytes));
    }
    const reason = opened.fault;
    const isLocked = reason === 'needsPassword' || reason === 'wrongPassword';
    return {
      status: 'refused',
      refusal: { reason },
      unlock: isLocked ? typed => readZip(year, zip, typed) : undefined,
    };
  }

  const readFile = (year: TaxYear, bytes: Uint8Array) =>
    isZip(bytes) ? readZip(year, bytes) : read(year, decodeText(bytes));

  /** Null drops the year's form. */
  const revise = (
    year: TaxYear,
    produce: (deductors: Deductor[]) => Deductor[] | null,
  ) =>
    ledger.act(({ tables, commit }) => {
      const id = String(year);
      const before = rowOfYear(tables.tdsStatements, year)?.deductors ?? [];
      const deductors = produce(before);
      return commit(
        deductors
          ? { put: { tdsStatements: [{ id, deductors }] } }
          : { remove: { tdsStatements: [id] } },
      );
    });

  return {
    pick: (year: TaxYear): Promise<StatementReading> =>
      files.pick({ multiple: false, maxBytes: MAX_STATEMENT_BYTES }).then(
        ([file]) =>
          file ? readFile(year, file.bytes) : { status: 'cancelled' },
        error => ({
          status: 'refused',
          refusal: {
            reason:
              error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable',
          },
        }),
      ),

    readPasted: read,

    /** Takes the place of whatever the year had. */
    save: (year: TaxYear, deductors: Deductor[]) =>
      revise(year, () => deductors),

    /** Adds a deductor, or replaces the one at this place in the list. */
    saveDeductor: (year: TaxYear, deductor: Deductor, place?: number) =>
      revise(year, before =>
        place === undefined
          ? [...before, deductor]
          : before.map((each, index) => (index === place ? deductor : each)),
      ),

    removeDeductor: (year: TaxYear, place: number) =>
      revise(year, before =>
        before.length > 1 ? before.filter((_, index) => index !== place) : null,
      ),

    remove: (year: TaxYear) => revise(year, () => null),
  };
}
