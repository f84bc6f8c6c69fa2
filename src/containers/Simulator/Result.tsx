import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowGroup, SectionTitle } from '../../components/Card';
import { DisposalLine } from '../../components/DisposalLine';
import { Money } from '../../components/Money';
import { Notice } from '../../components/Notice';
import { Divider, Line } from '../../components/Row';
import { UnknownCostNotice } from '../../components/UnknownCostNotice';
import type { Simulation } from '../../core/tax';
import { counted } from '../../i18n/counted';
import type { Surcharge } from '../../models/filing';

const LOTS_AT_ONCE = 20;

interface ResultProps {
  simulation: Simulation;
  surcharge: Surcharge;
}

export function Result({ simulation, surcharge }: ResultProps) {
  const { t } = useTranslation();
  const [lotsShown, setLotsShown] = useState(LOTS_AT_ONCE);
  const { disposals, gain, taxable } = simulation;
  const nextLots = Math.min(LOTS_AT_ONCE, disposals.length - lotsShown);
  return (
    <>
      {simulation.isOversold ? (
        <Notice
          title={t('simulator.missingHistory')}
          text={t('simulator.oversold')}
        />
      ) : null}
      <UnknownCostNotice
        coins={simulation.usesUnknownCost ? [disposals[0]!.sale] : []}
      />
      <Card className='py-2.5'>
        <Line label={t('simulator.value')}>
          <Money amount={simulation.value} />
        </Line>
        <Line testID='simulatedGain' label={t('simulator.gain')}>
          <Money amount={gain} signed />
        </Line>
        {taxable.eq(gain) ? null : (
          <Line
            label={t('simulator.taxable')}
            hint={t('simulator.taxableHint')}>
            <Money amount={taxable} />
          </Line>
        )}
        <Line testID='simulatedTax' label={t('simulator.tax')}>
          <Money amount={simulation.tax} />
        </Line>
        {surcharge === '0' ? null : (
          <Line
            testID='simulatedSurcharge'
            label={t('simulator.surcharge', { percent: surcharge })}>
            <Money amount={simulation.surcharge} />
          </Line>
        )}
        <Line label={t('simulator.cess')}>
          <Money amount={simulation.cess} />
        </Line>
        <Line testID='simulatedTds' label={t('simulator.tds')}>
          <Money amount={simulation.tds} />
        </Line>
        <Divider />
        <Line
          strong
          testID='netProceeds'
          label={t('simulator.net')}
          hint={t('simulator.netHint')}>
          <Money amount={simulation.netProceeds} />
        </Line>
        <Line
          strong
          testID='leftAfterTax'
          label={t('simulator.left')}
          hint={t('simulator.leftHint')}>
          <Money amount={simulation.leftAfterTax} />
        </Line>
      </Card>
      <SectionTitle>{t('simulator.lots')}</SectionTitle>
      <RowGroup>
        {disposals.slice(0, lotsShown).map(disposal => (
          <DisposalLine
            key={(disposal.lot?.trade ?? disposal.sale).id}
            disposal={disposal}
          />
        ))}
      </RowGroup>
      {nextLots > 0 ? (
        <Button
          kind='link'
          label={t('simulator.moreLots', counted(nextLots))}
          onPress={() => setLotsShown(lotsShown + nextLots)}
        />
      ) : null}
    </>
  );
}
