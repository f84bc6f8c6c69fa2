import type { TradeKind } from '../../../../models/trade';
import type { Cells, Field } from '../cells';
import { INR } from '../coins';
import { feesOf, isOutgoing, swapOf, transferOf } from '../fills';
import type { Layout, Preset } from '../layout';
import { priceFrom, rateFrom } from '../totals';
import type { CoinAmount } from '../types';
import { TYPE_WORDS } from '../typeWords';

type Own = 'sent' | 'sentCoin' | 'worth' | 'worthCoin';
type Row = Cells<Own>;

const TAGS: Record<'in' | 'out', ReadonlyMap<string, TradeKind>> = {
  in: new Map([
    ['gift', 'gift_received'],
    ['fork', 'airdrop'],
    ['income', 'payment'],
    ['loan_interest', 'reward'],
    ['lending_interest', 'reward'],
  ]),
  out: new Map([
    ['gift', 'gift_given'],
    ['donation', 'gift_given'],
    ['cost', 'fee'],
    ['other_fee', 'fee'],
  ]),
};

const DERIVATIVE_TAG =
  /^(?:realized_(?:gain|p&l)|(?:margin|futures|funding)_fee)$/;

function side(
  cells: Row,
  field: Own | Field,
  coinField: Own | Field,
): CoinAmount | undefined {
  const ticker = cells.text(coinField) && cells.ticker(coinField);
  const amount = cells.amount(field, ticker || INR, field !== 'quantity');
  return amount && amount !== '0'
    ? { ticker: cells.ticker(coinField), amount }
    : undefined;
}

function meaningOf(cells: Row, goes: 'in' | 'out') {
  const tag = cells.word('type');
  if (!tag) {
    return `transfer_${goes}` as const;
  }
  const kind = TAGS[goes].get(tag) ?? TYPE_WORDS.get(tag);
  const fits =
    kind &&
    kind !== 'buy' &&
    kind !== 'sell' &&
    isOutgoing(kind) === (goes === 'out');
  return cells.meaning('type', fits ? kind : undefined, goes);
}

const universal: Layout<Own> = {
  id: 'koinly',
  report: 'Universal file',
  columns: {
    date: ['Date'],
    sent: ['Sent Amount'],
    sentCoin: ['Sent Currency'],
    quantity: ['Received Amount'],
    coin: ['Received Currency'],
    fee: ['Fee Amount'],
    feeCoin: ['Fee Currency'],
    worth: ['Net Worth Amount'],
    worthCoin: ['Net Worth Currency'],
    type: ['Label', 'Tag'],
    exchange: ['Exchange'],
  },
  needs: ['date', 'sent', 'sentCoin', 'quantity', 'coin'],
  unread: ['Description', 'TxHash'],
  read(cells) {
    if (DERIVATIVE_TAG.test(cells.word('type'))) {
      return 'derivative';
    }
    const sent = side(cells, 'sent', 'sentCoin');
    const received = side(cells, 'quantity', 'coin');
    const fee = side(cells, 'fee', 'feeCoin');
    const alone = sent ?? received;
    if (!alone) {
      return fee
        ? transferOf(cells, 'fee', fee)
        : cells.reject('quantity', 'required');
    }
    const fill =
      sent && received
        ? swapOf(cells, sent, received)
        : transferOf(cells, meaningOf(cells, sent ? 'out' : 'in'), alone);
    if (typeof fill === 'string') {
      return fill;
    }
    fill.fees = feesOf(fee);
    const worth = side(cells, 'worth', 'worthCoin');
    if (
      worth &&
      fill.total &&
      fill.quote !== INR &&
      fill.quote !== worth.ticker
    ) {
      fill.rate = rateFrom(fill.quote, fill.total, worth.amount, worth.ticker);
    } else if (worth && fill.label && fill.base !== worth.ticker) {
      fill.quote = worth.ticker;
      fill.price = priceFrom(worth.amount, fill.quantity);
    }
    return fill;
  },
};

export const koinly: Preset = {
  id: 'koinly',
  name: 'Koinly format',
  isFormat: true,
  offset: 0,
  advice:
    'Many tools write a wallet’s history in Koinly’s universal format, with a sent and a received amount in each row. Choose that file, and name the wallet in the preview.',
  layouts: [universal],
};
