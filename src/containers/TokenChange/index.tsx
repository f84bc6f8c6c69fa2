import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CoinPicker } from '../../components/CoinPicker';
import { DateTimeField } from '../../components/DateTimeField';
import { DiscardDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { FormBody, Screen } from '../../components/Screen';
import { groupDigits } from '../../core/format';
import { readAmount } from '../../core/money';
import type { TokenChangeErrors } from '../../core/trades';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { tokenErrorText } from '../../i18n/tradesText';
import type { RootParams } from '../../models/routes';
import { Text } from '../../styles';

interface Values {
  oldCoin?: { coinId: string; symbol: string };
  newCoin?: { coinId: string; symbol: string };
  ratio: string;
  at: string;
}

export default function TokenChange({
  route: { params: { coinId = '' } = {} },
}: NativeStackScreenProps<RootParams, 'TokenChange'>) {
  const { t } = useTranslation();
  const { trades, ledger, services } = useStores();
  const { perform, busy } = useAction();
  const { offerUndo } = useTradeEdit();
  const [initialValues] = useState<Values>(() => {
    const symbol = ledger.getState().coins.get(coinId)?.symbol;
    const oldCoin = symbol ? { coinId, symbol } : undefined;
    return { oldCoin, ratio: '', at: services.clock.now() };
  });
  const form = useFormik<Values>({ initialValues, onSubmit: save });
  const guard = useLeaveGuard(form.dirty);
  const { oldCoin, newCoin, ratio, at } = form.values;
  const names = { from: oldCoin?.symbol ?? '', to: newCoin?.symbol ?? '' };
  const reading = readAmount(ratio);

  async function save() {
    const outcome = await perform(() =>
      trades.changeToken(oldCoin?.coinId ?? '', {
        coinId: newCoin?.coinId ?? '',
        symbol: newCoin?.symbol ?? '',
        ratio,
        at,
      }),
    );
    if (outcome?.status === 'invalid') {
      form.setErrors(outcome.errors);
    } else if (outcome?.status === 'done') {
      guard.finish();
      offerUndo(outcome.value, t('trades.token.saved', names));
    }
  }

  const control = (name: keyof Values) => ({
    label: t(`trades.token.${name}`),
    error: tokenErrorText(name, (form.errors as TokenChangeErrors)[name]),
  });
  const set = (name: keyof Values) => (value: unknown) =>
    form.setValues({ ...form.values, [name]: value });

  return (
    <Screen
      title={t('trades.token.title')}
      footer={
        <Button
          label={t('trades.token.save')}
          busy={busy}
          onPress={form.submitForm}
        />
      }>
      <FormBody>
        <Text>{t('trades.token.text')}</Text>
        <CoinPicker
          {...control('oldCoin')}
          value={oldCoin}
          onChange={set('oldCoin')}
        />
        <CoinPicker
          {...control('newCoin')}
          value={newCoin}
          onChange={set('newCoin')}
        />
        <Field
          {...control('ratio')}
          inputMode='decimal'
          hint={
            oldCoin && newCoin && !reading.error
              ? t('trades.token.example', {
                  ...names,
                  ratio: groupDigits(reading.amount),
                })
              : t('trades.token.ratioHint')
          }
          value={ratio}
          onChangeText={set('ratio')}
        />
        <DateTimeField {...control('at')} value={at} onChange={set('at')} />
      </FormBody>
      {guard.isAsking ? (
        <DiscardDialog onDiscard={guard.discard} onKeep={guard.stay} />
      ) : null}
    </Screen>
  );
}
