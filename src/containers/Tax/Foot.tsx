import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote, RowGroup, SectionTitle } from '../../components/Card';
import { ProTag } from '../../components/ProTag';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Screen';
import { yearLabel } from '../../core/calendar';
import type { YearTax } from '../../core/tax';
import { Icon } from '../../styles';

interface FootProps {
  summary: YearTax;
  hasTrades: boolean;
}

export function Foot({ summary: { year, rules }, hasTrades }: FootProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      {hasTrades ? (
        <>
          <SectionTitle>{t('tax.beforeYouSell')}</SectionTitle>
          <RowGroup>
            <Row
              title={t('tax.simulate')}
              subtitle={t('tax.simulateHint')}
              leading={<Icon name='calculator-variant-outline' />}
              onPress={() => navigation.navigate('Simulator')}
            />
            <Row
              title={t('tax.compare')}
              tag={<ProTag />}
              subtitle={t('tax.compareHint')}
              leading={<Icon name='scale-balance' />}
              onPress={() => navigation.navigate('CompareSales')}
            />
          </RowGroup>
        </>
      ) : null}
      {rules ? (
        <Footnote>
          {t('tax.law', {
            term: t(`tax.term.${rules.yearTerm}`, { year: yearLabel(year) }),
            act: rules.act,
          })}
        </Footnote>
      ) : null}
      <Footnote>{t('filing.cryptoOnly')}</Footnote>
    </Stack>
  );
}
