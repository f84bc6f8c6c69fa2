import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { exchangeNames } from '../core/fifo';
import {
  exchangeKey,
  OFF_EXCHANGE_KEY,
  UNNAMED_EXCHANGE,
} from '../core/trades';
import { useLedger } from '../hooks/useStores';
import { Chip } from './Choice';
import { Field } from './Field';

const COMMON = ['CoinDCX', 'WazirX', 'CoinSwitch', 'Binance', 'ZebPay'];

interface ExchangeFieldProps {
  value: string;
  onChange: (exchange: string) => void;
  /** Where a form has more than one exchange. */
  label?: string;
  error?: string;
  placeholder?: string;
}

/** Any name can be typed. The user's own exchanges are suggested first. */
export function ExchangeField({
  value,
  onChange,
  label,
  error,
  placeholder = UNNAMED_EXCHANGE,
}: ExchangeFieldProps) {
  const { t } = useTranslation();
  const coins = useLedger(ledger => ledger.coins);
  const suggestions = useMemo(() => {
    const own = new Map(exchangeNames(coins));
    own.delete(OFF_EXCHANGE_KEY);
    return Array.from(own.values()).concat(
      COMMON.filter(name => !own.has(exchangeKey(name))),
    );
  }, [coins]);
  return (
    <View>
      <Field
        label={label ?? t('common.field.exchange')}
        error={error}
        placeholder={placeholder}
        autoCapitalize='words'
        value={value}
        onChangeText={onChange}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps='handled'
        showsHorizontalScrollIndicator={false}>
        <View className='flex-row gap-2 pt-1'>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              selected={exchangeKey(name) === exchangeKey(value)}
              onPress={() => onChange(name)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
