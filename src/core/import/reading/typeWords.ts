import type { TradeKind } from '../../../models/trade';

const WORDS: Record<TradeKind, string> = {
  buy: 'buy bought purchase',
  sell: 'sell sold sale',
  transfer_in: 'transfer_in deposit',
  transfer_out: 'transfer_out withdraw withdrawal',
  reward: `reward rewards staking staking_reward staking_rewards interest
    referral cashback`,
  airdrop: 'airdrop',
  payment: 'payment salary',
  taxed_gift: 'taxed_gift',
  gift_received: 'gift_received',
  mined: 'mined mining',
  gift_given: 'gift_sent gift_given',
  lost: 'lost stolen hacked',
  fee: 'fee',
};

/** By a type word as `wordOf` spells it. */
export const TYPE_WORDS: ReadonlyMap<string, TradeKind> = new Map(
  Object.entries(WORDS).flatMap(([kind, words]) =>
    words.split(/\s+/).map(word => [word, kind as TradeKind] as const),
  ),
);

/** Lower case, with underscores between words. */
export const wordOf = (text: string): string =>
  text.toLowerCase().replace(/[\s-]+/g, '_');
