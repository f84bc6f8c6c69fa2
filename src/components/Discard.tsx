import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../styles';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface DiscardProps {
  onDiscard: () => void;
  onKeep: () => void;
}

function Question({ onDiscard, onKeep }: DiscardProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('common.discard.text')}</Text>
      <Button
        kind='danger'
        label={t('common.discard.confirm')}
        onPress={onDiscard}
      />
      <Button
        kind='secondary'
        label={t('common.discard.keep')}
        onPress={onKeep}
      />
    </>
  );
}

/** Asks before a screen's typed text is lost. */
export function DiscardDialog(props: DiscardProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('common.discard.title')} onClose={props.onKeep}>
      <Question {...props} />
    </Dialog>
  );
}

/** A dialog that asks before it closes on typed text. */
export function FormDialog({
  title,
  isDirty,
  onClose,
  footer,
  children,
}: PropsWithChildren<DialogProps & { isDirty: boolean }>) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  // One Dialog serves both, since iOS cannot show a modal while another is closing.
  return (
    <Dialog
      title={asking ? t('common.discard.title') : title}
      footer={asking ? undefined : footer}
      onClose={isDirty ? () => setAsking(!asking) : onClose}>
      {asking ? (
        <Question onDiscard={onClose} onKeep={() => setAsking(false)} />
      ) : (
        children
      )}
    </Dialog>
  );
}
