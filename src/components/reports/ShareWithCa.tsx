import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { returnSheet } from '../../core/reports/returnSheet';
import { rulesFor } from '../../core/tax';
import { useUpgrade } from '../../hooks/useAction';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useReportWork } from '../../hooks/useReportWork';
import { useStores } from '../../hooks/useStores';
import type { TaxYear } from '../../models/book';
import { Button } from '../Button';
import { ExportDialog, type ExportFile } from './ExportDialog';
import { VdaSummary } from './VdaSummary';

function PackDialog({ year, onClose }: { year: TaxYear; onClose: () => void }) {
  const { t } = useTranslation();
  const { reports } = useStores();
  const sheet = useReportWork(returnSheet, year);
  const pack: ExportFile = {
    label: t('reports.pack.name'),
    hint: t('reports.pack.hint'),
    send: to => reports.sendPack(year, to),
  };
  return (
    <ExportDialog
      title={pack.label}
      year={year}
      files={[pack]}
      onClose={onClose}>
      {rulesFor(year) ? <VdaSummary sheet={sheet} onLeave={onClose} /> : null}
    </ExportDialog>
  );
}

/** The button for the CA pack. A free user goes through the Paywall first. */
export function ShareWithCa({ year }: { year: TaxYear }) {
  const { t } = useTranslation();
  const isLocked = useIsLocked('caPack');
  const upgrade = useUpgrade();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('reports.pack.share')}
        onPress={async () => setOpen(!isLocked || (await upgrade('caPack')))}
      />
      {isOpen && !isLocked ? (
        <PackDialog year={year} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}
