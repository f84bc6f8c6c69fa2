import { readAmount } from '../../../../money';
import type { Cells } from '../../cells';
import { INR } from '../../coins';
import { asVersion1 } from '../../totals';
import type { Fill } from '../../types';
import type { GenericField } from './columns';
import { quoteFieldOf, unescaped } from './market';

// Version 1 hashed a row with the coin and price that these rules gave it.

const PAIR = /\/|..[_-]?(?:INR|USDT|USDC)$|[_-](?:BTC|ETH)$/;
const SPLIT = /^([^/_\s-]+)\s*[/_-]\s*([^/_\s-]+)$|^(.+?)(INR|USDT|USDC)$/;

function splitAsVersion1(text: string): { base: string; quote?: string } {
  const coin = unescaped(text.toUpperCase());
  const match = PAIR.test(coin) ? SPLIT.exec(coin) : null;
  return match
    ? { base: match[1] ?? match[3]!, quote: match[2] ?? match[4] }
    : { base: coin };
}

export function noteVersion1(cells: Cells<GenericField>, fill: Fill): void {
  const quoteField = quoteFieldOf(cells);
  const { base, quote = cells.text(quoteField).toUpperCase() || INR } =
    cells.once(
      splitAsVersion1,
      (quoteField === 'quote' && cells.text('coin')) || cells.text('pair'),
    );
  const asked =
    cells.has('askedPrice') &&
    readAmount(cells.text('askedPrice')).error === undefined &&
    cells.amount('askedPrice', INR);
  if (base !== fill.base || quote !== fill.quote || asked) {
    fill.version1 = {
      ...asVersion1(fill),
      base,
      quote,
      ...(asked && { price: asked }),
    };
  }
}
