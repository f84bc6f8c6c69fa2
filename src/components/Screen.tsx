import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { createContext, useContext, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../styles';
import { IconButton } from './Button';
import { ToastSlot } from './Toasts';

interface ScreenProps {
  title: string;
  /** How the screen is left. A tab has no such button. */
  leave?: 'back' | 'close' | 'tab';
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the foot, below whatever scrolls and above the keyboard. */
  footer?: ReactNode;
}

const FootHeight = createContext(0);

export function Screen({
  title,
  leave = 'back',
  actions,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  // The header is drawn at once, and the content in steps that give way to taps.
  const hasOpened = useDeferredValue(true, false);
  const [footHeight, setFootHeight] = useState(0);
  const isTab = leave === 'tab';
  const clearOfBars = { paddingTop: top, paddingBottom: isTab ? 0 : bottom };
  return (
    <View className='flex-1 bg-surface' style={clearOfBars}>
      <View
        className={clsx(
          'min-h-16 flex-row items-center gap-1 pr-2',
          isTab ? 'pl-5' : 'pl-2',
        )}>
        {isTab ? null : (
          <IconButton
            icon={leave === 'back' ? 'arrow-left' : 'close'}
            label={t(`common.${leave}`)}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role='heading'
          size={20}
          font='bold'
          numberOfLines={2}
          className='flex-1'>
          {title}
        </Text>
        {actions}
      </View>
      <View className='flex-1 bg-canvas'>
        <FootHeight value={footHeight}>
          {hasOpened ? children : null}
        </FootHeight>
      </View>
      <KeyboardStickyView
        enabled={!isTab}
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) =>
          setFootHeight(nativeEvent.layout.height)
        }>
        <ToastSlot />
        {footer ? (
          <View className='gap-2 border-t border-line bg-surface p-4'>
            {footer}
          </View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

/** The gutters and gaps of a screen's content. */
export function Stack({ children }: PropsWithChildren) {
  return <View className='gap-3 p-4'>{children}</View>;
}

/** A screen's scrolling content, with an optional hero above the gutters. */
export function Body({
  hero,
  children,
  ...props
}: ScrollViewProps & { hero?: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps='handled' tabIndex={0} {...props}>
      {hero}
      <Stack>{children}</Stack>
    </ScrollView>
  );
}

/** Room for a field's hint or error. */
export const ABOVE_KEYBOARD = 48;

/** A body that keeps the focused field above the keyboard and the footer. */
export function FormBody({ children }: PropsWithChildren) {
  const footHeight = useContext(FootHeight);
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps='handled'
      bottomOffset={ABOVE_KEYBOARD + footHeight}>
      <Stack>{children}</Stack>
    </KeyboardAwareScrollView>
  );
}
