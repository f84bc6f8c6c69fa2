import { useTranslation } from 'react-i18next';
import { useStores } from '../hooks/useStores';
import { Footnote } from './Card';

/** Names the price provider. Nothing in a build that has none. */
export function PriceCredit() {
  const { t } = useTranslation();
  const { attribution } = useStores().services.market;
  return attribution ? (
    <Footnote>{t('market.credit', { attribution })}</Footnote>
  ) : null;
}
