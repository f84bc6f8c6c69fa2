import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ExportDialog } from '../../components/reports/ExportDialog';
import { VdaSummary } from '../../components/reports/VdaSummary';
import type { ReturnSheet } from '../../core/reports/returnSheet';
import { useStores } from '../../hooks/useStores';
import { useYearTax } from '../../hooks/useYearTax';
import type { TaxYear } from '../../models/book';
import { returnOf } from '../../reports/scheduleVda';

const FORMATS = ['csv', 'json'] as const;

export function Export({
  year,
  sheet,
}: {
  year: TaxYear;
  sheet?: ReturnSheet;
}) {
  const { t } = useTranslation();
  const { reports } = useStores();
  const { form } = useYearTax(year).choices;
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        icon='export-variant'
        label={t('reports.vda.export')}
        onPress={() => setOpen(true)}
      />
      {isOpen ? (
        <ExportDialog
          title={t('reports.vda.name')}
          year={year}
          files={FORMATS.map(format => ({
            label: t(`reports.vda.${format}`),
            hint: t(`reports.vda.${format}Hint`, returnOf(year, form)),
            send: to => reports.sendScheduleVda(year, format, to),
          }))}
          onClose={close}>
          <VdaSummary sheet={sheet} onLeave={close} />
        </ExportDialog>
      ) : null}
    </>
  );
}
