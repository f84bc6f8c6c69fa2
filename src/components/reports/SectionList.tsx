import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasRows, type Section, type Table } from '../../reports/document';
import { Text } from '../../styles';
import { CardSlice, SectionTitle } from '../Card';
import { Info } from '../Info';
import { LongList } from '../LongList';
import { TableRow } from './TableRow';

type Item = { section: Section } | { table: Table; index: number };

function itemsOf(section: Section): Item[] {
  const { table } = section;
  const rows = table
    ? Array.from({ length: table.length }, (_, index) => ({ table, index }))
    : [];
  return ([{ section }] as Item[]).concat(rows);
}

/** Over a table the notes wait behind an ⓘ, and only warnings are in view. */
function Heading({ section }: { section: Section }) {
  const { title, warnings = [], notes, table } = section;
  const hasTable = hasRows(table);
  return (
    <View className='gap-2 px-4 py-2'>
      <View className='flex-row items-end gap-1'>
        <View className='shrink'>
          <SectionTitle>{title}</SectionTitle>
        </View>
        {hasTable && notes.length > 0 ? (
          <View>
            <Info inline title={title} text={notes} />
          </View>
        ) : null}
      </View>
      {warnings.map(warning => (
        <Text key={warning} size={12} tone='wash-ink'>
          {warning}
        </Text>
      ))}
      {hasTable ? null : notes.map(note => <Text key={note}>{note}</Text>)}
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

interface SectionListProps {
  sections: Section[];
  header?: ReactElement;
}

/** A document's sections on a screen. */
export function SectionList({ sections, header }: SectionListProps) {
  const items = useMemo(() => sections.flatMap(itemsOf), [sections]);
  return (
    <LongList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      ListHeaderComponent={header}
    />
  );
}
