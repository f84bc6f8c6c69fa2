import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { FormDialog } from '../../components/Discard';
import { Field } from '../../components/Field';
import { DAY_MS, indiaDate, toEpochMs, toInstant } from '../../core/calendar';
import { MAX_CUSTOM, MAX_TITLE, type CustomErrors } from '../../core/reminders';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import type { LeadDays } from '../../models/reminder';
import type { Added } from '../../stores/reminders';
import { LeadChoice } from './LeadChoice';

export function AddDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { reminders, services } = useStores();
  const { perform, busy } = useAction();
  const [title, setTitle] = useState('');
  const [due, setDue] = useState(() =>
    toInstant(toEpochMs(services.clock.now()) + 7 * DAY_MS),
  );
  const [leadDays, setLeadDays] = useState<LeadDays>(1);
  const [outcome, setOutcome] = useState<Added>();

  async function save() {
    const dueDate = due && indiaDate(due);
    const added = await perform(() =>
      reminders.add({ title, dueDate, leadDays }),
    );
    setOutcome(added);
    if (added?.status === 'done') {
      onClose();
    }
  }

  function errorOf(field: keyof CustomErrors) {
    const error = outcome?.status === 'invalid' && outcome.errors[field];
    return error
      ? t(`settings.reminders.error.${error}`, {
          maxTitle: MAX_TITLE,
          maxCustom: MAX_CUSTOM,
        })
      : undefined;
  }

  return (
    <FormDialog
      title={t('settings.reminders.add')}
      isDirty={title.trim() !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('settings.reminders.save')}
          busy={busy}
          onPress={save}
        />
      }>
      <Field
        label={t('settings.reminders.name')}
        value={title}
        onChangeText={text => {
          setTitle(text);
          setOutcome(undefined);
        }}
        error={errorOf('title')}
      />
      <DateTimeField
        mode='date'
        label={t('settings.reminders.dueDate')}
        value={due}
        onChange={instant => {
          setDue(instant);
          setOutcome(undefined);
        }}
        error={errorOf('dueDate')}
      />
      <LeadChoice
        label={t('settings.reminders.lead')}
        value={leadDays}
        onChange={setLeadDays}
      />
    </FormDialog>
  );
}
