import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Info } from '../../components/Info';
import { Amount } from '../../components/Money';
import { Divider, Line } from '../../components/Row';
import type { CoinTax } from '../../core/tax';
import type { FeeReading } from '../../models/filing';
import { Text } from '../../styles';
import { Grid } from './Grid';

const BESIDE_THE_TAX = ['receivedIncome', 'writtenOff'] as const;

export function Figures({
  coin,
  reading,
}: {
  coin: CoinTax;
  reading: FeeReading;
}) {
  const { t } = useTranslation();
  const lines = [
    ...(coin.tax ? (['tax'] as const) : []),
    ...BESIDE_THE_TAX.filter(name => !coin[name].isZero()),
  ];
  return (
    <Card>
      <Grid coin={coin} reading={reading} />
      {reading === 'feesNotDeducted' && !coin.saleFees.isZero() ? (
        <Text size={12} tone='muted' className='mt-2'>
          {t('breakdown.feesNotDeducted')}
        </Text>
      ) : null}
      {lines.length > 0 ? <Divider /> : null}
      {lines.map(name => (
        <Line
          key={name}
          strong={name === 'tax'}
          label={t(`breakdown.${name}`)}
          info={
            <Info
              inline
              title={t(`breakdown.${name}`)}
              text={t(`breakdown.${name}Hint`)}
            />
          }
          testID={`coin-${name}`}>
          <Amount amount={coin[name]} />
        </Line>
      ))}
    </Card>
  );
}
