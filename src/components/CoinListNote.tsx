import { useTranslation } from 'react-i18next';
import type { Poll } from '../hooks/usePoll';
import { Notice } from './Notice';

/** Says why a search covers only the best-known coins. */
export function CoinListNote({
  poll: { fault, isPending, refresh },
}: {
  poll: Poll;
}) {
  const { t } = useTranslation();
  return isPending || !fault ? (
    <Notice
      kind='info'
      icon='clock-outline'
      title={t('market.search.listLoading')}
      text={t('market.search.listMissing')}
    />
  ) : (
    <Notice
      kind='info'
      icon='cloud-off-outline'
      title={t('market.search.listFailed')}
      text={`${t('market.search.listMissing')} ${
        fault === 'failed' ? '' : t(`market.search.listCause.${fault}`)
      }`.trim()}
      action={
        fault === 'failed'
          ? { label: t('common.retry'), onPress: refresh }
          : undefined
      }
    />
  );
}
