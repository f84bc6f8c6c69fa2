import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type { ToastContent } from '../hooks/toast';
import { Icon, Text, Touch } from '../styles';

function Pill({ isVisible, hide, props }: ToastConfigParams<ToastContent>) {
  const { text, isError, action } = props;
  return isVisible ? (
    <View
      role='alert'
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
const ABOVE_TABS_AND_FOOTERS = 96;

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={LAYOUTS}
      position='bottom'
      bottomOffset={bottom + ABOVE_TABS_AND_FOOTERS}
    />
  );
}
