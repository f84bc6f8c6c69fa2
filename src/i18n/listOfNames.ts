import type { TFunction } from 'i18next';

const MOST_NAMED = 3;

/** `BTC, ETH, SOL and 4 more` */
export function listOfNames(t: TFunction, names: readonly string[]): string {
  const named = names.slice(0, MOST_NAMED).join(', ');
  const more = names.length - MOST_NAMED;
  return more > 0 ? t('market.andMore', { named, more }) : named;
}
