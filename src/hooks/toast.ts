import { createStore } from 'zustand/vanilla';
import { announce } from './useAnnounce';

export interface ToastContent {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ShownToast extends ToastContent {
  endsAt: number;
}

const BRIEF_MS = 3500;
const LONG_MS = 9000;

/** A toast outlives the screen that raised it. */
export const toastStore = createStore<{ toast?: ShownToast }>(() => ({}));

export function showToast(content: ToastContent): void {
  const { text, action, isError } = content;
  const endsAt = Date.now() + (action || isError ? LONG_MS : BRIEF_MS);
  toastStore.setState({ toast: { ...content, endsAt } });
  announce(action ? `${text}. ${action.label}` : text);
}

export const endToast = (ended: ShownToast): void =>
  toastStore.setState(({ toast }) => ({
    toast: toast === ended ? undefined : toast,
  }));
