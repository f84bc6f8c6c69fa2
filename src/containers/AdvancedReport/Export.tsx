import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ExportDialog } from '../../components/reports/ExportDialog';
import { useStores } from '../../hooks/useStores';
import type { TaxYear } from '../../models/book';

const FORMATS = ['html', 'csv'] as const;

export function Export({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const { reports } = useStores();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        icon='export-variant'
        label={t('reports.advanced.export')}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <ExportDialog
          title={t('reports.advanced.name')}
          year={year}
          files={FORMATS.map(format => ({
            label: t(`reports.advanced.${format}`),
            hint: t(`reports.advanced.${format}Hint`),
            send: to => reports.sendReport(year, format, to),
          }))}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
