import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/DateTimeField';
import { ExchangeField } from '../../components/ExchangeField';
import { Field } from '../../components/Field';
import { formatInr } from '../../core/format';
import {
  entryKindOf,
  findKind,
  takesPrice,
  typedValue,
} from '../../core/trades';
import { Charges } from './Charges';
import { CoinField } from './CoinField';
import { amount, control, type FormPart } from './controls';

function Price({ form }: FormPart) {
  const { t } = useTranslation();
  const { type, label } = form.values;
  const { price, isIncome } = findKind(type, label || undefined)!;
  const value = typedValue(form.values);
  const words = {
    required: { label: t('trades.form.priceInr') },
    expected: {
      label: t(
        isIncome ? 'trades.form.marketPrice' : 'trades.form.giversPrice',
      ),
      hint: t('trades.form.noPriceHint'),
    },
    optional: {
      label: t('trades.form.priceInr'),
      placeholder: t('trades.form.optional'),
      hint: t('trades.form.transferPriceHint'),
    },
  }[price as Exclude<typeof price, 'unused'>];
  return (
    <Field
      {...words}
      {...(value && {
        hint: t('trades.form.value', { value: formatInr(value) }),
      })}
      {...amount(form, 'priceInr')}
    />
  );
}

function SingleAmounts({ form }: FormPart) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('common.field.quantity')} {...amount(form, 'quantity')} />
      {takesPrice(form.values) ? <Price form={form} /> : null}
    </>
  );
}

function SwapAmounts({ form }: FormPart) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('trades.form.givenQuantity')}
        {...amount(form, 'quantity')}
      />
      <CoinField
        form={form}
        name='otherCoinId'
        label={t('trades.form.receivedCoin')}
      />
      <Field
        label={t('trades.form.receivedQuantity')}
        {...amount(form, 'otherQuantity')}
      />
      <Field
        label={t('trades.form.valueInr')}
        hint={t('trades.form.valueHint')}
        {...amount(form, 'valueInr')}
      />
    </>
  );
}

function MoveAmounts({ form }: FormPart) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('trades.form.sentQuantity')}
        {...amount(form, 'quantity')}
      />
      <Field
        label={t('trades.form.arrivedQuantity')}
        placeholder={t('trades.form.allArrived')}
        hint={t('trades.form.arrivedHint')}
        {...amount(form, 'otherQuantity')}
      />
    </>
  );
}

export function Fields({ form }: FormPart) {
  const { t } = useTranslation();
  const kind = entryKindOf(form.values);
  const isSwap = kind === 'swap';
  const isMove = kind === 'move';
  const Amounts = isSwap ? SwapAmounts : isMove ? MoveAmounts : SingleAmounts;
  return (
    <>
      <CoinField
        form={form}
        name='coinId'
        label={isSwap ? t('trades.form.givenCoin') : undefined}
      />
      <Amounts form={form} />
      <DateTimeField
        label={t('trades.form.executedAt')}
        {...control(form, 'executedAt')}
      />
      <ExchangeField
        label={isMove ? t('trades.form.from') : undefined}
        {...control(form, 'exchange')}
      />
      {isMove ? (
        <ExchangeField
          label={t('trades.form.to')}
          {...control(form, 'otherExchange')}
        />
      ) : null}
      <Charges form={form} />
      <Field
        multiline
        label={t('common.field.note')}
        placeholder={t('trades.form.optional')}
        value={form.values.note}
        onChangeText={note => form.setFieldValue('note', note)}
      />
    </>
  );
}
