import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touch, type IconName } from '../styles';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A switch between a few views, as wide as its parent. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='flex-row flex-wrap rounded-lg bg-line px-1'>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Touch
            key={option.label}
            role='radio'
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className='flex-auto py-1'>
            <View
              className={clsx(
                'grow items-center justify-center rounded-lg px-2',
                checked && 'bg-accent',
              )}>
              <Text
                font='bold'
                tone={checked ? 'on-accent' : 'ink'}
                className='text-center'>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Narrow, and outlined only when selected. */
  compact?: boolean;
  locked?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio';
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  compact,
  locked,
  icon,
  role,
  spokenLabel,
}: ChipProps) {
  const tone = selected ? 'surface' : 'ink';
  const outlined = [
    'border pl-3.5',
    icon ? 'pr-2' : 'pr-3.5',
    selected ? 'border-ink' : 'border-line bg-surface',
  ];
  return (
    <Touch
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'radio' ? selected : undefined}
      onPress={onPress}
      className='max-w-full justify-center'>
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center rounded-full',
          compact ? 'gap-1 px-2' : outlined,
          selected && 'bg-ink',
        )}>
        <Text font='bold' tone={tone} numberOfLines={1} className='shrink'>
          {label}
        </Text>
        {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
        {locked ? <Icon name='lock-outline' size={14} tone='wash-ink' /> : null}
      </View>
    </Touch>
  );
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** For short periods, side by side. */
  compact?: boolean;
  isLocked?: (value: Value) => boolean;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  compact,
  isLocked,
}: ChipsProps<Value>) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className={clsx(
        'shrink flex-row flex-wrap',
        compact ? 'justify-center' : 'gap-x-2',
      )}>
      {options.map(option => (
        <Chip
          key={option.label}
          role='radio'
          label={option.label}
          selected={option.value === value}
          compact={compact}
          locked={isLocked?.(option.value)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
