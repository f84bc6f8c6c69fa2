import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { missingBuy } from '../../core/tax';
import type { Problem } from '../../models/book';
import type { RootParams } from '../../models/routes';
import { Icon, Text, type IconName } from '../../styles';
import { ConversionDialog } from './ConversionDialog';
import { problemText } from './problemText';
import { useFix } from './useFix';

/** Asks where a problem's coins came from. */
export function FixDialog({
  problem,
  onClose,
}: {
  problem: Problem;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fix, isCovered } = useFix(onClose);
  const [converting, setConverting] = useState(false);
  const buy = missingBuy(problem);

  function openForm(params: RootParams['TradeForm']) {
    onClose();
    navigation.navigate('TradeForm', params);
  }
  const choice = (
    name: 'bought' | 'converted' | 'free',
    icon: IconName,
    onPress: () => void,
  ) => (
    <Row
      leading={<Icon name={icon} />}
      title={t(`tax.problems.${name}`)}
      subtitle={t(`tax.problems.${name}Hint`)}
      onPress={onPress}
    />
  );

  if (converting) {
    return <ConversionDialog problem={problem} onClose={onClose} />;
  }
  return isCovered ? null : (
    <Dialog title={t(`tax.problems.${problem.kind}`)} onClose={onClose}>
      <Text>{problemText(problem)}</Text>
      <RowGroup>
        {choice('bought', 'cart-outline', () =>
          openForm({ fields: { ...buy, priceInr: '' } }),
        )}
        {choice('converted', 'swap-horizontal', () => setConverting(true))}
        {choice('free', 'gift-outline', () => fix([buy]))}
      </RowGroup>
      <Button
        kind='link'
        label={t('tax.problems.openTrade')}
        onPress={() => openForm({ tradeId: problem.trade.id })}
      />
    </Dialog>
  );
}
