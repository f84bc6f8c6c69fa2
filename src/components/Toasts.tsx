import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { create, useStore } from 'zustand';
import {
  endToast,
  toastStore,
  type ShownToast,
  type ToastContent,
} from '../hooks/toast';
import { Icon, Text, Touch } from '../styles';

type PillProps = ToastContent & Pick<ViewProps, 'onLayout'>;

function Pill({ isVisible, hide, props }: ToastConfigParams<PillProps>) {
  const { text, isError, action, onLayout } = props;
  return isVisible ? (
    <View
      role='alert'
      onLayout={onLayout}
      className='min-h-11 max-w-[92%] flex-row items-center gap-2 rounded-3xl bg-ink px-4'>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        size={18}
        tone='surface'
      />
      <Text tone='surface' className='shrink py-2'>
        {text}
      </Text>
      {action ? (
        <Touch
          className='items-center justify-center px-1'
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text font='bold' tone='surface' className='underline'>
            {action.label}
          </Text>
        </Touch>
      ) : null}
    </View>
  ) : null;
}

const LAYOUTS: ToastConfig = { pill: params => <Pill {...params} /> };
const ONE_LINE = 44;
const GAP = 8;

interface StripProps {
  toast: ShownToast;
  below?: number;
  className?: string;
}

/** The toast floats in a strip of its own height, so it covers nothing. */
function Strip({ toast, below = 0, className }: StripProps) {
  const [pillHeight, setPillHeight] = useState(ONE_LINE);
  useEffect(() => {
    const props: PillProps = {
      ...toast,
      onLayout: ({ nativeEvent }) => setPillHeight(nativeEvent.layout.height),
    };
    Toast.show({
      type: 'pill',
      props,
      visibilityTime: Math.max(1, toast.endsAt - Date.now()),
      onHide: () => endToast(toast),
    });
  }, [toast]);
  const room = { height: pillHeight + 2 * GAP + below };
  return (
    <View className={clsx('overflow-hidden', className)} style={room}>
      <Toast
        config={LAYOUTS}
        position='bottom'
        bottomOffset={GAP + below}
        avoidKeyboard={false}
      />
    </View>
  );
}

// The latest comes first, and shows the toast.
const useOfferedSlots = create<readonly string[]>(() => []);
const useToast = () => useStore(toastStore, state => state.toast);

function Slot({ className }: { className?: string }) {
  const id = useId();
  const isChosen = useOfferedSlots(slots => slots[0] === id);
  const toast = useToast();
  useLayoutEffect(() => {
    useOfferedSlots.setState(slots => [id, ...slots], true);
    return () =>
      useOfferedSlots.setState(slots => slots.filter(s => s !== id), true);
  }, [id]);
  return toast && isChosen ? (
    <Strip toast={toast} className={className} />
  ) : null;
}

/** Where a screen shows toasts while it has the focus. */
export function ToastSlot() {
  return useIsFocused() ? (
    <Slot className='border-t border-line bg-canvas' />
  ) : null;
}

/** A dialog covers its screen's slot, so it shows the toasts raised while it is open. */
export function DialogToastSlot() {
  const toast = useToast();
  const [earlier] = useState(toast);
  return toast && toast !== earlier ? <Slot /> : null;
}

/** At the foot of the app, for the screens that have no slot. */
export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  const hasSlot = useOfferedSlots(slots => slots.length > 0);
  const toast = useToast();
  return toast && !hasSlot ? (
    <Strip toast={toast} below={bottom} className='bg-canvas' />
  ) : null;
}
