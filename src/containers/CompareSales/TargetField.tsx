import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { groupDigits } from '../../core/format';
import type { AmountError } from '../../core/money';
import { useAnnounce } from '../../hooks/useAnnounce';
import { HEADING_SCALE, Text } from '../../styles';

interface TargetFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: AmountError;
}

const MOST_CHARACTERS = 16;

/** Commas follow the digits, so that deleting one digit leaves a good number. */
function regrouped(typed: string) {
  const bare = typed.replace(/[₹,\s]/g, '');
  return /^\d+\.?\d*$/.test(bare)
    ? groupDigits(bare.replace(/^0+(?=\d)/, ''))
    : bare;
}

/** The headline figure, which is typed. */
export function TargetField({ value, onChange, error }: TargetFieldProps) {
  const { t } = useTranslation();
  const label = t('simulator.compare.amount');
  const message =
    error && error !== 'required'
      ? t(`common.fieldError.${error}`, { field: t('simulator.compare.field') })
      : undefined;
  useAnnounce(message);
  return (
    <View className='gap-1 bg-surface px-8 pb-4'>
      <Text size={12} tone='muted' className='text-center'>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        inputMode='decimal'
        returnKeyType='done'
        selectTextOnFocus
        maxLength={MOST_CHARACTERS}
        maxFontSizeMultiplier={HEADING_SCALE}
        value={`₹${value}`}
        onChangeText={text => onChange(regrouped(text))}
        className='min-h-14 border-b border-line p-0 text-center font-money text-[36px] text-ink'
      />
      {message ? (
        <Text role='alert' size={12} tone='loss' className='text-center'>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
