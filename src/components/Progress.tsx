import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '../hooks/useStores';

function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  const filled = { width: `${percent}%` } as const;
  return (
    <View
      role='progressbar'
      aria-label={label}
      aria-valuenow={percent}
      className='h-1 overflow-hidden rounded-full bg-line'>
      <View className='h-1 bg-accent' style={filled} />
    </View>
  );
}

/** Along the top of every screen while long work runs. */
export function ActivityBar() {
  const { t } = useTranslation();
  const progress = useStore(useStores().activity, state => state.progress);
  const belowStatusBar = { top: useSafeAreaInsets().top };
  return progress === null ? null : (
    <View className='absolute inset-x-0' style={belowStatusBar}>
      <ProgressBar fraction={progress} label={t('common.working')} />
    </View>
  );
}
