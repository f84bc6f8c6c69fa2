import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '../../components/Choice';
import { CoinPicker } from '../../components/CoinPicker';
import { DateTimeField } from '../../components/DateTimeField';
import { ExchangeField } from '../../components/ExchangeField';
import { Field } from '../../components/Field';
import { LinkOffer } from '../../components/LinkCoin';
import { formatInr } from '../../core/format';
import {
  isTransfer,
  TRADE_TYPES,
  typedValue,
  type FieldError,
} from '../../core/trades';
import { fieldErrorText } from '../../i18n/fieldError';
import type { Coin } from '../../models/market';
import { Text } from '../../styles';
import type { FormValues } from './values';

export function Fields({ form }: { form: FormikProps<FormValues> }) {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = form;
  const [picked, setPicked] = useState<Coin>();
  const transfer = isTransfer(values.type);
  const value = typedValue(values);

  // Errors wait for Save: one that appeared on blur would move the next field
  // from under the finger.
  const errorOf = (name: keyof FormValues) =>
    form.submitCount > 0 && errors[name]
      ? fieldErrorText(name, errors[name] as FieldError)
      : undefined;

  const amount = (name: 'quantity' | 'priceInr' | 'feeInr' | 'tdsInr') => ({
    inputMode: 'decimal' as const,
    value: values[name],
    error: errorOf(name),
    onChangeText: (text: string) => setFieldValue(name, text),
  });

  function pick(coin: Coin) {
    setPicked(coin);
    void form.setValues({
      ...values,
      coinId: coin.coinId,
      symbol: coin.symbol,
    });
  }

  return (
    <>
      <Segmented
        label={t('common.field.type')}
        options={TRADE_TYPES.map(type => ({
          value: type,
          label: t(`common.tradeType.${type}`),
        }))}
        value={values.type}
        onChange={type => setFieldValue('type', type)}
      />
      {transfer ? (
        <Text size={12} tone='muted'>
          {t('trades.form.transferHint')}
        </Text>
      ) : null}
      <CoinPicker
        value={picked ?? (values.coinId ? values : undefined)}
        error={errorOf('coinId')}
        onChange={pick}
      />
      {picked ? <LinkOffer listed={picked} /> : null}
      <Field label={t('common.field.quantity')} {...amount('quantity')} />
      <Field
        label={t('trades.form.priceInr')}
        placeholder={transfer ? t('trades.form.optional') : undefined}
        hint={value && t('trades.form.value', { value: formatInr(value) })}
        {...amount('priceInr')}
      />
      <DateTimeField
        label={t('trades.form.executedAt')}
        value={values.executedAt}
        error={errorOf('executedAt')}
        onChange={instant => setFieldValue('executedAt', instant)}
      />
      <ExchangeField
        value={values.exchange}
        onChange={exchange => setFieldValue('exchange', exchange)}
      />
      <View className='flex-row gap-3'>
        {(['feeInr', 'tdsInr'] as const).map(name => (
          <View key={name} className='flex-1'>
            <Field
              label={t(`trades.form.${name}`)}
              placeholder='0'
              {...amount(name)}
            />
          </View>
        ))}
      </View>
      <Field
        multiline
        label={t('common.field.note')}
        placeholder={t('trades.form.optional')}
        value={values.note}
        onChangeText={note => setFieldValue('note', note)}
      />
    </>
  );
}
