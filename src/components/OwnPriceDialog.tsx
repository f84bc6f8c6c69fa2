import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountError } from '../core/money';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import { fieldErrorText } from '../i18n/fieldError';
import { Button } from './Button';
import { FormDialog } from './Discard';
import { Field } from './Field';

interface OwnPriceDialogProps {
  coin: { coinId: string; symbol: string };
  onClose: () => void;
}

/** Sets or removes the user's price for a coin that has no live one. */
export function OwnPriceDialog({
  coin: { coinId, symbol },
  onClose,
}: OwnPriceDialogProps) {
  const { t } = useTranslation();
  const { market } = useStores();
  const { perform, busy } = useAction();
  const stored = useLedger(
    ({ tables }) => tables.ownPrices.find(({ id }) => id === coinId)?.priceInr,
  );
  const [text, setText] = useState(stored ?? '');
  const [error, setError] = useState<AmountError>();

  async function save() {
    const outcome = await perform(() => market.setOwnPrice(coinId, text));
    if (outcome?.status === 'done') {
      onClose();
    } else if (outcome?.status === 'invalid') {
      setError(outcome.error);
    }
  }

  async function remove() {
    if (
      (await perform(() => market.removeOwnPrice(coinId)))?.status === 'done'
    ) {
      onClose();
    }
  }

  return (
    <FormDialog
      title={t('dashboard.ownPrice.title', { symbol })}
      isDirty={text !== (stored ?? '')}
      onClose={onClose}
      footer={
        <Button
          label={t('dashboard.ownPrice.save')}
          busy={busy}
          onPress={save}
        />
      }>
      <Field
        autoFocus
        label={t('dashboard.ownPrice.field', { symbol })}
        hint={t('dashboard.ownPrice.hint')}
        keyboardType='decimal-pad'
        returnKeyType='done'
        value={text}
        onChangeText={typed => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
        error={error && fieldErrorText('priceInr', error)}
      />
      {stored === undefined ? null : (
        <Button
          kind='link'
          label={t('dashboard.ownPrice.remove')}
          onPress={remove}
        />
      )}
    </FormDialog>
  );
}
