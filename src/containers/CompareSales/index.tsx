import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Card';
import { Info } from '../../components/Info';
import { UnlockButton } from '../../components/Locked';
import { SampleBanner } from '../../components/SampleBanner';
import { Body, Screen } from '../../components/Screen';
import { readAmount } from '../../core/money';
import { useIsLocked } from '../../hooks/useIsLocked';
import { Sales } from './Sales';
import { TargetField } from './TargetField';

const FIRST_AMOUNT = '1,00,000';

export default function CompareSales() {
  const { t } = useTranslation();
  const isLocked = useIsLocked('compareSales');
  const [typed, setTyped] = useState(FIRST_AMOUNT);
  const reading = readAmount(typed);
  const title = t('simulator.compare.title');
  return (
    <Screen
      title={title}
      actions={
        <Info
          title={title}
          text={t('simulator.compare.about', { returnObjects: true })}
        />
      }
      footer={isLocked ? <UnlockButton feature='compareSales' /> : undefined}>
      <Body
        keyboardDismissMode='on-drag'
        hero={
          <TargetField
            value={typed}
            onChange={setTyped}
            error={reading.error}
          />
        }>
        <SampleBanner />
        {reading.error || reading.amount === '0' ? (
          <Footnote>{t('simulator.compare.prompt')}</Footnote>
        ) : (
          <Sales amount={reading.amount} isLocked={isLocked} />
        )}
      </Body>
    </Screen>
  );
}
