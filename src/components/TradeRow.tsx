import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatDate } from '../core/format';
import { formatSeconds } from '../core/format/listDates';
import { isTransfer } from '../core/trades';
import { useHideableAmounts } from '../hooks/useHideableAmounts';
import {
  eventFigure,
  eventPlace,
  eventTitle,
  type ShownEvent,
} from '../i18n/tradesText';
import type { Trade } from '../models/trade';
import { Text, Touch, type Tone } from '../styles';
import { CoinBadge } from './CoinBadge';
import { Amount } from './Money';

// Lines wrap rather than cut, so a long quantity never hides its ticker.
const LINE = 'flex-row flex-wrap items-baseline gap-x-2';

// Below this, a title and its amount fit one line only in smaller type.
const ROOMY_WIDTH = 390;

interface EventSummaryProps {
  event: ShownEvent;
  when: string;
  /** It is a transfer with no other half. */
  isAlone?: boolean;
  leading?: ReactNode;
}

/** An event's two lines, for a parent that handles the press. */
export function EventSummary({
  event,
  when,
  isAlone = false,
  leading,
}: EventSummaryProps) {
  const { t } = useTranslation();
  const words = useHideableAmounts();
  const size = useWindowDimensions().width < ROOMY_WIDTH ? 14 : 16;
  const { first, fee } = event;
  const { value, caption, tone = 'muted' } = eventFigure(event, words);
  const details = [
    when,
    eventPlace(event, isAlone),
    fee &&
      !isTransfer(first.type) &&
      t('trades.row.feeIn', { symbol: fee.symbol }),
  ];
  return (
    <View className='min-h-[60px] flex-row items-center gap-3 px-4 py-2.5'>
      {leading ?? <CoinBadge coinId={first.coinId} symbol={first.symbol} />}
      <View className='flex-1'>
        <View className={LINE}>
          <Text size={size} font='strong' className='shrink'>
            {eventTitle(event, words)}
          </Text>
          <View className='ml-auto max-w-full'>
            {value ? (
              <Amount size={size} amount={value} />
            ) : (
              <Caption text={caption} tone={tone} />
            )}
          </View>
        </View>
        <View className={LINE}>
          <Text
            size={12}
            tone='muted'
            numberOfLines={first.note ? 1 : undefined}
            className='grow basis-[140px]'>
            {[...details, first.note].filter(Boolean).join(' · ')}
          </Text>
          {value ? <Caption text={caption} tone={tone} /> : null}
        </View>
      </View>
    </View>
  );
}

function Caption({ text, tone }: { text?: string; tone: Tone }) {
  return (
    <Text size={12} tone={tone} className='ml-auto shrink'>
      {text}
    </Text>
  );
}

/** One trade, among its coin's. It opens its event's form when pressed. */
export function TradeRow({
  trade,
  isAlone,
}: { trade: Trade } & Pick<EventSummaryProps, 'isAlone'>) {
  const navigation = useNavigation();
  const time = formatSeconds(trade.executedAt).replace(/:00$/, '');
  return (
    <Touch
      onPress={() => navigation.navigate('TradeForm', { tradeId: trade.id })}>
      <EventSummary
        isAlone={isAlone}
        event={{ shape: 'single', first: trade }}
        when={`${formatDate(trade.executedAt)}, ${time}`}
      />
    </Touch>
  );
}
