import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Choice';
import { CoinPicker } from '../../components/CoinPicker';
import { DateTimeField } from '../../components/DateTimeField';
import { ExchangeField } from '../../components/ExchangeField';
import { Field, Labelled } from '../../components/Field';
import { indiaDate } from '../../core/calendar';
import {
  isWholeArrival,
  type FixErrors,
  type Gap,
  type ListedCause,
} from '../../core/checks';
import { formatDateTime, formatInr } from '../../core/format';
import { KINDS } from '../../core/trades';
import { useStores } from '../../hooks/useStores';
import type { FixFields as Fields } from '../../models/fixes';
import type { RateSource } from '../../models/trade';

export type FixValues = Fields & { rateSource?: RateSource };

const RECEIPTS = [
  'reward',
  'airdrop',
  'payment',
  'gift_received',
  'taxed_gift',
  'mined',
] as const;

const ASKING: readonly ListedCause[] = [
  'bought',
  'converted',
  'received',
  'became',
  'movedFrom',
  'priced',
];

export const asksAnything = (cause: ListedCause) => ASKING.includes(cause);

export function startingValues(cause: ListedCause, gap: Gap): FixValues {
  const { kind, trade } = gap.first;
  return {
    exchange: kind === 'unmatched_transfer_in' ? '' : trade.exchange,
    executedAt: gap.neededBy.executedAt,
    quantity: gap.quantity.toFixed(),
    priceInr: '',
    feeInr: '',
    label: cause === 'priced' ? trade.label! : '',
    coinId: '',
    symbol: '',
    given: '',
    valueInr: '',
    ratio: '',
  };
}

interface DailyPriceProps {
  coinId: string;
  instant: string;
  onUse: (priceInr: string) => void;
}

/** Offers the price source's price of that day, when it has one. */
function DailyPrice({ coinId, instant, onUse }: DailyPriceProps) {
  const { t } = useTranslation();
  const { market } = useStores();
  const { data } = useQuery({
    queryKey: ['dailyPrices', coinId],
    queryFn: () => market.dailyPrices(coinId),
    networkMode: 'always',
  });
  const price = instant && data?.get(indiaDate(instant));
  return price ? (
    <Button
      kind='link'
      className='self-start'
      label={t('checks.form.dailyPrice', {
        price: formatInr(price, { precision: 'price' }),
      })}
      onPress={() => onUse(price.toFixed())}
    />
  ) : null;
}

interface FixFieldsProps {
  cause: ListedCause;
  gap: Gap;
  values: FixValues;
  errors: FixErrors;
  onChange: (changed: Partial<FixValues>) => void;
}

export function FixFields({
  cause,
  gap,
  values,
  errors,
  onChange,
}: FixFieldsProps) {
  const { t } = useTranslation();
  const { trade } = gap.first;

  function labelled(name: keyof Fields, label: string) {
    const error = errors[name];
    return {
      label,
      error:
        error === 'sameCoin' || error === 'notInLedger' || error === 'tooLate'
          ? t(`checks.form.${error}`, {
              date: formatDateTime(trade.executedAt),
            })
          : error &&
            t(`common.fieldError.${error}`, {
              field: label.replace(' (₹)', ''),
            }),
    };
  }
  const amount = (name: keyof Fields, label: string, hint?: string) => (
    <Field
      {...labelled(name, label)}
      hint={hint}
      inputMode='decimal'
      value={values[name]}
      onChangeText={text =>
        onChange({
          [name]: text,
          ...(name === 'priceInr' && { rateSource: undefined }),
        })
      }
    />
  );
  const coin = (label: string) => (
    <CoinPicker
      {...labelled('coinId', label)}
      value={values.coinId ? values : undefined}
      onChange={({ coinId, symbol }) => onChange({ coinId, symbol })}
    />
  );
  const exchange = (label: string = t('common.field.exchange')) => (
    <ExchangeField
      {...labelled('exchange', label)}
      value={values.exchange}
      onChange={name => onChange({ exchange: name })}
    />
  );
  const date = (
    <DateTimeField
      {...labelled('executedAt', t('checks.form.executedAt'))}
      value={values.executedAt}
      onChange={executedAt => onChange({ executedAt })}
    />
  );
  const receiptPrice =
    values.label === 'mined' ? null : values.label === 'gift' ? (
      amount('priceInr', t('checks.form.giversCost'))
    ) : (
      <>
        {amount('priceInr', t('checks.form.marketPrice'))}
        <DailyPrice
          coinId={trade.coinId}
          instant={values.executedAt}
          onUse={priceInr => onChange({ priceInr, rateSource: 'estimate' })}
        />
      </>
    );

  switch (cause) {
    case 'bought':
      return (
        <>
          {amount('priceInr', t('checks.form.priceInr'))}
          {date}
          {amount('quantity', t('checks.form.quantity'))}
          {exchange()}
          {amount('feeInr', t('checks.form.feeInr'))}
        </>
      );
    case 'converted':
      return (
        <>
          {coin(t('checks.form.coinGiven'))}
          {amount('given', t('checks.form.given'))}
          {amount('quantity', t('checks.form.received'))}
          {amount(
            'valueInr',
            t('checks.form.valueInr'),
            t('checks.form.valueHint'),
          )}
          {date}
          {exchange()}
        </>
      );
    case 'received': {
      const kind = RECEIPTS.find(each => KINDS[each].label === values.label);
      return (
        <>
          <Labelled
            {...labelled('label', t('checks.form.label'))}
            hint={kind && t(`trades.kindHint.${kind}`)}>
            <Chips
              label={t('checks.form.label')}
              options={RECEIPTS.map(value => ({
                value,
                label: t(`trades.kind.${value}`),
              }))}
              value={kind}
              onChange={picked => onChange({ label: KINDS[picked].label })}
            />
          </Labelled>
          {receiptPrice}
          {isWholeArrival(gap.first) ? null : (
            <>
              {date}
              {amount('quantity', t('checks.form.quantity'))}
            </>
          )}
        </>
      );
    }
    case 'became':
      return (
        <>
          {coin(t('checks.form.oldCoin'))}
          {amount('ratio', t('checks.form.ratio', { symbol: trade.symbol }))}
        </>
      );
    case 'movedFrom':
      return exchange(t('checks.form.movedFrom'));
    default:
      return receiptPrice;
  }
}
