import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components/Row';
import { formatDateTime, formatInr, formatQuantity } from '../../core/format';
import { INR, type Fill, type PreviewRow } from '../../core/import';
import { rowReasonText } from '../../i18n/importsText';
import { Text } from '../../styles';

const priceText = ({ price, quote }: Fill) =>
  quote === INR
    ? formatInr(price, { precision: 'price' })
    : `${formatQuantity(price)} ${quote}`;

export function FileRow({
  row,
  namesFile,
}: {
  row: PreviewRow;
  namesFile: boolean;
}) {
  const { t } = useTranslation();
  const { fill, reason, status } = row;
  const place = [
    t('imports.line', { line: row.line }),
    fill && formatDateTime(fill.executedAt),
    row.sheet,
    namesFile && row.fileName,
  ];
  return (
    <View className='min-h-[60px] flex-row items-center gap-3 px-4 py-2.5'>
      <View className='flex-1'>
        {fill ? (
          <Text font='strong'>
            {t('imports.fill', {
              type: t(`common.tradeType.${fill.type}`),
              quantity: formatQuantity(fill.quantity),
              ticker: fill.base,
              price: priceText(fill),
            })}
          </Text>
        ) : null}
        {reason ? (
          <Text tone={status === 'error' ? 'loss' : 'ink'}>
            {rowReasonText(reason)}
          </Text>
        ) : null}
        <Text size={12} tone='muted'>
          {place.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {status === 'duplicate' ? <Tag label={t('imports.duplicate')} /> : null}
    </View>
  );
}
