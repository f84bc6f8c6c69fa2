import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalTurn } from '../hooks/useModalTurn';
import { Backdrop, TapShield, Text, ThemeScope } from '../styles';
import { Button, IconButton } from './Button';
import { DialogBody } from './DialogBody';
import { DialogToastSlot } from './Toasts';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays in view, below whatever scrolls and above the keyboard. */
  footer?: ReactNode;
}

const FILL = { flex: 1 };

/** A panel over the foot of the screen. Render it only while it is open. */
export function Dialog({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const visible = useModalTurn();
  const belowStatusBar = { paddingTop: top };
  const aboveHomeBar = { paddingBottom: bottom };
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <ThemeScope>
        <KeyboardAvoidingView behavior='padding' style={FILL}>
          <View
            className='flex-1 justify-end bg-black/60'
            style={belowStatusBar}>
            <Backdrop onPress={onClose} />
            <DialogToastSlot />
            <View
              className='shrink rounded-t-3xl border-t border-line bg-surface'
              style={aboveHomeBar}>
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
              <DialogBody>{children}</DialogBody>
              {footer ? (
                <View className='gap-2 px-4 pb-4'>{footer}</View>
              ) : null}
            </View>
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </ThemeScope>
    </Modal>
  );
}

interface ConfirmProps extends Omit<DialogProps, 'footer'> {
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
    <Dialog
      {...dialog}
      footer={
        <View className='flex-row flex-wrap-reverse gap-2'>
          <Button
            kind='secondary'
            className='max-w-full grow'
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialog.onClose}
          />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            className='max-w-full grow'
            label={confirmLabel}
            onPress={onConfirm}
            disabled={disabled}
            busy={busy}
          />
        </View>
      }>
      <Text>{message}</Text>
      {children}
    </Dialog>
  );
}
