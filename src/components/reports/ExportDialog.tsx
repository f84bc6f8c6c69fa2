import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { needsReading } from '../../core/reports/scheduleVda';
import { useChecks } from '../../hooks/useChecks';
import { useLedger } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import { counted } from '../../i18n/counted';
import type { TaxYear } from '../../models/book';
import type { Destination } from '../../services/files/types';
import type { Sent } from '../../stores/shareFile';
import { Text } from '../../styles';
import { Segmented } from '../Choice';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';
import { SendButtons } from '../SendButtons';
import { ReadingQuestion } from './ReadingQuestion';

export interface ExportFile {
  label: string;
  hint: string;
  send: (to: Destination) => Promise<Sent>;
}

interface ExportDialogProps {
  title: string;
  year: TaxYear;
  /** The user picks one. */
  files: readonly ExportFile[];
  onClose: () => void;
}

/** The step before any of a year's files leaves: what is in it, and what is still open. */
export function ExportDialog({
  title,
  year,
  files,
  onClose,
  children,
}: PropsWithChildren<ExportDialogProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useYearTax(year);
  const asks = useLedger(({ tables }) =>
    needsReading(totals, tables.yearChoices),
  );
  const { count } = useChecks({ year });
  const [picked, setPicked] = useState(0);
  const { hint, send } = files[picked]!;

  if (asks) {
    return (
      <Dialog title={t('reports.export.ask.title')} onClose={onClose}>
        <ReadingQuestion totals={totals} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<SendButtons send={send} onSent={onClose} />}>
      {files.length > 1 ? (
        <Segmented
          label={t('reports.export.format')}
          options={files.map(({ label }, value) => ({ value, label }))}
          value={picked}
          onChange={setPicked}
        />
      ) : null}
      <Text size={12} tone='muted'>
        {hint}
      </Text>
      {count > 0 ? (
        <Notice
          title={t('checks.count', counted(count))}
          text={t('reports.export.toCheck')}
          action={{
            label: t('reports.export.review'),
            onPress() {
              onClose();
              navigation.navigate('Problems', { year });
            },
          }}
        />
      ) : null}
      {children}
    </Dialog>
  );
}
