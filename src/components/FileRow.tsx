import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime, formatInr, formatQuantity } from '../core/format';
import {
  INR,
  type CoinAmount,
  type Fill,
  type RowReason,
} from '../core/import';
import { instantOf, isSaid } from '../core/import/identity/said';
import { decimal } from '../core/money';
import { kindOf } from '../core/trades';
import { rowReasonText } from '../i18n/importsText';
import type { SourceRow } from '../models/imports';
import { Text } from '../styles';

const amountText = ({ ticker, amount }: CoinAmount) =>
  ticker === INR
    ? formatInr(decimal(amount), { precision: 'price' })
    : `${formatQuantity(decimal(amount))} ${ticker}`;

interface FileRowProps {
  said?: SourceRow;
  /** For its fee and TDS. */
  fill?: Fill;
  /** The cells of a row that could not be read. */
  cells?: readonly string[];
  reason?: RowReason;
  isLeftOut?: boolean;
  line?: number;
  fileName?: string;
}

/** What one row of a file said, and where it stands in it. */
export function FileRow({
  said = { id: '' },
  fill,
  cells,
  reason,
  isLeftOut,
  line,
  fileName,
}: FileRowProps) {
  const { t } = useTranslation();
  const row =
    isSaid(said) &&
    t('imports.row', {
      type: t(`reading.mapping.meaning.${kindOf(said).kind}`),
      quantity: formatQuantity(decimal(said.quantity)),
      ticker: said.base,
    });
  const title =
    row && isSaid(said) && said.price !== '0'
      ? t('imports.rowAt', {
          row,
          price: amountText({ ticker: said.quote, amount: said.price }),
        })
      : row || cells?.filter(Boolean).join(' · ');
  const tds = fill?.tdsInr ? { ticker: INR, amount: fill.tdsInr } : fill?.tds;
  const facts = [
    said.minute !== undefined && formatDateTime(instantOf(said.minute)),
    said.exchange,
    ...(fill?.fees ?? []).map(fee =>
      t('imports.fee', { amount: amountText(fee) }),
    ),
    tds && t('imports.tds', { amount: amountText(tds) }),
    line !== undefined && t('imports.line', { line }),
    fileName,
  ];
  return (
    <View className='min-h-[60px] flex-1 justify-center px-4 py-2.5'>
      {title ? (
        <Text font='strong' numberOfLines={3}>
          {title}
        </Text>
      ) : null}
      {reason ? (
        <Text tone={isLeftOut ? 'loss' : 'ink'}>{rowReasonText(reason)}</Text>
      ) : null}
      <Text size={12} tone='muted'>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
