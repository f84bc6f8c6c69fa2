import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../hooks/toast';
import { useAction } from '../hooks/useAction';
import type { Delivery, Destination } from '../services/files/types';
import type { Sent } from '../stores/shareFile';
import { Button } from './Button';

interface SendButtonsProps {
  /** A store's action that ends in `sendFile`. */
  send: (to: Destination) => Promise<Sent>;
  /** Names the file to screen readers, on a screen that offers several. */
  what?: string;
  onSent?: (delivery: Exclude<Delivery, 'cancelled'>) => void;
  disabled?: boolean;
}

/** The two ways out for a file. Many Android share sheets cannot save one. */
export function SendButtons({
  send,
  what,
  onSent,
  disabled,
}: SendButtonsProps) {
  const { t } = useTranslation();
  const { perform, busy } = useAction();
  const [chosen, setChosen] = useState<Destination>();

  async function sendTo(to: Destination) {
    setChosen(to);
    const sent = await perform(() => send(to));
    if (sent?.status !== 'done' || sent.value === 'cancelled') {
      return;
    }
    if (sent.value === 'saved') {
      showToast({ text: t('common.file.saved') });
    }
    onSent?.(sent.value);
  }

  const buttonFor = (to: Destination) => ({
    label: t(`common.file.${to}`),
    spokenLabel: what && `${t(`common.file.${to}`)}: ${what}`,
    className: 'max-w-full grow',
    busy: busy && chosen === to,
    disabled: disabled || (busy && chosen !== to),
    onPress: () => sendTo(to),
  });

  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button kind='secondary' icon='tray-arrow-down' {...buttonFor('save')} />
      <Button icon='export-variant' {...buttonFor('share')} />
    </View>
  );
}
