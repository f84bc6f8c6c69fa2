import { useNavigation } from '@react-navigation/native';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { eventTitle } from '../../i18n/tradesText';
import type { TradeListRow } from '../../models/entry';

/** What can be done to a row that is one event. */
export function useRowActions() {
  const navigation = useNavigation();
  const words = useHideableAmounts();
  const { remove } = useTradeEdit();
  return {
    open: ({ first }: TradeListRow) =>
      navigation.navigate('TradeForm', { tradeId: first.id }),
    delete: (row: TradeListRow) => remove(row.first.id, eventTitle(row, words)),
  };
}

export type RowAction = keyof ReturnType<typeof useRowActions>;

/** A pair is two events, so the user says which is meant. */
export type OnPair = (pair: TradeListRow, action: RowAction) => void;
