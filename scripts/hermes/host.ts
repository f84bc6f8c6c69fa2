// The VM's side of scripts/hermes.mjs.
import { strFromU8 } from 'fflate';
import type { OpenSql } from '../../src/services/database/sql';

declare const print: (line: string) => void;
declare const awaitAnswer: (
  name: string,
) => { text?: string; numbers?: () => number[][] } | undefined;

/** What followed the entry on the command line. */
export const entryArguments = (globalThis as { entryArguments?: string[] })
  .entryArguments!;

interface Reply {
  value?: unknown;
  error?: string;
  servedMs?: number;
}

export const hostCost = {
  /** All the time that the VM has stood waiting. */
  waitedMs: 0,
  /** The part of it that the host spent on the calls themselves, as of the last answer. */
  servedMs: 0,
  /** The VM keeps every answer, as bytecode. A phone does not. */
  keptBytes: 0,
};

const textOf = (numbers: number[]) =>
  strFromU8(new Uint8Array(new Int32Array(numbers).buffer), true);

let calls = 0;

/** Like a call to a native module, it ends in a later turn of the event loop. */
export function askHost<Value>(
  service: string,
  ...values: unknown[]
): Promise<Value> {
  const name = `${++calls}.js`;
  const started = Date.now();
  print(`call ${JSON.stringify({ name, service, values })}`);
  const { text = '{}', numbers } = awaitAnswer(name) ?? {};
  const answer = numbers?.().map(textOf).join('') ?? text;
  hostCost.waitedMs += Date.now() - started;
  hostCost.keptBytes += answer.length;
  const { value, error, servedMs }: Reply = JSON.parse(answer);
  hostCost.servedMs = servedMs ?? hostCost.servedMs;
  return new Promise((resolve, reject) =>
    setTimeout(() =>
      error ? reject(new Error(error)) : resolve(value as Value),
    ),
  );
}

let folders = 0;

/** Real SQLite, in a folder of its own. */
export function hostSql(): OpenSql {
  const folder = String(++folders);
  return async name => {
    const connection = await askHost('openDatabase', folder, name);
    return {
      execute: async (statement, values = []) => ({
        rows: (await askHost('execute', connection, statement, values)) ?? [],
      }),
    };
  };
}

/** Runs an entry's job, and fails the process if it throws. */
export const runOnHost = (job: () => Promise<unknown>): void =>
  void job().catch((error: Error) =>
    print(`fail ${JSON.stringify(String(error.stack ?? error))}`),
  );
