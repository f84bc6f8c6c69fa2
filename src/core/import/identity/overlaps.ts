import type { Said } from '../../../models/imports';
import { entryOf } from '../../collections';
import { decimal, sumOf } from '../../money';
import { placeIn } from '../../sort';
import { isTransfer } from '../../trades';
import { eachOf, type Work } from '../../work';
import { isMoney } from '../reading';
import { tickerAt } from '../tickers';
import { sameAmount } from './said';

// Matches the rows of two reports that list the same trades at different grains.

export const REACH_SECONDS = 5;

/** What was given for what. Reports differ in which side they call the coin. */
export function flowOf({
  type,
  label,
  base,
  quote,
  minute,
}: Pick<Said, 'type' | 'label' | 'base' | 'quote' | 'minute'>): string {
  const coin = tickerAt(base, minute);
  const other = tickerAt(quote, minute);
  return isTransfer(type)
    ? `${label ?? type} ${coin}`
    : type === 'buy'
    ? `${other}>${coin}`
    : `${coin}>${other}`;
}

type Sized = Said & { gross?: string };

/** Two ways to size a row. A report may give only one of them exactly. */
function sizesOf(row: Sized): [string, string] {
  const { type, quantity, total } = row;
  if (isTransfer(type)) {
    return [quantity, (type === 'transfer_out' && total) || quantity];
  }
  if (isMoney(row.quote)) {
    return [quantity, row.gross ?? quantity];
  }
  const quoted = total ?? decimal(quantity).times(row.price).toFixed();
  return type === 'buy' ? [quantity, quoted] : [quoted, quantity];
}

interface Item<Row> {
  row: Row;
  /** In seconds. A time without any spans its minute. */
  from: number;
  to: number;
  sizes: [string, string];
  isMatched: boolean;
}

function itemsByFlow<Row extends Sized>(rows: readonly Row[]) {
  const flows = new Map<string, Item<Row>[]>();
  for (const row of rows) {
    const from = row.minute * 60 + (row.second ?? 0);
    entryOf(flows, flowOf(row), (): Item<Row>[] => []).push({
      row,
      from,
      to: row.second === undefined ? from + 59 : from,
      sizes: sizesOf(row),
      isMatched: false,
    });
  }
  flows.forEach(items => items.sort((a, b) => a.from - b.from));
  return flows;
}

type Items = readonly Item<unknown>[];

const sizeOf = (items: Items, way: number) =>
  items.length === 1
    ? items[0]!.sizes[way]!
    : sumOf(items, ({ sizes }) => decimal(sizes[way]!)).toFixed();

const addUp = (a: Items, b: Items) =>
  a.length > 0 &&
  b.length > 0 &&
  [0, 1].some(way => sameAmount(sizeOf(a, way), sizeOf(b, way)));

/** The first run of rows near the whole that adds up to it. */
function partsOf<Part>(whole: Item<unknown>, others: readonly Item<Part>[]) {
  const near = others
    .slice(
      placeIn(others, ({ from }) => from < whole.from - REACH_SECONDS - 59),
      placeIn(others, ({ from }) => from <= whole.to + REACH_SECONDS),
    )
    .filter(item => !item.isMatched && item.to >= whole.from - REACH_SECONDS);
  // Floats only find the run. It is then checked exactly.
  const SLACK = 1e-8;
  for (const way of [0, 1]) {
    const size = Number(whole.sizes[way]);
    for (let start = 0, end = 0, sum = 0; end < near.length; ) {
      sum += Number(near[end++]!.sizes[way]);
      while (sum > size * (1 + SLACK) && start < end) {
        sum -= Number(near[start++]!.sizes[way]);
      }
      if (sum >= size * (1 - SLACK) && addUp([whole], near.slice(start, end))) {
        return near.slice(start, end);
      }
    }
  }
  return [];
}

export interface Overlap<Mine, Theirs> {
  mine: Mine[];
  theirs: Theirs[];
}

/** The groups whose quantities add up, within one order or else within 5 seconds. */
export function* findOverlaps<Mine extends Sized, Theirs extends Sized>(
  myRows: readonly Mine[],
  theirRows: readonly Theirs[],
): Work<Overlap<Mine, Theirs>[]> {
  const found: Overlap<Mine, Theirs>[] = [];
  function match(mine: Item<Mine>[], theirs: Item<Theirs>[]) {
    if (addUp(mine, theirs)) {
      [...mine, ...theirs].forEach(item => (item.isMatched = true));
      found.push({
        mine: mine.map(({ row }) => row),
        theirs: theirs.map(({ row }) => row),
      });
    }
  }
  const open = <Row>(items: Item<Row>[]) =>
    items.filter(item => !item.isMatched);
  const byOrder = <Row extends Sized>(items: Item<Row>[]) => {
    const orders = new Map<string | undefined, Item<Row>[]>();
    items.forEach(item =>
      entryOf(orders, item.row.orderId, (): Item<Row>[] => []).push(item),
    );
    orders.delete(undefined);
    return orders;
  };

  const theirFlows = itemsByFlow(theirRows);
  for (const [flow, mine] of itemsByFlow(myRows)) {
    const theirs = theirFlows.get(flow) ?? [];
    const orders = byOrder(theirs);
    yield* eachOf(Array.from(byOrder(mine)), ([orderId, items]) =>
      match(items, orders.get(orderId) ?? []),
    );
    yield* eachOf(open(mine), item => match([item], partsOf(item, theirs)));
    yield* eachOf(open(theirs), item => match(partsOf(item, mine), [item]));

    // What is left may be cut differently on each side.
    const theirsLeft = open(theirs);
    const mineLeft = open(mine);
    for (let start = 0, end = 1; start < mineLeft.length; end++) {
      const last = mineLeft[end - 1]!.to + REACH_SECONDS;
      if (end === mineLeft.length || mineLeft[end]!.from > last) {
        const first = mineLeft[start]!.from - REACH_SECONDS;
        const near = theirsLeft.slice(
          placeIn(theirsLeft, ({ from }) => from < first),
          placeIn(theirsLeft, ({ from }) => from <= last),
        );
        match(mineLeft.slice(start, end), open(near));
        start = end;
      }
    }
  }
  return found;
}
