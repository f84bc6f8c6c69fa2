import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line } from '../../components/Row';
import { yearLabel } from '../../core/calendar';
import { formatInr, formatQuantity } from '../../core/format';
import type { Decimal } from '../../core/money';
import { counted } from '../../i18n/counted';
import type { FixEffects, Shift } from '../../models/fixes';
import { Text } from '../../styles';

const rupees = (amount: Decimal) => formatInr(amount, { precision: 'trim' });

interface ShiftLineProps {
  label: string;
  shift: Shift;
  format: (amount: Decimal) => string;
}

function ShiftLine({ label, shift, format }: ShiftLineProps) {
  const { t } = useTranslation();
  const before = format(shift.before);
  const after = format(shift.after);
  return (
    <Line label={label}>
      <View
        accessible
        role='img'
        aria-label={`${label}: ${t('checks.effect.shift', { before, after })}`}
        className='flex-row flex-wrap items-baseline justify-end gap-x-1.5'>
        {shift.before.eq(shift.after) ? null : (
          <Text size={12} tone='muted' className='line-through'>
            {before}
          </Text>
        )}
        <Text font='money'>{after}</Text>
      </View>
    </Line>
  );
}

/** A fix's figures, before and after. */
export function Effects({ holdings, figures, raised }: FixEffects) {
  const { t } = useTranslation();
  return (
    <View>
      {figures.map(({ year, figure, ...shift }) => (
        <ShiftLine
          key={`${year}${figure}`}
          label={t(`checks.effect.${figure}`, { year: yearLabel(year) })}
          shift={shift}
          format={rupees}
        />
      ))}
      {holdings.map(({ coinId, symbol, ...shift }) => (
        <ShiftLine
          key={coinId}
          label={t('checks.effect.held', { symbol })}
          shift={shift}
          format={formatQuantity}
        />
      ))}
      {figures.length === 0 ? (
        <Text className='py-1.5'>{t('checks.effect.noTax')}</Text>
      ) : null}
      {raised > 0 ? (
        <Text font='strong' tone='wash-ink' className='py-1.5'>
          {t('checks.effect.raised', counted(raised))}
        </Text>
      ) : null}
    </View>
  );
}
