import type { Cells } from '../../cells';
import {
  coinOrPair,
  INR,
  isKnown,
  isMoney,
  tickerOf,
  type Pair,
} from '../../coins';
import { isPlain, isUnitOf } from '../../numbers';
import type { GenericField } from './columns';

type Row = Cells<GenericField>;

/** Drops the quote that keeps a spreadsheet from running the text. */
export const unescaped = (text: string): string =>
  text[0] === "'" ? text.replace(/^'(?=[=+\-@\t\r])/, '') : text;

/** The app's own export names each coin by its id, so its ticker stands as written. */
export const isExported = (cells: Row): boolean =>
  cells.has('identity') && cells.text('coinId') !== '';

/** The pair column, which beside a coin column may hold the quote alone. */
function pairBeside(
  cells: Row,
  coin: string,
): { base: string; quote?: string } {
  const text = cells.text('pair').toUpperCase();
  const alone = cells.once(tickerOf, text);
  if (alone === coin || alone === 'SPOT') {
    return { base: coin };
  }
  if (isKnown(alone)) {
    return /^symbol$/i.test(cells.heading('pair'))
      ? { base: alone }
      : { base: coin, quote: alone };
  }
  const rest = text.startsWith(coin)
    ? text.slice(coin.length).replace(/^[\s/_-]+/, '')
    : '';
  if (isKnown(rest)) {
    return { base: coin, quote: rest };
  }
  return cells.once(coinOrPair, text)?.quote || rest
    ? cells.pair()
    : { base: coin };
}

const isCurrency = (heading: string) => /^currency$/i.test(heading);

/** `Currency` is taken for the coin, but beside a pair it is the price's. */
export const quoteFieldOf = (cells: Row): 'coin' | 'quote' =>
  cells.text('pair') && cells.once(isCurrency, cells.heading('coin'))
    ? 'coin'
    : 'quote';

function coinAndQuote(cells: Row): { base: string; quote?: string } {
  const written =
    quoteFieldOf(cells) === 'coin' ? '' : unescaped(cells.text('coin'));
  if (isExported(cells)) {
    return { base: written || cells.required('coin') };
  }
  if (written === '' && cells.has('pair')) {
    const coin = cells.once(coinOrPair, cells.required('pair'));
    return coin && !coin.quote ? coin : cells.pair();
  }
  const coin =
    cells.once(coinOrPair, written || cells.required('coin')) ??
    (cells.text('quote')
      ? { base: cells.ticker('coin') }
      : cells.reject('coin', 'unknownPair'));
  return cells.text('pair') && !coin.quote
    ? pairBeside(cells, coin.base)
    : coin;
}

/** The currency that the field's heading or its cell names. */
export const unitOf = (
  cells: Row,
  field: GenericField,
  tickers?: string[],
): string | undefined =>
  cells.headingUnit(field) ??
  (isPlain(cells.text(field))
    ? undefined
    : cells.measure(field, tickers)?.unit);

/** The coin, and the currency of its price, wherever the row states that. */
export function marketOf(cells: Row): Pair {
  const { base, quote: ofPair } = coinAndQuote(cells);
  const quoteField = quoteFieldOf(cells);
  const ofColumn = cells.text(quoteField) && cells.ticker(quoteField);
  // A Currency column may name the coin, as it does in a deposit's row.
  const named = ofColumn && ofColumn !== base ? ofColumn : undefined;
  const stated = ofPair ?? named;
  if (named && named !== stated) {
    cells.reject(quoteField, 'twoCurrencies');
  }
  const tickers = stated ? [stated] : undefined;
  const field = cells.text('price') ? 'price' : 'total';
  const unit = unitOf(cells, field, tickers);
  if (stated && unit && !isUnitOf(unit === 'USD' ? '$' : unit, stated)) {
    cells.reject(field, 'twoCurrencies');
  }
  const usual = cells.settings.currency;
  const written =
    unit === '$' ? (usual && isUnitOf(unit, usual) ? usual : 'USD') : unit;
  // `5k` is no price in a coin called K.
  if (
    !stated &&
    written &&
    !cells.headingUnit(field) &&
    (!isKnown(written) || written.length < 3)
  ) {
    cells.reject(field, 'notANumber');
  }
  const quote = stated ?? written ?? usual ?? unitOfTotal(cells) ?? INR;
  return isMoney(base) && !isMoney(quote) && ofPair
    ? cells.reject(cells.text('pair') ? 'pair' : 'coin', 'unknownPair')
    : { base, quote };
}

/** Beside `Total (USDT)`, a bare price is in USDT too: the total's check confirms it. */
function unitOfTotal(cells: Row) {
  const unit = cells.text('total') ? unitOf(cells, 'total') : undefined;
  return unit === '$' ? 'USD' : unit && isKnown(unit) ? unit : undefined;
}
