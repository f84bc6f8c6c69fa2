import type { FixOf } from '../../models/fixes';
import { isUnlisted } from '../coins';
import { changeToken, linkCoin } from '../trades';
import type { Work } from '../work';
import { readPositive } from './acquisitions';
import { putting, type Fixing, type Made } from './fixing';

/** The other coin's trades up to the problem become this coin's. */
export function* became(
  { coinId, ratio }: FixOf<'became'>,
  { gap, books, stamp }: Fixing,
): Work<Made> {
  const { trade } = gap.first;
  const old = books.get(coinId);
  const times = readPositive(ratio);
  const isSame = coinId === trade.coinId;
  if (!old || isSame || times.error) {
    const absent = coinId ? 'notInLedger' : 'required';
    const wrongCoin = !old ? absent : isSame ? 'sameCoin' : undefined;
    return { errors: { coinId: wrongCoin, ratio: times.error } };
  }
  const rewritten = yield* changeToken(
    old.trades,
    {
      coinId: trade.coinId,
      symbol: trade.symbol,
      ratio: times.amount,
      at: trade.executedAt,
    },
    stamp,
  );
  return rewritten
    ? putting(rewritten)
    : { errors: { ratio: 'tooManyDigits' } };
}

/** Joins two coins under the one that has prices. */
export function* sameCoin(
  { coinId }: FixOf<'sameCoin'>,
  { gap, books, tables, stamp }: Fixing,
): Work<Made> {
  const other = books.get(coinId);
  if (!other) {
    return { errors: { coinId: 'required' } };
  }
  const [from, to] = isUnlisted(gap.book.coinId)
    ? [gap.book, other]
    : [other, gap.book];
  return {
    change: yield* linkCoin(from.trades, to.coinId, tables.tickerLinks, stamp),
  };
}
