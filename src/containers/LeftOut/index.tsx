import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FileRow } from '../../components/FileRow';
import { LongList } from '../../components/LongList';
import { Body, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import {
  groupOf,
  storedCells,
  storedFill,
  type LeftOutGroup,
} from '../../core/import';
import { useLedgerRead } from '../../hooks/useLedgerRead';
import { useLedger, useStores } from '../../hooks/useStores';
import { counted } from '../../i18n/counted';
import { monthText, rowReasonText } from '../../i18n/importsText';
import { tableName } from '../../i18n/readingText';
import type { SourceRow } from '../../models/imports';
import type { RootParams } from '../../models/routes';
import type { Turn } from '../../stores/ledger';
import { Icon, Text, Touch } from '../../styles';
import { FinishDialog } from './FinishDialog';

/** With no row, the heading of its group. */
interface Item {
  group: LeftOutGroup;
  row?: SourceRow;
}

const itemsOf = (groups: readonly LeftOutGroup[]): Item[] =>
  groups.flatMap(group => [
    { group },
    ...group.rows.map(row => ({ group, row })),
  ]);

function Heading({
  group,
  onPress,
}: {
  group: LeftOutGroup;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { reason, month, rows } = group;
  const label = t('imports.leftOut.finishAll', counted(rows.length));
  const title = `${month ? `${monthText(month)}: ` : ''}${rowReasonText(
    reason,
  )}`;
  return (
    <View className='items-start gap-2 px-4 py-3'>
      <Text font='bold'>{title}</Text>
      <Button
        kind='tinted'
        label={label}
        spokenLabel={`${label}. ${title}`}
        onPress={onPress}
      />
    </View>
  );
}

export default function LeftOut({
  route,
}: NativeStackScreenProps<RootParams, 'LeftOut'>) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const batchId = route.params?.batchId;
  const files = useLedger(ledger => ledger.tables.importedFiles);
  const { value: items } = useLedgerRead(
    useCallback(
      (turn: Turn) => imports.leftOut(turn, batchId).then(itemsOf),
      [imports, batchId],
    ),
  );
  const [opened, setOpened] = useState<LeftOutGroup>();

  function renderItem({ item: { group, row } }: { item: Item }) {
    const file = files.find(({ id }) => id === row?.fileId);
    return (
      <View className={row ? 'px-4' : 'px-4 pt-3'}>
        <CardSlice
          first={!row}
          last={row === group.rows[group.rows.length - 1]}>
          {row ? (
            <Touch
              className='flex-row items-center pr-2'
              onPress={() => setOpened(groupOf(row))}>
              <FileRow
                said={row}
                fill={storedFill(row)}
                cells={storedCells(row)?.cells.map(({ text }) => text)}
                line={row.line}
                fileName={file && tableName(file)}
              />
              <Icon name='chevron-right' tone='muted' />
            </Touch>
          ) : (
            <Heading group={group} onPress={() => setOpened(group)} />
          )}
        </CardSlice>
      </View>
    );
  }

  return (
    <Screen title={t('imports.leftOut.title')}>
      {items?.length ? (
        <LongList
          data={items}
          renderItem={renderItem}
          getItemType={({ row }) => (row ? 'row' : 'heading')}
          ListHeaderComponent={
            <Text tone='muted' className='px-4 pt-4'>
              {t('imports.leftOut.intro')}
            </Text>
          }
        />
      ) : (
        <Body>
          {items ? (
            <EmptyState
              icon='check'
              title={t('imports.leftOut.none')}
              text={t('imports.leftOut.noneHint')}
            />
          ) : (
            <SkeletonRows />
          )}
        </Body>
      )}
      {opened ? (
        <FinishDialog group={opened} onClose={() => setOpened(undefined)} />
      ) : null}
    </Screen>
  );
}
