import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Row, Tag } from '../../components/Row';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { compareText } from '../../core/collections';
import { formatDate } from '../../core/format';
import { openRows } from '../../core/import';
import { SAMPLE_BATCH_ID } from '../../core/import/sample';
import { useLedger } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import type { ImportBatch } from '../../models/imports';
import { Icon } from '../../styles';

function BatchRow({ batch }: { batch: ImportBatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leftOut = useLedger(({ tables }) => openRows(tables, batch.id));
  const facts = [
    formatDate(batch.importedAt),
    t('imports.imported', counted(batch.rowCount)),
    leftOut > 0 && t('imports.list.leftOut', counted(leftOut)),
  ];
  return (
    <Row
      title={batch.fileName}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        batch.status === 'undone' ? (
          <Tag label={t('imports.history.undone')} />
        ) : (
          <Icon name='chevron-right' tone='muted' />
        )
      }
      onPress={() => navigation.navigate('ImportDetail', { batchId: batch.id })}
    />
  );
}

const renderRow = (batch: ImportBatch) => <BatchRow batch={batch} />;

export default function ImportHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReady = useLedger(ledger => ledger.status === 'ready');
  const batches = useLedger(ledger => ledger.tables.importBatches);
  const newestFirst = useMemo(
    () =>
      batches
        .filter(({ id }) => id !== SAMPLE_BATCH_ID)
        .sort((a, b) => compareText(a.importedAt, b.importedAt))
        .reverse(),
    [batches],
  );
  return (
    <Screen title={t('imports.history.title')}>
      {newestFirst.length > 0 ? (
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
                onPress={() =>
                  navigation.navigate('Import', undefined, { pop: true })
                }
              />
            </EmptyState>
          ) : (
            <SkeletonRows />
          )}
        </Body>
      )}
    </Screen>
  );
}
