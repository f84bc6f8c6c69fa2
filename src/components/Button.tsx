import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';
import {
  Icon,
  Text,
  Touch,
  useColors,
  type IconName,
  type Tone,
} from '../styles';

const KINDS = {
  primary: { box: 'min-h-[52px] bg-accent px-4', tone: 'on-accent', size: 16 },
  secondary: {
    box: 'min-h-[52px] border border-line bg-surface px-4',
    tone: 'ink',
    size: 16,
  },
  danger: {
    box: 'min-h-[52px] border border-loss bg-surface px-4',
    tone: 'loss',
    size: 16,
  },
  tinted: { box: 'bg-wash px-3', tone: 'wash-ink', size: 14 },
  link: { box: 'px-2', tone: 'wash-ink', size: 14 },
} as const;

interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone is not clear. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  className,
}: ButtonProps) {
  const { box, tone, size } = KINDS[kind];
  const colors = useColors();
  return (
    <Touch
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-xl py-1.5',
        box,
        className,
      )}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        size={size}
        font='bold'
        tone={tone}
        className={clsx('shrink text-center', kind === 'link' && 'underline')}>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps) {
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      className='items-center justify-center'>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}
