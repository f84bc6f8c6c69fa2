import { startHeadless, wholeLedger } from '../scripts/headless';
import { nodeSql } from '../scripts/nodeSql';

export { wholeLedger };

/** Every stored trade, in FIFO order. */
export const tradesOf = async app => (await wholeLedger(app)).trades;

/** A started app on real SQLite. Pass `folder` to start a second on the same files. */
export const startApp = ({ folder, ...options } = {}) =>
  startHeadless({ openSql: nodeSql(folder), ...options });

export function clockAt(instant) {
  let made = 0;
  const clock = {
    instant,
    now: () => clock.instant,
    newId: () => `id-${String(++made).padStart(8, '0')}`,
  };
  return clock;
}
