import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FileRow } from '../../components/FileRow';
import {
  storedCells,
  storedFill,
  storedReason,
  type SkipReason,
} from '../../core/import';
import { useStores } from '../../hooks/useStores';
import { useTradeEdit } from '../../hooks/useTradeEdit';
import type { ImportedLine } from '../../stores/imports';

/** One line of an import. One that was dismissed can be brought back. */
export function LineRow({
  line: { claim, row },
  fileName,
}: {
  line: ImportedLine;
  fileName?: string;
}) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { edit } = useTradeEdit();
  const isDismissed = row?.waits === 'dismissed';
  return (
    <View className='flex-row items-center'>
      <FileRow
        said={row}
        fill={row && storedFill(row)}
        cells={row && storedCells(row)?.cells.map(({ text }) => text)}
        reason={
          claim.skipReason
            ? { code: claim.skipReason as SkipReason }
            : row && storedReason(row)
        }
        isLeftOut={row?.waits && !isDismissed}
        line={claim.line}
        fileName={fileName}
      />
      {isDismissed ? (
        <Button
          kind='link'
          className='mr-2'
          label={t('imports.history.reopen')}
          onPress={() =>
            edit(() => imports.reopen([row.id]), t('imports.history.reopened'))
          }
        />
      ) : null}
    </View>
  );
}
