import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasSample } from '../core/import/sample';
import { useAction } from '../hooks/useAction';
import { useLedger, useStores } from '../hooks/useStores';
import { Notice } from './Notice';

/** Marks a screen whose figures are the sample's. It draws nothing otherwise. */
export function SampleBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { sample } = useStores();
  const { perform } = useAction();
  const isShown = useLedger(ledger => hasSample(ledger.tables));
  return isShown ? (
    <View className={className}>
      <Notice
        icon='flask-outline'
        text={t('sample.banner')}
        action={{
          label: t('sample.remove'),
          onPress: () => perform(sample.remove),
        }}
      />
    </View>
  ) : null;
}
