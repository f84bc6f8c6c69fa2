import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touch } from '../styles';
import type { ChoiceProps } from './Choice';

interface RangeChipsProps<Value> extends ChoiceProps<Value> {
  isLocked?: (value: Value) => boolean;
}

/** Short periods side by side, with only the chosen one outlined. */
export function RangeChips<Value>({
  label,
  options,
  value,
  onChange,
  isLocked,
}: RangeChipsProps<Value>) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='shrink flex-row flex-wrap justify-center'>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touch
            key={option.label}
            role='radio'
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className='justify-center'>
            <View
              className={clsx(
                'min-h-9 flex-row items-center justify-center gap-1 rounded-full px-2',
                checked && 'bg-ink',
              )}>
              <Text font='bold' tone={checked ? 'surface' : 'ink'}>
                {option.label}
              </Text>
              {isLocked?.(option.value) ? (
                <Icon name='lock-outline' size={14} tone='wash-ink' />
              ) : null}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
