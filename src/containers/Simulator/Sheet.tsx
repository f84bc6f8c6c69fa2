import BottomSheet, {
  createBottomSheetScrollableComponent,
  SCROLLABLE_TYPE,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { ABOVE_KEYBOARD } from '../../components/Screen';
import { ToastSlot } from '../../components/Toasts';
import { Backdrop, TapShield, Text, useColors } from '../../styles';

const SNAP_POINTS = ['92%'];

// The sheet itself makes room for the keyboard only for its own kind of input.
const FormScrollView = createBottomSheetScrollableComponent<
  BottomSheetScrollViewMethods,
  KeyboardAwareScrollViewProps
>(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(KeyboardAwareScrollView),
);

// The library's own background and handle tell screen readers they are sliders.
const Grip = () => (
  <View className='my-2.5 h-1 w-8 self-center rounded-full bg-muted' />
);
const Panel = ({ style }: BottomSheetBackgroundProps) => (
  <View pointerEvents='none' style={style} />
);

/** A route drawn as a bottom sheet over the screen that opened it. */
export function Sheet({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action: ReactNode }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { surface } = useColors();
  const panel = { backgroundColor: surface, borderRadius: 24 };
  const clearOfBar = { marginBottom: bottom };
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <View className='flex-1 bg-black/60'>
      <Backdrop onPress={close} />
      <BottomSheet
        accessible={false}
        accessibilityRole='none'
        snapPoints={SNAP_POINTS}
        topInset={top}
        enableDynamicSizing={false}
        enablePanDownToClose
        backgroundComponent={Panel}
        backgroundStyle={panel}
        handleComponent={Grip}
        onClose={close}>
        <View className='flex-row items-center pl-4 pr-2'>
          <Text role='heading' size={20} font='bold' className='flex-1'>
            {title}
          </Text>
          {action}
          <IconButton icon='close' label={t('common.close')} onPress={close} />
        </View>
        <ToastSlot />
        <FormScrollView
          bottomOffset={ABOVE_KEYBOARD}
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'>
          <View className='gap-3 px-4 pb-4' style={clearOfBar}>
            {children}
          </View>
        </FormScrollView>
      </BottomSheet>
      <TapShield />
    </View>
  );
}
