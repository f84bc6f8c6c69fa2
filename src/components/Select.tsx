import { useState } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '../core/format';
import { Icon, Text, Touch } from '../styles';
import { Chip, type ChoiceProps } from './Choice';
import { Dialog } from './Dialog';

interface SelectProps<Value> extends ChoiceProps<Value> {
  /** Fills the chip, as for a filter that is in use. */
  highlighted?: boolean;
  /** A quiet caption in place of the chip, as over a list. */
  plain?: boolean;
  /** On the chip while nothing is chosen. */
  placeholder?: string;
}

/** A chip that shows the chosen option and opens the list of them. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  highlighted,
  plain,
  placeholder,
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const shown =
    options.find(option => option.value === value)?.label ?? NO_VALUE;
  return (
    <>
      {plain ? (
        <Touch
          aria-label={`${label}: ${shown}`}
          onPress={() => setOpen(true)}
          className='flex-row items-center'>
          <Text size={12} font='strong' tone='muted'>
            {shown}
          </Text>
          <Icon name='menu-down' size={18} tone='muted' />
        </Touch>
      ) : (
        <Chip
          label={value === undefined ? placeholder ?? shown : shown}
          spokenLabel={`${label}: ${shown}`}
          icon='menu-down'
          selected={highlighted}
          onPress={() => setOpen(true)}
        />
      )}
      {open ? (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <View role='radiogroup' aria-label={label}>
            {options.map((option, index) => (
              <Touch
                key={index}
                role='radio'
                aria-checked={option.value === value}
                className='min-h-12 flex-row items-center gap-3'
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}>
                <Text
                  size={16}
                  font={option.value === value ? 'bold' : 'text'}
                  className='flex-1'>
                  {option.label}
                </Text>
                {option.value === value ? (
                  <Icon name='check' size={20} />
                ) : null}
              </Touch>
            ))}
          </View>
        </Dialog>
      ) : null}
    </>
  );
}
