import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DiscardDialog } from '../../components/Discard';
import { Notice } from '../../components/Notice';
import { ProTag } from '../../components/ProTag';
import { Row } from '../../components/Row';
import { FormBody, Screen } from '../../components/Screen';
import { decimal } from '../../core/money';
import { isSameEntry, partsOf, readEntry, wholeEntry } from '../../core/trades';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useBooks } from '../../hooks/useBooks';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { eventTitle } from '../../i18n/tradesText';
import type { Entry } from '../../models/entry';
import type { Trade } from '../../models/trade';
import { Icon, Text } from '../../styles';
import { Fields } from './Fields';
import { KindChoice } from './KindChoice';

interface FormProps {
  fields?: Partial<Entry>;
  /** The stored trades that are being edited. */
  event?: readonly Trade[];
}

export function Form({ fields, event }: FormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trades, services } = useStores();
  const { perform, busy } = useAction();
  const { remove } = useTradeEdit();
  const words = useHideableAmounts();
  const stored = event && partsOf(event);
  // The form cannot type such a swap, so it can neither repeat it nor change its kind.
  const alsoGiven = stored?.alsoGiven
    ?.map(({ quantity, symbol }) => words.quantityOf(decimal(quantity), symbol))
    .join(', ');
  const editing = stored?.first;
  const [initialValues] = useState(() =>
    wholeEntry({
      ...fields,
      executedAt: fields?.executedAt ?? services.clock.now(),
    }),
  );
  const form = useFormik<Entry>({
    initialValues,
    validate: values =>
      stored && isSameEntry(values, initialValues)
        ? undefined
        : readEntry(values, services.clock.now()).errors,
    onSubmit: save,
  });
  const guard = useLeaveGuard(form.dirty);
  // Loaded while the user types, so that Save resumes a replay in place of starting one.
  useBooks([
    form.values.coinId,
    form.values.otherCoinId,
    form.values.feeCoinId,
  ]);

  async function save(values: Entry) {
    const outcome = await perform(() => trades.save(values, { editing }));
    if (outcome?.status === 'invalid') {
      form.setErrors(outcome.errors);
    } else if (outcome?.status === 'done') {
      guard.finish();
      showToast({ text: t('trades.form.saved') });
    }
  }

  async function repeat(repeated: readonly Trade[]) {
    const outcome = await perform(() => trades.repeat(repeated));
    if (outcome?.status === 'done') {
      navigation.dispatch(
        StackActions.replace('TradeForm', { fields: outcome.value }),
      );
    }
  }

  return (
    <Screen
      title={t(editing ? 'trades.form.edit' : 'common.addTrade')}
      actions={
        stored && (
          <IconButton
            icon='trash-can-outline'
            tone='loss'
            label={t('trades.form.delete')}
            onPress={async () =>
              (await remove(stored.first.id, eventTitle(stored, words))) &&
              guard.finish()
            }
          />
        )
      }
      footer={
        <>
          {form.submitCount > 0 && !form.isValid ? (
            <Text size={12} tone='loss' className='text-center'>
              {t('trades.form.checkFields')}
            </Text>
          ) : null}
          <Button
            label={t('trades.form.save')}
            busy={busy}
            onPress={form.submitForm}
          />
        </>
      }>
      <FormBody>
        {alsoGiven ? (
          <Notice text={t('trades.form.alsoGiven', { coins: alsoGiven })} />
        ) : (
          <KindChoice form={form} />
        )}
        <Fields form={form} />
        {event && !alsoGiven ? (
          <RowGroup>
            <Row
              title={t('trades.form.repeat')}
              tag={<ProTag />}
              leading={<Icon name='repeat' />}
              onPress={() => repeat(event)}
            />
          </RowGroup>
        ) : null}
      </FormBody>
      {guard.isAsking ? (
        <DiscardDialog onDiscard={guard.discard} onKeep={guard.stay} />
      ) : null}
    </Screen>
  );
}
