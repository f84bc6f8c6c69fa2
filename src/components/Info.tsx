import { clsx } from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touch, type Tone } from '../styles';
import { Dialog } from './Dialog';

interface InfoProps {
  /** What is explained. */
  title: string;
  /** One paragraph, or several. Children follow them. */
  text?: string | readonly string[];
  /** Beside a label: the target keeps its size, but takes only a line's room. */
  inline?: boolean;
  tone?: Tone;
}

/** An ⓘ that opens an explanation. */
export function Info({
  title,
  text = [],
  inline,
  tone = 'muted',
  children,
}: PropsWithChildren<InfoProps>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        aria-label={t('common.about', { title })}
        onPress={() => setOpen(true)}
        className={clsx(
          'items-center justify-center',
          inline && '-mx-2 -my-3 self-center',
        )}>
        <Icon name='information-outline' size={inline ? 16 : 22} tone={tone} />
      </Touch>
      {open ? (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {[text].flat().map(paragraph => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
          {children}
        </Dialog>
      ) : null}
    </>
  );
}
