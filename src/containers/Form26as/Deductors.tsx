import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { reportedBy } from '../../core/filing';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import type { Deductor } from '../../models/filing';
import { Icon, Text } from '../../styles';

const joined = (...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** What the form says of a deductor. */
export function DeductorFacts({ deductor }: { deductor: Deductor }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { tds, value } = reportedBy([deductor]);
  const sums = t('form26as.sums', {
    tds: rupeesOf(tds),
    value: rupeesOf(value),
  });
  return (
    <View>
      <Text size={16} font='strong'>
        {deductor.name}
      </Text>
      <Text size={12} tone='muted'>
        {joined(deductor.tan, sums)}
      </Text>
    </View>
  );
}

interface DeductorsProps {
  deductors: readonly Deductor[];
  /** With no place, to add one. */
  onEdit: (place?: number) => void;
}

export function Deductors({ deductors, onEdit }: DeductorsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('form26as.deductors')}</SectionTitle>
      <RowGroup>
        {deductors.map((deductor, place) => (
          <Row
            key={place}
            title={deductor.name}
            subtitle={joined(
              deductor.exchange ?? t('form26as.noExchange'),
              deductor.tan,
            )}
            trailing={<Amount amount={reportedBy([deductor]).tds} />}
            onPress={() => onEdit(place)}
          />
        ))}
        <Row
          title={t('form26as.deductor.add')}
          leading={<Icon name='plus' />}
          onPress={() => onEdit()}
        />
      </RowGroup>
    </>
  );
}
