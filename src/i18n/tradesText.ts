import { formatInr } from '../core/format';
import { decimal, isAboveZero, sumOf, type Decimal } from '../core/money';
import {
  eventValue,
  kindOf,
  leadingTrades,
  OFF_EXCHANGE,
  sentQuantity,
  tradeValue,
  type EntryError,
  type TokenChangeErrors,
} from '../core/trades';
import type { Entry, EventParts } from '../models/entry';
import type { Trade } from '../models/trade';
import { i18n } from '.';
import { common } from './common';
import { trades } from './trades';

/** How the user's own amounts are written, which the eye may hide. */
export interface AmountWords {
  quantityOf(quantity: Decimal, symbol: string): string;
  rupeesOf(amount: Decimal): string;
}

export type ShownEvent = EventParts<Trade & { gainInr?: string }>;

const fromTo = (from: string, to: string) =>
  i18n.t('trades.row.fromTo', { from, to });

export function eventTitle(
  event: EventParts,
  { quantityOf }: AmountWords,
): string {
  const { shape, first, second } = event;
  const given = leadingTrades(event).length;
  const coinsOf = (trade: Trade) =>
    quantityOf(decimal(trade.quantity), trade.symbol);
  switch (shape) {
    case 'swap':
      return fromTo(
        given > 1 ? i18n.t('trades.row.manyCoins', { given }) : coinsOf(first),
        coinsOf(second!),
      );
    case 'move':
      return i18n.t('trades.row.move', {
        coins: quantityOf(sentQuantity(event), first.symbol),
      });
    case 'single':
      return i18n.t(`trades.row.${kindOf(first).kind}`, {
        coins: coinsOf(first),
      });
  }
}

/** Where it happened. Only a transfer that is known to be alone names "Off exchange". */
export function eventPlace(
  { shape, first, second }: EventParts,
  isAlone: boolean,
): string {
  const { exchange } = first;
  if (shape === 'move') {
    return fromTo(exchange, second!.exchange);
  }
  const { effect } = kindOf(first);
  if (isAlone && effect === 'arrives') {
    return fromTo(OFF_EXCHANGE, exchange);
  }
  return isAlone && effect === 'departs'
    ? fromTo(exchange, OFF_EXCHANGE)
    : exchange;
}

/** What a row shows at its end. */
export interface EventFigure {
  value?: Decimal;
  caption?: string;
  tone?: 'gain' | 'loss';
}

function gainFigure(gain: Decimal, { rupeesOf }: AmountWords): EventFigure {
  if (gain.isZero()) {
    return { caption: i18n.t('trades.row.even') };
  }
  const tone = gain.isNegative() ? 'loss' : 'gain';
  const amount = rupeesOf(gain.abs());
  return { caption: i18n.t(`trades.row.${tone}`, { amount }), tone };
}

function moveFigure(
  { first, second, fee }: EventParts,
  { quantityOf }: AmountWords,
) {
  const missing = decimal(first.quantity).minus(
    decimal(second?.quantity ?? first.quantity),
  );
  if (isAboveZero(missing)) {
    const coins = quantityOf(missing, first.symbol);
    return { caption: i18n.t('trades.row.short', { coins }) };
  }
  const coins = fee && quantityOf(decimal(fee.quantity), fee.symbol);
  return { caption: coins && i18n.t('trades.row.feeOf', { coins }) };
}

function receiptFigure(trade: Trade): EventFigure {
  const { price, isIncome } = kindOf(trade);
  if (price === 'unused') {
    return { caption: i18n.t('trades.row.noIncome') };
  }
  return trade.priceInr === '0'
    ? { caption: i18n.t('trades.row.noPrice'), tone: 'loss' }
    : {
        value: tradeValue(trade),
        caption: i18n.t(
          isIncome ? 'trades.row.income' : 'trades.row.giversCost',
        ),
      };
}

function priceFigure({ priceInr }: Trade): EventFigure {
  const amount = decimal(priceInr);
  const precision = amount.gte(1000) ? 'trim' : 'price';
  const price = formatInr(amount, { precision });
  return { caption: i18n.t('trades.row.price', { price }) };
}

export function eventFigure(
  event: ShownEvent,
  words: AmountWords,
): EventFigure {
  const { first } = event;
  switch (kindOf(first).effect) {
    case 'buys':
    case 'sells':
      return {
        value: eventValue(event),
        ...(first.gainInr
          ? gainFigure(
              sumOf(leadingTrades(event), sale => decimal(sale.gainInr ?? '0')),
              words,
            )
          : priceFigure(first)),
      };
    case 'receives':
      return receiptFigure(first);
    case 'writesOff':
      return { caption: i18n.t('trades.row.noTax') };
    case 'departs':
    case 'arrives':
      return moveFigure(event, words);
  }
}

const isIn = <Words extends object>(
  words: Words,
  key: string,
): key is keyof Words & string => key in words;

export function entryErrorText(name: keyof Entry, error: EntryError): string {
  if (isIn(trades.form.error, error)) {
    return i18n.t(`trades.form.error.${error}`);
  }
  const field = isIn(trades.form.field, name)
    ? i18n.t(`trades.form.field.${name}`)
    : i18n.t(`common.field.${isIn(common.field, name) ? name : 'coinId'}`);
  return i18n.t(`common.fieldError.${error}`, { field });
}

export const tokenErrorText = (
  name: keyof TokenChangeErrors,
  error: TokenChangeErrors[typeof name],
): string | undefined =>
  error &&
  (isIn(trades.token.error, error)
    ? i18n.t(`trades.token.error.${error}`)
    : i18n.t(`common.fieldError.${error}`, {
        field: i18n.t(`trades.token.field.${name}`),
      }));
