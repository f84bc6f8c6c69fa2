import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says so when only one of CoinDCX's two files has been imported. */
export function ImportGapNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imports } = useStores();
  const { perform } = useAction();
  const batches = useLedger(ledger => ledger.tables.importBatches);
  const missing = useStore(imports, () => imports.missingFile(batches));
  return missing ? (
    <View>
      <Notice
        title={t('imports.gap.title')}
        text={t(`imports.gap.${missing}`)}
        action={{
          label: t('imports.gap.add'),
          onPress: () => navigation.navigate('Import'),
        }}
      />
      <Button
        kind='link'
        className='self-end'
        label={t('imports.gap.dismiss')}
        onPress={() => perform(imports.dismissGap)}
      />
    </View>
  ) : null;
}
