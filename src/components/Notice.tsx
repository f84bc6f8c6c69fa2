import { clsx } from 'clsx';
import { View } from 'react-native';
import { useAnnounce } from '../hooks/useAnnounce';
import { Icon, Text, type IconName } from '../styles';
import { Button } from './Button';

const KINDS = {
  warning: { box: 'bg-wash', tone: 'wash-ink', icon: 'alert-outline' },
  info: {
    box: 'border border-line bg-surface',
    tone: 'muted',
    icon: 'information-outline',
  },
  error: {
    box: 'border border-loss bg-surface',
    tone: 'loss',
    icon: 'alert-circle-outline',
  },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A banner in a screen's flow. */
export function Notice({
  kind = 'warning',
  icon,
  title,
  text,
  action,
}: NoticeProps) {
  const { box, tone, icon: usualIcon } = KINDS[kind];
  const spoken = title ? `${title}. ${text}` : text;
  useAnnounce(kind === 'error' ? spoken : undefined);
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      className={clsx('flex-row items-center gap-2.5 rounded-xl p-3', box)}>
      <Icon name={icon ?? usualIcon} size={20} tone={tone} />
      <View className='flex-1 flex-row flex-wrap items-center gap-x-2.5'>
        <View className='grow basis-[150px]'>
          {title ? (
            <Text font='bold' tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text size={12} tone={tone}>
            {text}
          </Text>
        </View>
        {action ? (
          <Button kind='link' className='ml-auto max-w-full' {...action} />
        ) : null}
      </View>
    </View>
  );
}
