import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { coindcxInsta } from '../../core/import';
import { useIsPro, useLedger, useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportPreview } from '../../stores/imports';

/** What to know about the files before confirming. */
export function Notices({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { tables, counts, repeats, unreadSheets } = preview;
  const isPro = useIsPro();
  const { imports } = useStores();
  const batches = useLedger(ledger => ledger.tables.importBatches);
  const missing = imports.missingFile([...batches, preview.batch]);
  return (
    <>
      {counts.error > 0 ? (
        <Notice
          kind='error'
          text={t('imports.leftOut', counted(counts.error))}
        />
      ) : null}
      {preview.overCoinLimit && !isPro ? (
        <Notice text={t('imports.overCoinLimit')} />
      ) : null}
      {missing && tables.some(table => table.preset === 'coindcx') ? (
        <Notice
          title={t('imports.gap.title')}
          text={t(`imports.gap.${missing}`)}
        />
      ) : null}
      {repeats > 0 ? (
        <Notice text={t('imports.repeats', counted(repeats))} />
      ) : null}
      {tables.map(({ fileName, unknownColumns }, index) =>
        unknownColumns.length > 0 ? (
          <Notice
            key={index}
            kind='info'
            text={t('imports.unknownColumns', {
              file: fileName,
              names: unknownColumns.join(', '),
            })}
          />
        ) : null,
      )}
      {unreadSheets.length > 0 ? (
        <Notice
          kind='info'
          text={t('imports.unreadSheets', { names: unreadSheets.join(', ') })}
        />
      ) : null}
      {tables.some(table => table.layoutId === coindcxInsta.id) ? (
        <Notice kind='info' text={t('imports.instaFee')} />
      ) : null}
    </>
  );
}
