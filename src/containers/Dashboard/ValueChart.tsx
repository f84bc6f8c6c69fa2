import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { ChartRoom, TimeChart } from '../../components/TimeChart';
import { formatInr, HIDDEN_RUPEES } from '../../core/format';
import { formatDay } from '../../core/market/format';
import { plotByTime } from '../../core/market/plot';
import { fromQuote } from '../../core/money';
import type { PortfolioDay } from '../../core/portfolio';
import { useSettings } from '../../hooks/useStores';
import { Text } from '../../styles';
import type { useHistory } from './useHistory';

export function ValueChart({ days }: { days: readonly PortfolioDay[] }) {
  const { t } = useTranslation();
  const hidden = useSettings(settings => settings.hideAmounts);
  const plot = useMemo(
    () =>
      plotByTime(
        days.map(({ day, value }) => ({ at: day, value })),
        days.map(({ day, cost }) => ({ at: day, value: cost })),
      ),
    [days],
  );
  const rupees = (amount: number) =>
    hidden
      ? HIDDEN_RUPEES
      : formatInr(fromQuote(amount), { precision: 'rupees' });
  const wordsFor = ({ day, value, cost }: PortfolioDay) => ({
    date: formatDay(day),
    value: rupees(value),
    cost: rupees(cost),
  });
  return (
    plot && (
      <TimeChart
        plot={plot}
        label={t('dashboard.history.spoken', wordsFor(days[0]!))}
        renderReadout={index => (
          <Text size={12} font='bold' tone='surface' className='text-center'>
            {t('dashboard.history.day', wordsFor(days[index]!))}
          </Text>
        )}
      />
    )
  );
}

/** Why there is no chart yet. */
export function NoValueChart({
  history,
  progress,
  poll,
}: ReturnType<typeof useHistory>) {
  const { t } = useTranslation();
  if (!history) {
    return (
      <ChartRoom loadingLabel={t('common.loading')}>
        {progress.of > 1 ? (
          <Footnote>{t('dashboard.history.loading', progress)}</Footnote>
        ) : null}
      </ChartRoom>
    );
  }
  const cause =
    progress.of === 0 ? 'nothingHeld' : poll.fault ? 'failed' : 'none';
  return (
    <ChartRoom>
      <Footnote>{t(`dashboard.history.${cause}`)}</Footnote>
      {poll.fault === 'failed' ? (
        <Button kind='link' label={t('common.retry')} onPress={poll.refresh} />
      ) : null}
    </ChartRoom>
  );
}
