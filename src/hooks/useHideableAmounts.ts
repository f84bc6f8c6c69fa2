import { useTranslation } from 'react-i18next';
import { formatInr, formatQuantity, HIDDEN_RUPEES } from '../core/format';
import type { Decimal } from '../core/money';
import { useSettings } from './useStores';

/** Quantities hide with the rupees, since a public price would give them away. */
export function useHideableAmounts() {
  const { t } = useTranslation();
  const hidden = useSettings(settings => settings.hideAmounts);
  const quantityOf = (quantity: Decimal, symbol: string) =>
    `${
      hidden ? t('dashboard.hiddenQuantity') : formatQuantity(quantity)
    } ${symbol}`;
  const rupeesOf = (amount: Decimal) =>
    hidden ? HIDDEN_RUPEES : formatInr(amount, { precision: 'trim' });
  return { hidden, quantityOf, rupeesOf };
}
