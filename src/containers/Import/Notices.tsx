import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { yearLabel } from '../../core/calendar';
import { FREE_ALLOWANCE } from '../../core/entitlements';
import { gapsOpenedBy } from '../../core/import';
import { hasSample } from '../../core/import/sample';
import { useIsPro, useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportPreview } from '../../stores/imports';

const yearsText = (checks: readonly { year: number }[]) =>
  Array.from(new Set(checks.map(({ year }) => yearLabel(year))))
    .sort()
    .join(', ');

/** What to know about the files before confirming. */
export function Notices({
  preview,
  onSeeRates,
}: {
  preview: ImportPreview;
  onSeeRates: () => void;
}) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const tables = useLedger(ledger => ledger.tables);
  const { counts, reading, reaching, charged, rates } = preview;
  const { files, tds } = gapsOpenedBy(
    preview.files.map(({ summary }) => summary),
    tables,
  );
  const feeless = reading.tables.find(({ layout }) => layout.hidesFee)?.layout;

  const warnings = [
    counts.leftOut > 0 && t('imports.willLeaveOut', counted(counts.leftOut)),
    reaching &&
      !isPro &&
      t('imports.overCoinLimit', {
        ...counted(reaching),
        limit: FREE_ALLOWANCE.coins,
      }),
    files[0] &&
      t('imports.missingFile', {
        report: files[0].report,
        source: files[0].exchange,
        years: yearsText(files),
      }),
    tds[0] &&
      t('imports.missingTds', { file: tds[0].fileName, years: yearsText(tds) }),
  ];
  const facts = [
    charged.length > 0 && t('imports.charged', counted(charged.length)),
    hasSample(tables) && t('imports.replacesSample'),
    feeless &&
      counts.new > 0 &&
      t('imports.hidesFee', { report: feeless.report, source: feeless.source }),
    reading.unreadSheets.length > 0 &&
      t('imports.unreadSheets', { names: reading.unreadSheets.join(', ') }),
  ];
  return (
    <>
      {preview.passesSizeLimit ? (
        <Notice kind='error' text={t('common.fault.ledgerFull')} />
      ) : null}
      {warnings.map(text => (text ? <Notice key={text} text={text} /> : null))}
      {rates.some(({ source }) => source === 'estimate') ? (
        <Notice
          kind='info'
          text={t('imports.estimates')}
          action={{ label: t('imports.seeRates'), onPress: onSeeRates }}
        />
      ) : null}
      {facts.map(text =>
        text ? <Notice key={text} kind='info' text={text} /> : null,
      )}
    </>
  );
}
