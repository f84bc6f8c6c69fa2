import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/Select';
import { formatCompactInr } from '../../core/market/format';
import { LEAST_VOLUME_INR, MOST_MOVERS, POOLS } from '../../core/market/movers';
import { useAskSparklines } from '../../hooks/useChart';
import { listOfNames } from '../../i18n/listOfNames';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';
import type { MoversProps } from './MoversControls';
import { useMovers } from './useMovers';

export function Movers({ choice, onChange }: MoversProps) {
  const { t } = useTranslation();
  const { side, window, pool } = choice;
  const { movers, fetchedAt, poll, emptyPool } = useMovers(choice);
  const { ranked = [], leftOut = [] } = movers ?? {};
  useAskSparklines(ranked.map(quote => quote.coinId));

  const words = {
    window: t(`market.movers.window.${window}`),
    volume: formatCompactInr(LEAST_VOLUME_INR),
    coins: listOfNames(
      t,
      leftOut.map(quote => quote.symbol),
    ),
  };
  const whyNoMore = t(
    leftOut.length > 0
      ? `market.movers.leftOut.${side}`
      : ranked.length > 0
      ? `market.movers.few.${side}`
      : `market.movers.noneText.${side}`,
    words,
  );

  return (
    <CoinList
      // A new ranking starts at its top; a refresh keeps the scroll position.
      key={`${side} ${window} ${pool}`}
      quotes={movers?.ranked}
      fetchedAt={fetchedAt}
      poll={poll}
      caption={
        <Select
          plain
          label={t('market.movers.pool.label')}
          options={POOLS.map(value => ({
            value,
            label: t(`market.movers.pool.${value}`),
          }))}
          value={pool}
          onChange={value => onChange({ ...choice, pool: value })}
        />
      }
      about={{
        title: t('market.lists.movers'),
        text: [t('market.movers.about', words), t('market.movers.aboutRows')],
      }}
      renderRow={quote => (
        <CoinRow showsHolding quote={quote} window={window} />
      )}
      empty={
        emptyPool ? (
          <EmptyState
            icon={emptyPool === 'mine' ? 'wallet-outline' : 'star-outline'}
            title={t(`market.empty.${emptyPool}.title`)}
            text={t(`market.empty.${emptyPool}.text`)}
          />
        ) : (
          <EmptyState
            icon='trending-neutral'
            title={t(`market.movers.none.${side}`)}
            text={whyNoMore}
          />
        )
      }
      footer={
        ranked.length > 0 &&
        ranked.length < MOST_MOVERS && <Footnote>{whyNoMore}</Footnote>
      }
    />
  );
}
