import type { ReactNode } from 'react';
import { EventSummary } from '../../components/TradeRow';
import { formatDay, formatSeconds } from '../../core/format/listDates';
import type { TradeListRow } from '../../models/entry';

/** Seconds show only where they decide a coin's order. */
export function ListedRow({
  row,
  leading,
}: {
  row: TradeListRow;
  leading?: ReactNode;
}) {
  const { first, second, fee, at } = row;
  const showsSeconds = [first, second, fee].some(
    trade => trade?.sharesMinute && trade.executedAt === at,
  );
  const day = formatDay(at);
  return (
    <EventSummary
      event={row}
      when={showsSeconds ? `${day}, ${formatSeconds(at)}` : day}
      isAlone={!first.partnerId}
      leading={leading}
    />
  );
}
