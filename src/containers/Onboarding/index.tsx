import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { Text } from '../../styles';
import { Panel } from './Panel';

const PANELS = [
  { name: 'privacy', icon: 'shield-lock-outline' },
  { name: 'import', icon: 'tray-arrow-down' },
  { name: 'tax', icon: 'file-percent-outline' },
] as const;
const LAST = PANELS.length - 1;

export default function Onboarding() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { perform } = useAction();
  const { top, bottom } = useSafeAreaInsets();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [step, setStep] = useState(0);
  const clearOfBars = { paddingTop: top, paddingBottom: bottom };

  // Not animated: a tap during the slide would be lost.
  function turnPage() {
    setStep(step + 1);
    pager.current?.scrollTo({ x: (step + 1) * width, animated: false });
  }

  return (
    <View
      className='flex-1 bg-surface'
      style={clearOfBars}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text size={20} font='money' className='pt-5 text-center'>
        {t('common.appName')}
      </Text>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setStep(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {PANELS.map(({ name, icon }, index) => (
          <Panel
            key={name}
            icon={icon}
            title={t(`onboarding.${name}.title`)}
            body={t(`onboarding.${name}.body`)}
            width={width}
            shown={index === step}>
            {index === LAST ? (
              <Notice kind='info' text={t('common.disclaimer')} />
            ) : null}
          </Panel>
        ))}
      </ScrollView>
      <View className='gap-4 p-4'>
        <View
          role='img'
          aria-label={t('onboarding.step', {
            step: step + 1,
            steps: PANELS.length,
          })}
          className='flex-row justify-center gap-2'>
          {PANELS.map(({ name }, index) => (
            <View
              key={name}
              className={clsx(
                'h-2 rounded-full',
                index === step ? 'w-6 bg-accent' : 'w-2 bg-line',
              )}
            />
          ))}
        </View>
        {/* Keyed, so that a tap meant for one never reaches the other. */}
        {step < LAST ? (
          <Button key='next' label={t('onboarding.next')} onPress={turnPage} />
        ) : (
          <Button
            key='understand'
            label={t('onboarding.understand')}
            onPress={() =>
              perform(() => settings.save({ onboardingDone: true }))
            }
          />
        )}
      </View>
    </View>
  );
}
