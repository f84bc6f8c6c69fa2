import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chips } from '../../components/Choice';
import { LeftOutNotice } from '../../components/LeftOutNotice';
import { Notice } from '../../components/Notice';
import { RateDialog, RateRow } from '../../components/RateRow';
import { Screen, Stack } from '../../components/Screen';
import { ShowMore } from '../../components/ShowMore';
import { SkeletonRows } from '../../components/Skeleton';
import { ZoneChoices } from '../../components/ZoneChoices';
import { formatDateTime } from '../../core/format';
import { ROW_STATUSES, type RateGroup } from '../../core/import';
import { useAction } from '../../hooks/useAction';
import { useLedger, useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import { counted } from '../../i18n/counted';
import { tableName } from '../../i18n/readingText';
import type { RootParams } from '../../models/routes';
import type { ImportedLine } from '../../stores/imports';
import { Text } from '../../styles';
import { LineRow } from './LineRow';
import { UndoDialog } from './UndoDialog';
import { useBatch, type Listing } from './useBatch';

export default function ImportDetail({
  navigation,
  route: {
    params: { batchId },
  },
}: NativeStackScreenProps<RootParams, 'ImportDetail'>) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { edit, offerUndo } = useTradeEdit();
  const { perform, busy } = useAction();
  const { importBatches, importedFiles } = useLedger(ledger => ledger.tables);
  const batch = importBatches.find(({ id }) => id === batchId);
  const files = importedFiles.filter(file => file.batchId === batchId);
  const isActive = batch?.status === 'active';
  const { totals, listing, items, choose, showMore } = useBatch(batchId);
  const [editing, setEditing] = useState<RateGroup>();
  const [isUndoing, setUndoing] = useState(false);

  async function changeRate(group: RateGroup, rate: string) {
    const outcome = await perform(() =>
      imports.changeRate(batchId, group, rate),
    );
    if (outcome?.status === 'done') {
      const { undo, rows } = outcome.value;
      setEditing(undefined);
      offerUndo(undo, t('imports.rates.changed', counted(rows)));
    }
  }

  function renderRow(item: ImportedLine | RateGroup) {
    if ('key' in item) {
      return <RateRow group={item} onPress={() => setEditing(item)} />;
    }
    const file = files[1] && files.find(({ id }) => id === item.claim.fileId);
    return <LineRow line={item} fileName={file && tableName(file)} />;
  }

  const option = (value: Listing, count: number) => ({
    value,
    label: t(`imports.list.${value}`, counted(count)),
  });

  const header = (
    <Stack>
      <Text size={16} font='strong' numberOfLines={3}>
        {batch?.fileName}
      </Text>
      <Text size={12} tone='muted' className='-mt-2'>
        {batch && formatDateTime(batch.importedAt)}
      </Text>
      {isActive ? null : (
        <Notice kind='info' text={t('imports.history.wasUndone')} />
      )}
      <LeftOutNotice batchId={batchId} />
      <ZoneChoices
        files={files}
        onChange={(offset, _, file) =>
          edit(() => imports.changeZone(file, offset), t('imports.zoneChanged'))
        }
      />
      {totals && isActive ? (
        <Chips
          label={t('imports.show')}
          options={[
            ...ROW_STATUSES.map(status =>
              option(status, totals.counts[status]),
            ),
            ...(totals.rates[0] ? [option('rates', totals.rates.length)] : []),
          ]}
          value={listing}
          onChange={choose}
        />
      ) : null}
      {isActive && !(totals && items) ? <SkeletonRows /> : null}
      {isActive && totals && items?.length === 0 ? (
        <Footnote>{t('imports.noRows')}</Footnote>
      ) : null}
    </Stack>
  );

  return (
    <Screen
      title={t('imports.title')}
      actions={
        isActive ? (
          <Button
            kind='link'
            label={t('common.undo')}
            spokenLabel={t('imports.history.undoThis')}
            onPress={() => setUndoing(true)}
          />
        ) : null
      }>
      <CardList<ImportedLine | RateGroup>
        data={items ?? []}
        renderRow={renderRow}
        getItemType={item => ('key' in item ? 'rate' : 'line')}
        ListHeaderComponent={header}
        ListFooterComponent={<ShowMore onPress={showMore} />}
      />
      {editing ? (
        <RateDialog
          group={editing}
          busy={busy}
          onUse={rate => changeRate(editing, rate)}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
      {isUndoing && batch ? (
        <UndoDialog
          batch={batch}
          onUndone={navigation.goBack}
          onClose={() => setUndoing(false)}
        />
      ) : null}
    </Screen>
  );
}
