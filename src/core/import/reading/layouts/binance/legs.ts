import { toEpochMs } from '../../../../calendar';
import { entryOf } from '../../../../collections';
import { decimal } from '../../../../money';
import { eachOf, stage, type Work } from '../../../../work';
import type { Cells } from '../../cells';
import type { PackedRow } from '../../layout';
import { readMeasure } from '../../numbers';
import { isDerivativesAccount, operationOf, type LegField } from './operations';

// The Transaction History has a line for each coin's change. This joins the
// lines of one trade into one row; lines that do not pair up stay as they are.

type Row = Cells<LegField>;

interface Leg {
  row: PackedRow;
  second: number;
  ticker: string;
  amount: string;
  part: 'given' | 'received' | 'fee' | 'unreadable';
}

interface Group {
  legs: Leg[];
  second: number;
  given: number;
  received: number;
}

const isOneSided = ({ given, received }: Group) =>
  (given === 0) !== (received === 0);
const isUneven = ({ given, received }: Group) => given !== received;

function bySecond(legs: Leg[]): Group[] {
  const groups = new Map<number, Group>();
  legs.forEach(leg => {
    const group = entryOf(groups, leg.second, second => ({
      legs: [],
      second,
      given: 0,
      received: 0,
    }));
    group.legs.push(leg);
    group.given += Number(leg.part === 'given');
    group.received += Number(leg.part === 'received');
  });
  return Array.from(groups.values()).sort((a, b) => a.second - b.second);
}

/** A trade's legs share a second, or spill into the next. */
function spillsFrom(before: Group, group: Group, after?: Group) {
  const isCompletedLater =
    after?.second === group.second + 1 && isUneven(after);
  return (
    before.second + 1 === group.second &&
    (group.given + group.received === 0 ||
      before.given * before.received === 0 ||
      (isUneven(before) && isUneven(group)) ||
      (isOneSided(group) && !isCompletedLater))
  );
}

function tradesAmong(legs: Leg[]): Leg[][] {
  const trades: Group[] = [];
  bySecond(legs).forEach((group, index, groups) => {
    const before = trades[trades.length - 1];
    if (before && spillsFrom(before, group, groups[index + 1])) {
      group.legs.forEach(leg => before.legs.push(leg));
      before.second = group.second;
      before.given += group.given;
      before.received += group.received;
    } else {
      trades.push(group);
    }
  });
  return trades.map(trade => trade.legs);
}

/** Each coin's sum, in an order that the order of the lines does not change. */
function sums(legs: Leg[], wanted: Leg['part']) {
  const totals = new Map<string, string>();
  legs.forEach(({ part, ticker, amount }) => {
    if (part === wanted) {
      const sum = totals.get(ticker);
      totals.set(ticker, sum ? decimal(sum).plus(amount).toFixed() : amount);
    }
  });
  return Array.from(totals).sort();
}

const listed = (amounts: [string, string][]) =>
  amounts.map(([ticker, amount]) => `${amount} ${ticker}`).join(' + ');

/** Makes the first leg's row the whole trade, and gives the rows that it took in. */
function join(legs: Leg[], cells: Row, isSweep: boolean): PackedRow[] {
  const given = sums(legs, 'given');
  const [received, ...alsoReceived] = sums(legs, 'received');
  const isWhole =
    received &&
    alsoReceived.length === 0 &&
    (isSweep ? given.length > 0 : given.length === 1) &&
    given.every(([ticker]) => ticker !== received[0]) &&
    legs.every(({ part }) => part !== 'unreadable');
  if (!isWhole) {
    return [];
  }
  const date = cells.unpack(legs[0]!.row.cells).text('date');
  const [first, ...others] = legs
    .map(leg => leg.row)
    .sort((a, b) => a.line - b.line);
  first!.cells = cells
    .unpack(legs.find(leg => leg.part === 'received')!.row.cells)
    .packedWith({
      date,
      coin: received[0],
      quantity: received[1],
      given: listed(given),
      fee: listed(sums(legs, 'fee')),
    });
  first!.moreLines = others.map(row => row.line);
  return others;
}

function legOf(row: PackedRow, cells: Row, isFee: boolean): Leg | undefined {
  const time = cells.timeReading();
  const change = readMeasure(cells.text('quantity'), []);
  if (typeof time === 'string' || (!change.error && change.amount === '0')) {
    return undefined;
  }
  const ticker = cells.text('coin').toUpperCase();
  const second = Math.floor(toEpochMs(time.at) / 1000);
  if (change.error || row.fault || !ticker || (isFee && !change.isNegative)) {
    return { row, second, ticker, amount: '0', part: 'unreadable' };
  }
  const part = isFee ? 'fee' : change.isNegative ? 'given' : 'received';
  return { row, second, ticker, amount: change.amount, part };
}

export function* joinLegs(rows: PackedRow[], cells: Row): Work<PackedRow[]> {
  const families = new Map<string, { legs: Leg[]; isSweep: boolean }>();
  const sort = (row: PackedRow) => {
    if (row.isRemark) {
      return;
    }
    const name = cells.unpack(row.cells).text('type');
    const operation = cells.once(operationOf, name);
    const remark = cells.text('remark');
    // A remark may name a person or an address. Only an order's number is needed.
    if (remark) {
      row.cells = cells.packedWith({
        remark: operation === 'p2p' ? /\d{8,}/.exec(remark)?.[0] ?? '' : '',
      });
    }
    const family =
      operation === 'trade' || operation === 'fee'
        ? 'trade'
        : operation === 'swap'
        ? name.toLowerCase()
        : operation === 'dust' && `dust ${remark}`;
    const leg =
      family &&
      !cells.once(isDerivativesAccount, cells.text('account')) &&
      legOf(row, cells, operation === 'fee');
    if (leg) {
      entryOf(families, family, () => ({
        legs: [],
        isSweep: operation === 'dust',
      })).legs.push(leg);
    }
  };
  yield* stage(eachOf(rows, sort), 0, 0.5);

  const trades = Array.from(families.values()).flatMap(({ legs, isSweep }) =>
    tradesAmong(legs).map(trade => ({ trade, isSweep })),
  );
  const takenIn = new Set<PackedRow>();
  yield* stage(
    eachOf(trades, ({ trade, isSweep }) =>
      join(trade, cells, isSweep).forEach(row => takenIn.add(row)),
    ),
    0.5,
    1,
  );
  return rows.filter(row => !takenIn.has(row));
}
