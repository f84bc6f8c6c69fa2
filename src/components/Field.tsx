import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnounce } from '../hooks/useAnnounce';
import { Text, useColors } from '../styles';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, with its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<LabelledProps>) {
  useAnnounce(error);
  const below = error ?? hint;
  return (
    <View className='gap-1'>
      <Text size={12} font='strong' tone='muted'>
        {label}
      </Text>
      {children}
      {below ? (
        <Text
          role={error ? 'alert' : undefined}
          size={12}
          tone={error ? 'loss' : 'muted'}>
          {below}
        </Text>
      ) : null}
    </View>
  );
}

/** The box of a field, for controls that should look like one. */
export const fieldBox = (error?: string): string =>
  clsx(
    'min-h-12 rounded-lg border bg-surface px-3 py-2',
    error ? 'border-loss' : 'border-line',
  );

export function Field({
  label,
  hint,
  error,
  ...props
}: LabelledProps & TextInputProps) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        // iOS's number pad has no other way to close.
        returnKeyType={props.multiline ? undefined : 'done'}
        placeholderTextColor={useColors().muted}
        {...props}
        className={clsx(fieldBox(error), 'font-text text-[16px] text-ink')}
      />
    </Labelled>
  );
}
