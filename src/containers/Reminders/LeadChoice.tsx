import { useTranslation } from 'react-i18next';
import { Chips, type ChoiceProps } from '../../components/Choice';
import { Labelled } from '../../components/Field';
import { LEAD_DAYS } from '../../core/reminders';
import type { LeadDays } from '../../models/reminder';

export function LeadChoice(props: Omit<ChoiceProps<LeadDays>, 'options'>) {
  const { t } = useTranslation();
  return (
    <Labelled label={t('settings.reminders.lead')}>
      <Chips
        {...props}
        options={LEAD_DAYS.map(count => ({
          value: count,
          label: t('settings.reminders.days', { count }),
        }))}
      />
    </Labelled>
  );
}
