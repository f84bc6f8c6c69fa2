import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormDialog } from '../../../components/Discard';
import { ExchangeField } from '../../../components/ExchangeField';

interface ExchangeDialogProps {
  initial: string;
  onUse: (name: string) => void;
  onClose: () => void;
}

export function ExchangeDialog({
  initial,
  onUse,
  onClose,
}: ExchangeDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initial);
  return (
    <FormDialog
      isDirty={name !== initial}
      title={t('reading.table.nameExchange')}
      onClose={onClose}
      footer={
        <Button
          label={t('reading.table.useName')}
          onPress={() => {
            onClose();
            onUse(name.trim());
          }}
        />
      }>
      <ExchangeField value={name} onChange={setName} />
    </FormDialog>
  );
}
