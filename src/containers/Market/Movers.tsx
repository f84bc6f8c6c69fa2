import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/Select';
import { formatCompactInr } from '../../core/market/format';
import { LEAST_VOLUME_INR, MOST_MOVERS, POOLS } from '../../core/market/movers';
import { Text } from '../../styles';
import { CoinList } from './CoinList';
import { CoinRow } from './CoinRow';
import type { MoversProps } from './MoversControls';
import { useMovers } from './useMovers';

export function Movers({ choice, onChange }: MoversProps) {
  const { t } = useTranslation();
  const { side, window, pool } = choice;
  const { quotes, fetchedAt, poll, holdsNothing } = useMovers(choice);
  const period = { window: t(`market.movers.window.${window}`) };
  const isShort = quotes && quotes.length > 0 && quotes.length < MOST_MOVERS;

  return (
    <CoinList
      // A new ranking starts at its top; a refresh keeps the scroll position.
      key={`${side} ${window} ${pool}`}
      quotes={holdsNothing ? [] : quotes}
      fetchedAt={fetchedAt}
      poll={poll}
      caption={
        <View className='flex-row flex-wrap items-center gap-x-3'>
          <Select
            label={t('market.movers.pool.label')}
            options={POOLS.map(value => ({
              value,
              label: t(`market.movers.pool.${value}`),
            }))}
            value={pool}
            onChange={value => onChange({ ...choice, pool: value })}
          />
          <Text size={12} tone='muted' className='grow basis-[160px]'>
            {t('market.movers.caption', {
              volume: formatCompactInr(LEAST_VOLUME_INR),
            })}
          </Text>
        </View>
      }
      renderRow={(quote, index) => (
        <CoinRow quote={quote} place={index + 1} window={window} />
      )}
      empty={
        holdsNothing ? (
          <EmptyState
            icon='wallet-outline'
            title={t('market.movers.noHoldingsTitle')}
            text={t('market.movers.noHoldingsText')}
          />
        ) : (
          <EmptyState
            icon='trending-neutral'
            title={t(`market.movers.none.${side}`)}
            text={t(`market.movers.noneText.${side}`, period)}
          />
        )
      }
      footer={
        isShort && <Footnote>{t(`market.movers.few.${side}`, period)}</Footnote>
      }
    />
  );
}
