import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { shieldTap } from './TapShield';

const shielded =
  (onPress: PressableProps['onPress']): PressableProps['onPress'] =>
  event => {
    shieldTap(event);
    return onPress?.(event);
  };

/** A thumb-sized target that shows when it is pressed. */
export function Touch({
  className,
  role = 'button',
  onPress,
  ...props
}: PressableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={shielded(onPress)}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
    />
  );
}

/** The room around a panel, which closes it. Screen readers use its close button. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={shielded(onPress)}
      className='min-h-12 grow'
    />
  );
}
