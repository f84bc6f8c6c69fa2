import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import type { ChoiceProps } from '../../components/Choice';
import { Icon, Text, Touch } from '../../styles';

interface QuestionProps<Value> extends ChoiceProps<Value> {
  hint: string;
  /** What an answer means for this year. */
  detailOf?: (value: Value) => string | undefined;
}

export function Question<Value>({
  label,
  hint,
  options,
  value,
  onChange,
  detailOf,
}: QuestionProps<Value>) {
  return (
    <View className='mt-2 gap-2'>
      <View>
        <Text role='heading' size={16} font='bold'>
          {label}
        </Text>
        <Text size={12} tone='muted'>
          {hint}
        </Text>
      </View>
      <View role='radiogroup' aria-label={label}>
        <RowGroup>
          {options.map(option => {
            const isChosen = option.value === value;
            const detail = detailOf?.(option.value);
            return (
              <Touch
                key={option.label}
                role='radio'
                aria-checked={isChosen}
                onPress={() => onChange(option.value)}
                className='flex-row items-center gap-3 px-4 py-2.5'>
                <Icon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={22}
                  tone={isChosen ? 'ink' : 'muted'}
                />
                <View className='flex-1'>
                  <Text font='strong'>{option.label}</Text>
                  {detail ? (
                    <Text size={12} tone='muted'>
                      {detail}
                    </Text>
                  ) : null}
                </View>
              </Touch>
            );
          })}
        </RowGroup>
      </View>
    </View>
  );
}
