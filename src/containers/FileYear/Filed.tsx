import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Line } from '../../components/Row';
import {
  changedFigures,
  FILED_FIGURES,
  summedFigures,
} from '../../core/filing';
import { decimal } from '../../core/money';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useStores } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import { dateText } from '../../i18n/filingText';
import type { FiledFigures, FiledReturn } from '../../models/filing';
import type { Turn } from '../../stores/ledger';
import { Icon, Text } from '../../styles';

/** What was filed, beside today's figures where they have moved. */
export function Filed({ filed }: { filed: FiledReturn }) {
  const { t } = useTranslation();
  const { filing } = useStores();
  const { rupeesOf } = useHideableAmounts();
  const year = Number(filed.id);
  const summed = summedFigures(useYearTax(year));
  const { value, isCurrent } = useLedgerRead(
    useCallback((turn: Turn) => filing.figuresOf(turn, year), [filing, year]),
  );
  const now: Partial<FiledFigures> = isCurrent ? value! : summed;
  const changed = changedFigures(filed, now);
  const hasChanged = changed.length > 0;
  const date = dateText(filed.filedOn);
  return (
    <Card className='pb-2'>
      <View className='flex-row items-center gap-2'>
        <Icon
          name={hasChanged ? 'alert-circle' : 'check-circle'}
          tone={hasChanged ? 'wash-ink' : 'gain'}
        />
        <Text role='heading' size={16} font='bold' className='flex-1'>
          {hasChanged
            ? t('filing.filed.changed')
            : t('filing.next.filed', { date })}
        </Text>
      </View>
      <Text size={12} tone='muted' className='my-1'>
        {hasChanged
          ? t('filing.filed.changedText', { date })
          : t('filing.filed.unchangedText')}
      </Text>
      {FILED_FIGURES.map(name => (
        <Line
          key={name}
          testID={`filed-${name}`}
          label={t(`filing.filed.figure.${name}`)}
          hint={
            changed.includes(name)
              ? t('filing.filed.was', {
                  amount: rupeesOf(decimal(filed[name])),
                })
              : undefined
          }>
          <Amount amount={decimal(now[name] ?? filed[name])} />
        </Line>
      ))}
    </Card>
  );
}
