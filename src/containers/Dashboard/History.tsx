import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '../../components/Choice';
import { Footnote } from '../../components/Card';
import { Info } from '../../components/Info';
import { rangeLimit } from '../../core/entitlements';
import { formatDay } from '../../core/market/format';
import {
  atLivePrices,
  changeOverDays,
  RANGES,
  type Range,
} from '../../core/portfolio';
import { useUpgrade } from '../../hooks/useAction';
import { useIsPro } from '../../hooks/useStores';
import { listOfNames } from '../../i18n/listOfNames';
import { useLivePortfolio } from './livePortfolio';
import { Move } from './Move';
import { useHistory } from './useHistory';
import { NoValueChart, ValueChart } from './ValueChart';

const USUAL_RANGE = 'month';

/** A range that needs Pro opens the Paywall, and is chosen after a purchase. */
function useRange() {
  const isPro = useIsPro();
  const upgrade = useUpgrade();
  const [chosen, setChosen] = useState<Range>(USUAL_RANGE);
  const isLocked = (range: Range) => rangeLimit(isPro, range) !== null;
  async function choose(range: Range) {
    const limit = rangeLimit(isPro, range);
    if (!limit || (await upgrade(limit))) {
      setChosen(range);
    }
  }
  return { range: isLocked(chosen) ? USUAL_RANGE : chosen, choose, isLocked };
}

/** The portfolio over time: its change, its chart and the choice of range. */
export function History() {
  const { t } = useTranslation();
  const { range, choose, isLocked } = useRange();
  const loaded = useHistory(range);
  const { history, reachesToday } = loaded;
  // A price tick draws the figures first, and the chart in steps that give way to taps.
  const quoteOf = useDeferredValue(useLivePortfolio().prices.quoteOf);
  const days = useMemo(
    () =>
      history
        ? atLivePrices(history, id =>
            reachesToday ? quoteOf(id)?.priceInr : null,
          )
        : [],
    [history, quoteOf, reachesToday],
  );
  const last = days[days.length - 1];
  const period = t(`dashboard.range.period.${range}`);

  return (
    <View className='self-stretch'>
      <View className='mb-1 min-h-[17px] items-center'>
        {last ? (
          <Move
            testID='range-move'
            {...changeOverDays(days)}
            period={
              reachesToday
                ? period
                : t('dashboard.history.until', {
                    period,
                    date: formatDay(last.day),
                  })
            }
          />
        ) : null}
      </View>
      {last ? <ValueChart days={days} /> : <NoValueChart {...loaded} />}
      <View className='flex-row items-center justify-center gap-2 pt-1'>
        <Chips
          compact
          label={t('dashboard.range.label')}
          options={RANGES.map(value => ({
            value,
            label: t(`dashboard.range.short.${value}`),
          }))}
          value={range}
          onChange={choose}
          isLocked={isLocked}
        />
        <Info
          inline
          title={t('dashboard.history.title')}
          text={[
            t('dashboard.history.aboutLines'),
            t('dashboard.history.aboutChange'),
          ]}
        />
      </View>
      {last && history?.leftOut.length ? (
        <Footnote>
          {t('dashboard.history.leftOut', {
            coins: listOfNames(t, history.leftOut),
          })}
        </Footnote>
      ) : null}
    </View>
  );
}
