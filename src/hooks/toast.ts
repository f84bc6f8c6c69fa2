import Toast from 'react-native-toast-message';

export interface ToastContent {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3500;
const LONG_MS = 9000;

export const showToast = (content: ToastContent): void =>
  Toast.show({
    type: 'pill',
    props: content,
    visibilityTime: content.action || content.isError ? LONG_MS : BRIEF_MS,
  });
