import type { TradeKind, TradeLabel, TradeType } from '../../models/trade';

export interface KindRules {
  kind: TradeKind;
  type: TradeType;
  label?: TradeLabel;
  /** What it does to the coin's lots and balances. */
  effect: 'buys' | 'receives' | 'sells' | 'writesOff' | 'departs' | 'arrives';
  /** Without an expected price it is saved, and becomes a thing to check. */
  price: 'required' | 'expected' | 'optional' | 'unused';
  /** Its value is taxed on receipt, at the user's slab. */
  isIncome?: boolean;
}

const RECEIPT = { type: 'transfer_in', effect: 'receives' } as const;
const INCOME = { ...RECEIPT, price: 'expected', isIncome: true } as const;
const WRITE_OFF = {
  type: 'transfer_out',
  effect: 'writesOff',
  price: 'unused',
} as const;

export const KINDS: { [Kind in TradeKind]: KindRules & { kind: Kind } } = {
  buy: { kind: 'buy', type: 'buy', effect: 'buys', price: 'required' },
  sell: { kind: 'sell', type: 'sell', effect: 'sells', price: 'required' },
  transfer_in: {
    kind: 'transfer_in',
    type: 'transfer_in',
    effect: 'arrives',
    price: 'optional',
  },
  transfer_out: {
    kind: 'transfer_out',
    type: 'transfer_out',
    effect: 'departs',
    price: 'optional',
  },
  reward: { kind: 'reward', label: 'reward', ...INCOME },
  airdrop: { kind: 'airdrop', label: 'airdrop', ...INCOME },
  payment: { kind: 'payment', label: 'payment', ...INCOME },
  taxed_gift: { kind: 'taxed_gift', label: 'taxed_gift', ...INCOME },
  gift_received: {
    kind: 'gift_received',
    label: 'gift',
    price: 'expected',
    ...RECEIPT,
  },
  mined: { kind: 'mined', label: 'mined', price: 'unused', ...RECEIPT },
  gift_given: { kind: 'gift_given', label: 'gift', ...WRITE_OFF },
  lost: { kind: 'lost', label: 'lost', ...WRITE_OFF },
  fee: { kind: 'fee', label: 'fee', ...WRITE_OFF },
};

export const ALL_KINDS: readonly KindRules[] = Object.values(KINDS);

export const TRADE_TYPES: readonly TradeType[] = ALL_KINDS.filter(
  ({ label }) => !label,
).map(({ type }) => type);

/** Undefined for a label that does not go with the type. */
export const findKind = (type: string, label?: string): KindRules | undefined =>
  ALL_KINDS.find(kind => kind.type === type && kind.label === label);

export const kindOf = (trade: {
  type: TradeType;
  label?: TradeLabel;
}): KindRules =>
  trade.label ? findKind(trade.type, trade.label)! : KINDS[trade.type];

export const isTransfer = (type: string): boolean =>
  type === 'transfer_in' || type === 'transfer_out';
