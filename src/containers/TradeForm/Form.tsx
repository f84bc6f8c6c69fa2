import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DiscardDialog } from '../../components/Discard';
import { ProTag } from '../../components/ProTag';
import { Row } from '../../components/Row';
import { FormBody, Screen } from '../../components/Screen';
import { validateTrade } from '../../core/trades';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import type { Trade, TradeFields } from '../../models/trade';
import { Icon, Text } from '../../styles';
import { Fields } from './Fields';
import { startingValues, type FormValues } from './values';

interface FormProps {
  fields?: Partial<TradeFields>;
  editing?: Trade;
}

export function Form({ fields, editing }: FormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trades, services } = useStores();
  const { perform, busy } = useAction();
  const { remove } = useTradeEdit();
  const [initialValues] = useState(() =>
    startingValues(services.clock.now(), fields),
  );
  const form = useFormik<FormValues>({
    initialValues,
    validate: values => validateTrade(values, services.clock.now()).errors,
    onSubmit: save,
  });
  const guard = useLeaveGuard(form.dirty);

  async function save(values: FormValues) {
    const outcome = await perform(() => trades.save(values, { editing }));
    if (outcome?.status === 'invalid') {
      form.setErrors(outcome.errors);
    } else if (outcome?.status === 'done') {
      guard.finish();
      showToast({ text: t('trades.form.saved') });
    }
  }

  async function repeat(trade: Trade) {
    const outcome = await perform(() => trades.repeat(trade));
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
        editing && (
          <IconButton
            icon='trash-can-outline'
            tone='loss'
            label={t('trades.form.delete')}
            onPress={async () => (await remove(editing.id)) && guard.finish()}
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
        <Fields form={form} />
        {editing ? (
          <RowGroup>
            <Row
              title={t('trades.form.repeat')}
              tag={<ProTag />}
              leading={<Icon name='repeat' />}
              onPress={() => repeat(editing)}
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
