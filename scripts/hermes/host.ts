// The VM's side of scripts/hermes.mjs.
import type { OpenSql } from '../../src/services/database/sql';

declare const print: (line: string) => void;

/** What followed the entry on the command line. */
export const entryArguments = (globalThis as { entryArguments?: string[] })
  .entryArguments!;

interface Reply {
  value?: unknown;
  error?: string;
}

export const hostTime = {
  /** All the time that the VM has stood waiting. */
  waitedMs: 0,
  /** The part of it that the host spent on the calls themselves. */
  servedMs: 0,
};

const waiting: ((reply: Reply) => void)[] = [];
const heldTimers: (() => void)[] = [];
const runSoon = setTimeout;
let waitingSince = 0;

Object.assign(globalThis, {
  // The prompt reads an answer only once no timer is left, so timers wait for it.
  setTimeout: (job: () => void) =>
    runSoon(() => (waiting.length > 0 ? heldTimers.push(job) : job())),

  hostAnswers(reply: string, ms: number) {
    hostTime.waitedMs += Date.now() - waitingSince;
    hostTime.servedMs += ms;
    const settle = waiting.shift()!;
    heldTimers.splice(0).forEach(job => job());
    settle(JSON.parse(reply));
    waitingSince = Date.now();
  },
});

export function askHost<Value>(
  service: string,
  ...values: unknown[]
): Promise<Value> {
  return new Promise((resolve, reject) => {
    waitingSince = Date.now();
    print(`call ${JSON.stringify({ service, values })}`);
    waiting.push(({ value, error }) =>
      error ? reject(new Error(error)) : resolve(value as Value),
    );
  });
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
