import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** A thumb-sized target that shows when it is pressed. */
export function Touch({
  className,
  role = 'button',
  ...props
}: PressableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      className={clsx(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
    />
  );
}
