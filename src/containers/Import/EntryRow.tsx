import { FileRow } from '../../components/FileRow';
import {
  keepRow,
  reasonOf,
  saidBy,
  type Entry,
  type ReadTable,
} from '../../core/import';
import { tableName } from '../../i18n/readingText';

export function EntryRow({
  entry,
  table,
  namesFile,
}: {
  entry: Entry;
  table: ReadTable;
  namesFile: boolean;
}) {
  const { row, fill, source } = entry;
  return (
    <FileRow
      said={saidBy(entry)}
      fill={fill}
      cells={fill ? [] : keepRow(table, row).cells.map(({ text }) => text)}
      reason={reasonOf(entry)}
      isLeftOut={source.waits && source.waits !== 'dismissed'}
      line={row.line}
      fileName={namesFile ? tableName(table) : undefined}
    />
  );
}
