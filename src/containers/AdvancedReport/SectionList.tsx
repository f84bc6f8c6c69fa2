import { useMemo } from 'react';
import { View } from 'react-native';
import { CardSlice, SectionTitle } from '../../components/Card';
import { ImportGapNotice } from '../../components/ImportGapNotice';
import { LongList } from '../../components/LongList';
import {
  rowIndexes,
  type Section,
  type Table,
} from '../../core/reports/document';
import { Text } from '../../styles';
import { TableRow } from './TableRow';

type Item = { section: Section } | { table: Table; index: number };

function itemsOf(section: Section): Item[] {
  const { table } = section;
  const heading: Item[] = [{ section }];
  return table
    ? heading.concat(rowIndexes(table).map(index => ({ table, index })))
    : heading;
}

function Heading({ section: { title, notes, table } }: { section: Section }) {
  return (
    <View className='gap-2 px-4 py-2'>
      <SectionTitle>{title}</SectionTitle>
      {notes.map(note => (
        <Text key={note} size={table ? 12 : 14} tone={table ? 'muted' : 'ink'}>
          {note}
        </Text>
      ))}
    </View>
  );
}

function renderItem({ item }: { item: Item }) {
  if ('section' in item) {
    return <Heading section={item.section} />;
  }
  const { table, index } = item;
  return (
    <View className='px-4'>
      <CardSlice first={index === 0} last={index === table.length - 1}>
        <TableRow columns={table.columns} row={table.rowAt(index)} />
      </CardSlice>
    </View>
  );
}

const typeOf = (item: Item) =>
  'section' in item ? 'heading' : item.table.columns.length;

export function SectionList({ sections }: { sections: Section[] }) {
  const items = useMemo(() => sections.flatMap(itemsOf), [sections]);
  return (
    <LongList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      ListHeaderComponent={
        <View className='px-4 pt-2'>
          <ImportGapNotice />
        </View>
      }
    />
  );
}
