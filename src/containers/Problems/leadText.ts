import { INDIA_OFFSET_MINUTES } from '../../core/calendar';
import { formatInr, formatQuantity } from '../../core/format';
import { offsetLabel } from '../../core/import';
import { decimal } from '../../core/money';
import { i18n } from '../../i18n';
import type { checks } from '../../i18n/checks';
import { checkText } from '../../i18n/checksText';
import type { Lead } from '../../models/fixes';

const { t } = i18n;

type Named = keyof typeof checks.lead;
type Words = Record<
  | 'coins'
  | 'symbol'
  | 'exchange'
  | 'value'
  | 'price'
  | 'fileName'
  | 'zone'
  | 'title'
  | 'detail',
  string
>;

const worded = (name: Named, words: Partial<Words>) => {
  const part = (which: 'ask' | 'brief' | 'because'): string =>
    t(`checks.lead.${name}.${which}`, words as Words);
  return { ask: part('ask'), brief: part('brief'), because: part('because') };
};

/** A lead as a question, a few words for its row, and the evidence. */
export function leadText({ fix, unfinished }: Lead) {
  switch (fix?.cause) {
    case undefined:
      return worded('unfinished', checkText({ ...unfinished!, atStake: null }));
    case 'converted':
      return worded('converted', {
        ...fix,
        coins: `${formatQuantity(decimal(fix.given))} ${fix.symbol}`,
        value: formatInr(decimal(fix.valueInr), { precision: 'rupees' }),
      });
    case 'priced':
      return worded('priced', {
        price: formatInr(decimal(fix.priceInr), { precision: 'price' }),
      });
    case 'zone':
      return worded('zone', {
        fileName: fix.file.fileName,
        zone:
          fix.offset === INDIA_OFFSET_MINUTES
            ? t('imports.indiaTime')
            : offsetLabel(fix.offset),
      });
    default:
      return worded(fix!.cause, fix as Partial<Words>);
  }
}
