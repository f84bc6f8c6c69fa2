import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { hasCoinFee, isTransfer } from '../../core/trades';
import { Text } from '../../styles';
import { CoinField } from './CoinField';
import { amount, type FormPart } from './controls';

const NO_COIN_FEE = { feeCoinId: '', feeSymbol: '', feeQuantity: '' };

export function Charges({ form }: FormPart) {
  const { t } = useTranslation();
  const { values } = form;
  const [isAsked, setAsked] = useState(false);
  const showsCoinFee = isAsked || hasCoinFee(values);
  const transfer = values.type === 'move' || isTransfer(values.type);

  function toggleCoinFee() {
    setAsked(!showsCoinFee);
    void form.setValues({ ...values, ...NO_COIN_FEE });
  }

  return (
    <>
      <View className='gap-1'>
        <View className='flex-row gap-3'>
          {(['feeInr', 'tdsInr'] as const).map(name => (
            <View key={name} className='flex-1'>
              <Field
                label={t(`trades.form.${name}`)}
                placeholder='0'
                {...amount(form, name)}
              />
            </View>
          ))}
        </View>
        {transfer ? (
          <Text size={12} tone='muted'>
            {t('trades.form.transferFeeHint')}
          </Text>
        ) : null}
        <Text size={12} tone='muted'>
          {t('trades.form.tdsHint')}
        </Text>
      </View>
      {showsCoinFee ? (
        <>
          <CoinField
            form={form}
            name='feeCoinId'
            label={t('trades.form.feeCoin')}
          />
          <Field
            label={t('trades.form.feeQuantity')}
            hint={t(
              `trades.form.${transfer ? 'coinFeeWrittenOff' : 'coinFeeSold'}`,
            )}
            {...amount(form, 'feeQuantity')}
          />
        </>
      ) : null}
      {showsCoinFee || !transfer ? (
        <Button
          kind='link'
          className='-mx-2 self-start'
          label={t(
            `trades.form.${showsCoinFee ? 'removeCoinFee' : 'addCoinFee'}`,
          )}
          onPress={toggleCoinFee}
        />
      ) : null}
    </>
  );
}
