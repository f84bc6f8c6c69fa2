import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Row, Tag } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { formatDateTime } from '../../core/format';
import { presetsOf } from '../../core/import';
import { useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportBatch } from '../../models/imports';
import { UndoDialog } from './UndoDialog';

function BatchRow({
  batch,
  onUndo,
}: {
  batch: ImportBatch;
  onUndo: () => void;
}) {
  const { t } = useTranslation();
  const facts = [
    ...presetsOf(batch.exchangePreset).map(preset =>
      t(`imports.preset.${preset}`),
    ),
    formatDateTime(batch.importedAt),
    t('imports.imported', counted(batch.rowCount)),
    batch.skippedCount > 0 &&
      t('imports.history.leftOut', counted(batch.skippedCount)),
  ];
  return (
    <Row
      title={batch.fileName}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        batch.status === 'undone' ? (
          <Tag label={t('imports.history.undone')} />
        ) : (
          <Button kind='link' label={t('common.undo')} onPress={onUndo} />
        )
      }
    />
  );
}

export default function ImportHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const batches = useLedger(ledger => ledger.tables.importBatches);
  const newestFirst = useMemo(() => [...batches].reverse(), [batches]);
  const [undoing, setUndoing] = useState<ImportBatch>();
  const renderRow = (batch: ImportBatch) => (
    <BatchRow batch={batch} onUndo={() => setUndoing(batch)} />
  );
  return (
    <Screen title={t('imports.history.title')}>
      {batches.length > 0 ? (
        <CardList
          data={newestFirst}
          renderRow={renderRow}
          ListHeaderComponent={<View className='h-4' />}
        />
      ) : (
        <Body>
          {isReady ? (
            <EmptyState
              icon='history'
              title={t('imports.history.empty')}
              text={t('imports.history.emptyHint')}>
              <Button
                label={t('common.importCsv')}
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          ) : (
            <SkeletonRows />
          )}
        </Body>
      )}
      {undoing ? (
        <UndoDialog batch={undoing} onClose={() => setUndoing(undefined)} />
      ) : null}
    </Screen>
  );
}
