import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DATE_LENGTH,
  MINUTE_LENGTH,
  pickedInstant,
  wallClock,
} from '../core/calendar';
import { formatDate } from '../core/format';
import { useScheme } from '../styles';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { fieldBox, Labelled } from './Field';

export function DateTimeField({
  label,
  value,
  onChange,
  mode = 'datetime',
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const colors = { colorScheme: useScheme() };
  // A half-typed date has no instant, so its text and the last time are kept.
  const [draft, setDraft] = useState({ text: '', previous: value });
  const previous = value || draft.previous;
  const hasTime = mode === 'datetime';
  const length = hasTime ? MINUTE_LENGTH : DATE_LENGTH;
  // A browser may put the month first, so the date is also spelled out.
  const spelled = value && `${formatDate(value)}, `;
  return (
    <Labelled
      label={label}
      hint={spelled + t('trades.time.zone')}
      error={error}>
      <input
        type={hasTime ? 'datetime-local' : 'date'}
        aria-label={label}
        value={value ? wallClock(value).slice(0, length) : draft.text}
        onChange={({ target: { value: text } }) => {
          setDraft({ text, previous });
          onChange(pickedInstant(text, previous));
        }}
        style={colors}
        className={clsx(
          fieldBox(error),
          'box-border w-full border-solid font-text text-[16px] text-ink',
        )}
      />
    </Labelled>
  );
}
