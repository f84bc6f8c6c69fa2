import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  BINANCE,
  CHANGES,
  csv,
  editTrade,
  exportOf,
  idsOf,
  importInto,
  leftOutOf,
  read,
  restoreInto,
  SHORT,
  startPhone,
} from '../../../jest/imports';
import { trade } from '../../../jest/ledger';
import { restorePlan } from '../../stores/restorePlan';
import { compareText } from '../collections';
import { paged } from '../pages';
import * as shared from './shared';
import * as strangers from './strangers';

const day = fc.constantFrom('2025-05-01', '2025-05-02', '2025-06-03');
const some = row => fc.array(row, { minLength: 1, maxLength: 4 });
const coin = fc.constantFrom('ETH', 'SOL', 'QWZX', 'ADA/ETH', 'XRP/USDT');
const quantity = fc.constantFrom('2', '3', 'x');

const file = fc.oneof(
  some(fc.tuple(day, fc.constant('buy'), coin, quantity)).map(rows =>
    csv(SHORT, ...rows.map(row => `${row},5`)),
  ),
  some(fc.tuple(day, fc.nat(2))).map(rows =>
    csv(
      `${SHORT},trade id`,
      ...rows.map(([at, id]) => `${at},buy,SOL,2,5,T${id}`),
    ),
  ),
  some(day).map(days =>
    csv(
      BINANCE,
      ...days.map(at => `${at} 10:00:59,SOLUSDT,BUY,100,2SOL,200USDT,0BNB`),
    ),
  ),
  fc
    .tuple(day, fc.constantFrom(1, 2))
    .map(([at, fills]) =>
      csv(
        CHANGES,
        `1,${at} 10:01:00,Spot,Buy,SOL,${2 * fills},`,
        `1,${at} 10:01:00,Spot,Buy,USDT,${-200 * fills},`,
      ),
    ),
);

const pick = (list, place) => list[place % list.length];
const withTrade = use =>
  fc.nat().map(place => async app => {
    const chosen = pick(await tradesOf(app), place);
    return chosen && use(app, chosen);
  });
const version1 = {
  name: 'v1.json',
  bytes: readFileSync('fixtures/v1/backup.json'),
};

const action = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.tuple(file, fc.constantFrom(330, 0)).map(
      ([picked, generic]) =>
        app =>
          importInto(app, picked, {
            anyMonthRates: { USDT: '88' },
            offsets: { generic },
          }),
    ),
  },
  {
    weight: 2,
    arbitrary: day.map(
      at => app =>
        app.ledger.change({ put: { trades: [trade(`${at} buy 2 ETH 5`)] } }),
    ),
  },
  withTrade((app, { id }) => app.trades.remove(id)),
  withTrade((app, { id }) =>
    editTrade(app, each => each.id === id, { note: 'Edited' }),
  ),
  withTrade((app, { id }) =>
    editTrade(app, each => each.id === id, {
      executedAt: '2025-08-01T00:00:00.000Z',
    }),
  ),
  withTrade(
    (app, { importBatchId }) =>
      importBatchId && app.imports.undo(importBatchId),
  ),
  fc.constant(app => app.trades.link('custom:qwzx', 'listed')),
  fc.constant(app => restoreInto(app, version1)),
  fc.constantFrom('finish', 'dismiss').map(way => async app => {
    const [group] = await leftOutOf(app);
    return group && app.imports[way](idsOf(group), { rate: '200000' });
  }),
  {
    weight: 3,
    arbitrary: fc.constant(async (app, other) =>
      restoreInto(app, await backupOf(other)),
    ),
  },
  fc.constant(
    async (app, other) =>
      (await tradesOf(other)).length > 0 &&
      importInto(app, await exportOf(other)),
  ),
);

const rowsOf = list => paged(list).pages.flatMap(page => page());
const sorted = lists =>
  Object.entries(lists ?? {}).map(([name, list]) => [
    name,
    rowsOf(list).sort((a, b) => compareText(a.id ?? a, b.id ?? b)),
  ]);

async function planOf(app, backup) {
  const { change, ...counts } = await read(app, turn =>
    restorePlan(turn, app.activity, backup, 'merge'),
  );
  return { ...counts, put: sorted(change.put), remove: sorted(change.remove) };
}

async function planComparingAll(app, backup) {
  const all = name => read(app, ({ database }) => database.all(name));
  const mine = {
    trades: await all('trades'),
    sourceRows: await all('sourceRows'),
  };
  const none = { trades: paged([]), sourceRows: paged([]) };
  const whole = side => ({
    trades: rowsOf(side.trades),
    sourceRows: rowsOf(side.sourceRows),
    strangers: none,
  });
  const spies = [
    jest
      .spyOn(shared, 'withoutShared')
      .mockImplementation(function* (_, theirs) {
        return [mine, theirs];
      }),
    jest
      .spyOn(strangers, 'siftStrangers')
      .mockImplementation(function* (...sides) {
        return sides.map(whole);
      }),
  ];
  const plan = await planOf(app, backup);
  for (const spy of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockRestore();
  }
  return plan;
}

test('setting events aside never changes what a merge does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1), action), { minLength: 2, maxLength: 10 }),
      async steps => {
        const phones = [await startPhone(), await startPhone()];
        for (const [place, act] of steps) {
          await act(phones[place], phones[1 - place]);
        }
        for (const [place, app] of phones.entries()) {
          app.files.toPick.push(await backupOf(phones[1 - place]));
          const backup = (await app.backup.pick()).value;
          expect(await planOf(app, backup)).toEqual(
            await planComparingAll(app, backup),
          );
        }
      },
    ),
    { seed: 1207, numRuns: 40 },
  ));
