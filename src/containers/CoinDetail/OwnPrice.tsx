import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OwnPriceDialog } from '../../components/OwnPriceDialog';
import { formatDate, formatInr } from '../../core/format';
import { decimal } from '../../core/money';
import type { CoinSummary } from '../../models/summary';
import type { OwnPrice as Stored } from '../../models/tables';

/** For a held coin with no live price: the user's own, or the way to set one. */
export function OwnPrice({
  coin,
  own,
}: {
  coin: CoinSummary;
  own: Stored | undefined;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        kind='info'
        icon='tag-outline'
        title={
          own
            ? t('dashboard.ownPrice.shown', {
                price: formatInr(decimal(own.priceInr), { precision: 'price' }),
                date: formatDate(own.setAt),
              })
            : t('dashboard.noPrice')
        }
        text={t(
          own ? 'dashboard.ownPrice.untilLive' : 'dashboard.ownPrice.offer',
        )}
        action={{
          label: t(
            own ? 'dashboard.ownPrice.change' : 'dashboard.ownPrice.set',
          ),
          onPress: () => setOpen(true),
        }}
      />
      {open ? (
        <OwnPriceDialog coin={coin} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}
