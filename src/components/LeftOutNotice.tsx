import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openRows } from '../core/import';
import { useLedger } from '../hooks/useStores';
import { counted } from '../i18n/counted';
import { Notice } from './Notice';

/** The way to an import's left-out rows, while it has any. */
export function LeftOutNotice({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useLedger(({ tables }) => openRows(tables, batchId));
  return rows > 0 ? (
    <Notice
      text={t('imports.leftOut.open', counted(rows))}
      action={{
        label: t('imports.leftOut.finish'),
        onPress: () => navigation.navigate('LeftOut', { batchId }),
      }}
    />
  ) : null;
}
