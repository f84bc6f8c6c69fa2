import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from './Card';

/** Rows' outlines, shown while they load. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View role='progressbar' aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View
            key={index}
            className='h-[60px] flex-row items-center gap-3 px-4'>
            <View className='h-8 w-8 rounded-full bg-line' />
            <View className='flex-1 gap-2'>
              <View className='h-3 w-1/2 rounded bg-line' />
              <View className='h-2 w-1/3 rounded bg-line' />
            </View>
            <View className='h-3 w-16 rounded bg-line' />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
