import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '../../components/Card';
import { Amount } from '../../components/Money';
import { Row } from '../../components/Row';
import { lastDateOf, type Dues } from '../../core/filing';
import { decimal } from '../../core/money';
import { dateText } from '../../i18n/filingText';
import type { Payment } from '../../models/filing';
import { Text } from '../../styles';

interface PaymentsProps {
  dues: Dues;
  onEdit: (payment: Payment) => void;
}

export function Payments({ dues: { year, payments }, onEdit }: PaymentsProps) {
  const { t } = useTranslation();
  const describe = ({ paidOn, bsrCode, serialNumber }: Payment) =>
    [
      t(
        `dues.payments.${
          paidOn > lastDateOf(year) ? 'selfAssessment' : 'advance'
        }`,
      ),
      bsrCode && t('dues.payments.bsr', { code: bsrCode }),
      serialNumber && t('dues.payments.serial', { number: serialNumber }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <SectionTitle>{t('dues.payments.title')}</SectionTitle>
      {payments.length === 0 ? (
        <Text tone='muted'>{t('dues.payments.none')}</Text>
      ) : (
        <RowGroup>
          {payments.map(payment => (
            <Row
              key={payment.id}
              title={dateText(payment.paidOn)}
              subtitle={describe(payment)}
              trailing={<Amount amount={decimal(payment.amountInr)} />}
              onPress={() => onEdit(payment)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
