import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ProTag } from '../../components/ProTag';
import type { ColumnMapping, TableSummary } from '../../core/import';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { MappingDialog } from './MappingDialog';

interface ColumnsProps {
  table: TableSummary;
  /** Whether the user matched the columns, so that there is something to save. */
  isMapped: boolean;
  onUse: (mapping: ColumnMapping) => void;
}

/** Changes, and with Pro saves, how a Generic file's columns are read. */
export function Columns({
  table: { header, mapping },
  isMapped,
  onUse,
}: ColumnsProps) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform } = useAction();
  const [open, setOpen] = useState(false);

  async function save() {
    const outcome = await perform(() => imports.saveMapping(header, mapping));
    if (outcome?.status === 'done') {
      showToast({ text: t('imports.mapping.saved') });
    }
  }

  return (
    <View className='flex-row flex-wrap items-center gap-2'>
      <Button
        kind='tinted'
        label={t('imports.mapping.title')}
        onPress={() => setOpen(true)}
      />
      {isMapped ? (
        <>
          <Button
            kind='tinted'
            label={t('imports.mapping.save')}
            onPress={save}
          />
          <ProTag />
        </>
      ) : null}
      {open ? (
        <MappingDialog
          header={header}
          initial={mapping}
          onUse={onUse}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </View>
  );
}
