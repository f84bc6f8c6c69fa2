export type Operation =
  | 'trade'
  | 'fee'
  | 'swap'
  | 'dust'
  | 'reward'
  | 'airdrop'
  | 'transfer'
  | 'p2p'
  | 'ownAccount'
  | 'unknown';

/** The first that matches decides. */
const OPERATIONS: [RegExp, Operation][] = [
  [/^(?:transaction )?fee$/, 'fee'],
  [/^(?:buy|sell|transaction (?:related|buy|spend|sold|revenue))$/, 'trade'],
  [
    /^(?:binance convert|large otc trading|stablecoins auto-conversion|eth 2\.0 staking)$/,
    'swap',
  ],
  [/^small assets exchange bnb/, 'dust'],
  [
    /interest|rewards|commission|rebate|kickback|cashback|^(?:pool|savings) distribution$/,
    'reward',
  ],
  [/airdrop|^cash voucher distribution$/, 'airdrop'],
  [/^(?:fiat )?(?:deposit|withdraw(?:al)?)$/, 'transfer'],
  [/^p2p trading$/, 'p2p'],
  [
    /^transfer between|(?:earn|savings|staking|launchpool).*(?:subscription|purchase|redemption)/,
    'ownAccount',
  ],
];

export function operationOf(name: string): Operation {
  const words = name.toLowerCase().replace(/\s+/g, ' ');
  return OPERATIONS.find(([pattern]) => pattern.test(words))?.[1] ?? 'unknown';
}

/** LDUSDT only stands for USDT that was put into Earn, and is no reward. */
export const isEarnReceipt = (name: string, ticker: string): boolean =>
  ticker.startsWith('LD') &&
  ticker.length > 3 &&
  /^savings distribution$/i.test(name);

export const isDerivativesAccount = (name: string): boolean =>
  /futures|margin|options/i.test(name);

/** The fields of the Transaction History beyond the usual ones. */
export type LegField = 'account' | 'remark' | 'given';
