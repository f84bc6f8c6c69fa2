import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, ThemeScope } from '../styles';
import { Button, IconButton } from './Button';

export interface DialogProps {
  title: string;
  onClose: () => void;
}

const FILL = { flex: 1 };

/** A panel over the foot of the screen. Render it only while it is open. */
export function Dialog({
  title,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const clearOfBars = { marginTop: top, paddingBottom: bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <ThemeScope>
        <KeyboardAvoidingView behavior='padding' style={FILL}>
          <View className='flex-1 justify-end bg-black/60'>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className='min-h-12 grow'
            />
            <View
              className='shrink rounded-t-3xl border-t border-line bg-surface'
              style={clearOfBars}>
              <View className='flex-row items-center py-2 pl-4 pr-2'>
                <Text role='heading' size={20} font='bold' className='flex-1'>
                  {title}
                </Text>
                <IconButton
                  icon='close'
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView keyboardShouldPersistTaps='handled'>
                <View className='gap-3 px-4 pb-4'>{children}</View>
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

interface ConfirmProps extends DialogProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Confirm({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  disabled,
  busy,
  children,
  ...dialog
}: PropsWithChildren<ConfirmProps>) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      <Text>{message}</Text>
      {children}
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        disabled={disabled}
        busy={busy}
      />
      <Button
        kind='secondary'
        label={cancelLabel ?? t('common.cancel')}
        onPress={dialog.onClose}
      />
    </Dialog>
  );
}
