import type { TradeKind } from '../../../../../models/trade';
import { INDIA_OFFSET_MINUTES } from '../../../../calendar';
import { decimal } from '../../../../money';
import { findKind, isTransfer, KINDS } from '../../../../trades/kinds';
import type { Cells } from '../../cells';
import { INR, isMoney, type Pair } from '../../coins';
import { feesOf, fillOf, isOutgoing, lessRemaining, setTds } from '../../fills';
import { columnKey } from '../../headings';
import type { Layout, Preset } from '../../layout';
import { isUnitOf } from '../../numbers';
import { checkTotal, rateFrom } from '../../totals';
import type { Fill, TypeMeaning } from '../../types';
import { TYPE_WORDS } from '../../typeWords';
import {
  EITHER_WAY,
  FILLED,
  GENERIC_COLUMNS,
  type GenericField,
} from './columns';
import { isExported, marketOf, unescaped, unitOf } from './market';
import { noteVersion1 } from './version1';

type Row = Cells<GenericField>;

const FILLED_KEYS = FILLED.map(columnKey);
const IN_RUPEES = { usual: INR };

const isFilledHeading = (heading: string) =>
  FILLED_KEYS.includes(columnKey(heading));
const isEitherWay = (heading: string) =>
  EITHER_WAY.includes(columnKey(heading));

const knowsFilled = (cells: Row) =>
  cells.has('remaining') ||
  cells.once(isFilledHeading, cells.heading('quantity'));

/** A label makes a deposit or withdrawal coins that came or went for good. */
function meaningOf(cells: Row): TypeMeaning {
  const meaning = cells.meaning('type', TYPE_WORDS.get(cells.word('type')));
  const label = cells.word('label');
  if (!label || !isTransfer(meaning)) {
    return meaning;
  }
  const byWord = TYPE_WORDS.get(label);
  const kind =
    findKind(meaning, label)?.kind ??
    (byWord && KINDS[byWord].type === meaning ? byWord : undefined);
  return cells.meaning('label', kind, meaning === 'transfer_in' ? 'in' : 'out');
}

/** Of `Amount` and `Volume`, the quantity is the one that the price takes nearer to the total. */
function quantityFieldOf(cells: Row, { base, quote }: Pair): GenericField {
  const rival = cells.has('size') ? 'size' : 'total';
  if (
    !cells.text(rival) ||
    !cells.once(isEitherWay, cells.heading('quantity')) ||
    !cells.once(isEitherWay, cells.heading(rival))
  ) {
    return 'quantity';
  }
  const size = (field: GenericField) =>
    Number(cells.measure(field, [base, quote])?.amount);
  const gap = (quantity: GenericField, total: GenericField) =>
    Math.abs((size(quantity) * size('price')) / size(total) - 1);
  const rivalTotal = rival === 'total' ? 'quantity' : 'total';
  if (!(size('price') > 0)) {
    cells.reject('price', 'required');
  }
  return gap(rival, rivalTotal) < gap('quantity', 'total') ? rival : 'quantity';
}

/** A total in rupees beside a price in a coin gives that coin's rate, and no check. */
function applyTotal(cells: Row, fill: Fill, field: 'total' | 'quantity') {
  const unit = cells.text(field)
    ? unitOf(cells, field, [fill.quote])
    : undefined;
  if (unit && !isUnitOf(unit === 'USD' ? '$' : unit, fill.quote)) {
    if (unit !== INR || fill.price === undefined) {
      cells.reject(field, 'twoCurrencies');
    }
    const value = decimal(fill.quantity).times(fill.price).toFixed();
    fill.rate = rateFrom(fill.quote, value, cells.amount(field, INR, true));
    return;
  }
  const total = cells.amount(field, fill.quote, true);
  if (total !== undefined && (total !== '0' || !isTransfer(fill.type))) {
    checkTotal(cells, fill, total, field);
  }
}

function filledQuantity(
  cells: Row,
  field: GenericField,
  base: string,
  kind: TradeKind,
) {
  const quantity = cells.quantity(field, base, isOutgoing(kind));
  return cells.has('remaining') &&
    !cells.once(isFilledHeading, cells.heading('quantity'))
    ? lessRemaining(cells, quantity, base)
    : quantity;
}

const layout: Layout<GenericField> = {
  id: 'generic',
  report: 'Own sheet',
  columns: GENERIC_COLUMNS,
  needs: ['date', 'type', ['coin', 'pair'], 'quantity', ['price', 'total']],
  // Futures would be taxed as spot trades.
  excludes: ['Leverage'],
  withUnits: ['price', 'total', 'fee', 'tds', 'askedPrice'],
  read(cells) {
    const unfinished =
      cells.text('status') &&
      cells.unfinished(knowsFilled(cells) ? 'quantity' : undefined);
    if (unfinished) {
      return unfinished;
    }
    const kind = meaningOf(cells);
    if (kind === 'skip') {
      return 'skippedType';
    }
    const pair = marketOf(cells);
    if (isMoney(pair.base) && !isExported(cells)) {
      return 'money';
    }
    const isTrade = kind === 'buy' || kind === 'sell';
    const quantityField = isTrade ? quantityFieldOf(cells, pair) : 'quantity';
    const quantity = filledQuantity(cells, quantityField, pair.base, kind);
    if (quantity === '0') {
      return 'nothingFilled';
    }

    const fill = fillOf(cells, kind, pair, quantity);
    fill.exchange = cells.once(unescaped, fill.exchange);
    fill.price = cells.amount('price', pair.quote);
    fill.fees = feesOf(cells.charge('fee', 'feeCoin', pair));
    setTds(
      fill,
      cells.charge('tds', 'tdsCoin', pair, IN_RUPEES),
      cells.amount('tdsInr', INR),
    );
    if (cells.has('total')) {
      applyTotal(cells, fill, quantityField === 'total' ? 'quantity' : 'total');
    }
    if (isTrade && fill.price === undefined) {
      cells.reject(cells.has('price') ? 'price' : 'total', 'required');
    }
    // A sheet kept in USDT prices its USDT deposits at 1, which says nothing.
    if (!isTrade && fill.base === fill.quote) {
      Object.assign(fill, { quote: INR, price: undefined, total: undefined });
    }
    if (cells.text('note')) {
      fill.note = unescaped(cells.text('note'));
    }
    if (isExported(cells)) {
      fill.exported = {
        coinId: unescaped(cells.text('coinId')),
        identity: unescaped(cells.text('identity')),
      };
    } else {
      noteVersion1(cells, fill);
    }
    return fill;
  },
};

export const generic: Preset = {
  id: layout.id,
  name: 'Generic',
  isFormat: true,
  offset: INDIA_OFFSET_MINUTES,
  advice:
    'For ZebPay, Mudrex, Giottus, Bitbns, Unocoin, any other exchange, or your own sheet. It needs a date, type, coin, quantity, and a price or total. If the columns have other names, you can match them next.',
  layouts: [layout],
};
