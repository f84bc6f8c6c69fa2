import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote, SectionTitle } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chips } from '../../components/Choice';
import { DiscardDialog } from '../../components/Discard';
import { Screen, Stack } from '../../components/Screen';
import type { ImportChoices, PreviewRow, RowStatus } from '../../core/import';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { counted } from '../../i18n/counted';
import type { ImportPreview } from '../../stores/imports';
import { Text } from '../../styles';
import { Columns } from './Columns';
import { FileRow } from './FileRow';
import { Notices } from './Notices';
import { Rates } from './Rates';
import { UnlistedCoins } from './UnlistedCoins';
import type { ImportFlow } from './useImportFlow';
import { Zones } from './Zones';

const STATUSES: RowStatus[] = ['new', 'duplicate', 'skipped', 'error'];
const FIRST_SHOWN: RowStatus[] = ['error', 'new', 'duplicate', 'skipped'];

export function Preview({
  flow,
  preview,
}: {
  flow: ImportFlow;
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const { counts, tables, choices } = preview;
  const [chosen, setChosen] = useState<RowStatus>();
  const shown =
    chosen ?? FIRST_SHOWN.find(status => counts[status] > 0) ?? 'new';
  const rows = useMemo(
    () => preview.rows.filter(row => row.status === shown),
    [preview, shown],
  );
  const change = (patch: ImportChoices) =>
    flow.reread(preview.files, { ...choices, ...patch });
  const guard = useLeaveGuard(
    Boolean(choices.rates ?? choices.mapping ?? choices.links),
  );
  const genericTable = tables.find(table => table.preset === 'generic');
  const renderRow = (row: PreviewRow) => (
    <FileRow row={row} namesFile={preview.files.length > 1} />
  );

  const header = (
    <Stack>
      <Text size={16} font='strong'>
        {preview.batch.fileName}
      </Text>
      <Notices preview={preview} />
      {genericTable ? (
        <Columns
          table={genericTable}
          isMapped={Boolean(choices.mapping)}
          onUse={mapping => change({ mapping })}
        />
      ) : null}
      <Zones
        tables={tables}
        onChange={offsets =>
          change({ offsets: { ...choices.offsets, ...offsets } })
        }
      />
      <Rates
        groups={preview.rates}
        typed={choices.rates}
        onChange={rates => change({ rates })}
      />
      <UnlistedCoins
        tickers={preview.newTickers}
        links={choices.links}
        onChange={links => change({ links })}
      />
      <SectionTitle>{t('imports.rows')}</SectionTitle>
      <Chips
        label={t('imports.rows')}
        options={STATUSES.map(value => ({
          value,
          label: t(`imports.filter.${value}`, counted(counts[value])),
        }))}
        value={shown}
        onChange={setChosen}
      />
      {rows.length === 0 ? <Footnote>{t('imports.noRows')}</Footnote> : null}
    </Stack>
  );

  return (
    <Screen
      title={t('imports.preview')}
      actions={
        <Button
          kind='link'
          label={t('imports.pickAgain')}
          onPress={() => guard.askBefore(flow.restart)}
        />
      }
      footer={
        <Button
          label={
            counts.new > 0
              ? t('imports.confirm', counted(counts.new))
              : t('imports.nothingNew')
          }
          disabled={counts.new === 0}
          busy={flow.busy}
          onPress={() => flow.confirm(preview)}
        />
      }>
      <CardList
        data={rows}
        renderRow={renderRow}
        ListHeaderComponent={header}
      />
      {guard.isAsking ? (
        <DiscardDialog onDiscard={guard.discard} onKeep={guard.stay} />
      ) : null}
    </Screen>
  );
}
