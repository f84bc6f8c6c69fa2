import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import {
  MINUTE_LENGTH,
  pickedInstant,
  toEpochMs,
  wallClock,
} from '../core/calendar';
import { formatDate, formatTime } from '../core/format';
import { Text, Touch, useScheme } from '../styles';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { fieldBox, Labelled } from './Field';

/** The phone's own pickers, held to India time wherever the phone is. */
export function DateTimeField({
  label,
  value,
  onChange,
  mode = 'datetime',
  error,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const picker = {
    value: value ? new Date(toEpochMs(value)) : new Date(),
    timeZoneName: 'Asia/Kolkata',
    onValueChange: (_: unknown, date: Date) => {
      const picked = wallClock(date.toISOString()).slice(0, MINUTE_LENGTH);
      onChange(pickedInstant(picked, value));
    },
  };

  // Android has one dialog for the date and another for the time.
  const opener = (part: 'date' | 'time', name: string, shown: string) => (
    <Touch
      aria-label={`${name}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode: part })}
      className={clsx(fieldBox(error), 'flex-auto justify-center')}>
      <Text size={16}>{shown}</Text>
    </Touch>
  );

  const hasTime = mode === 'datetime';
  return (
    <Labelled
      label={label}
      hint={hasTime ? t('trades.time.zone') : undefined}
      error={error}>
      {Platform.OS === 'ios' ? (
        <View className='min-h-12 flex-row items-center'>
          <DateTimePicker
            {...picker}
            mode={mode}
            display='compact'
            themeVariant={scheme}
            accessibilityLabel={label}
          />
        </View>
      ) : (
        <View className='flex-row gap-3'>
          {opener('date', label, value && formatDate(value))}
          {hasTime &&
            opener('time', t('trades.time.time'), value && formatTime(value))}
        </View>
      )}
    </Labelled>
  );
}
