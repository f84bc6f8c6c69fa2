import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionTitle } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Amount } from '../../components/Money';
import { Divider, Line, Row, Tag } from '../../components/Row';
import { lastDateOf, type Dues, type Instalment } from '../../core/filing';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { useToday } from '../../hooks/useToday';
import { dateText } from '../../i18n/filingText';
import { Icon, Text } from '../../styles';

interface WorkingProps {
  instalment: Instalment;
  isAhead: boolean;
  isYearEnd: boolean;
}

function Working({ instalment, isAhead, isYearEnd }: WorkingProps) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { net, percent, due, paid, sparing, shortfall, months, interest } =
    instalment;
  return (
    <>
      <View>
        <Line
          label={t('dues.instalment.net')}
          hint={t('dues.instalment.netHint')}>
          <Amount amount={net} />
        </Line>
        <Line strong label={t('dues.instalment.due', { percent })}>
          <Amount amount={due} />
        </Line>
        <Line label={t('dues.instalment.paid')}>
          <Amount amount={paid} />
        </Line>
        {interest.isZero() ? null : (
          <>
            <Divider />
            <Line
              label={t('dues.instalment.shortfall')}
              hint={t(
                `dues.instalment.${isYearEnd ? 'lateGains' : 'shortfall'}Hint`,
              )}>
              <Amount amount={shortfall} />
            </Line>
            <Line
              strong
              label={t('dues.instalment.interest', { count: months })}>
              <Amount amount={interest} />
            </Line>
          </>
        )}
      </View>
      {sparing?.gt(0) ? (
        <Text>
          {t('dues.instalment.sparing', { amount: rupeesOf(sparing) })}
        </Text>
      ) : null}
      {isYearEnd ? <Text>{t('dues.instalment.yearEnd')}</Text> : null}
      {isAhead ? <Text>{t('dues.instalment.ahead')}</Text> : null}
    </>
  );
}

export function Instalments({ dues }: { dues: Dues }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const today = useToday();
  const [openDate, setOpenDate] = useState<string>();
  const next = dues.instalments.find(({ date }) => date >= today);
  const open = dues.instalments.find(({ date }) => date === openDate);
  return (
    <>
      <SectionTitle>{t('dues.dates')}</SectionTitle>
      <RowGroup>
        {dues.instalments.map(({ date, due, paid, interest }) => (
          <Row
            key={date}
            title={dateText(date)}
            tag={date === next?.date ? <Tag label={t('dues.next')} /> : null}
            subtitle={t('dues.dueAndPaid', {
              due: rupeesOf(due),
              paid: rupeesOf(paid),
            })}
            onPress={() => setOpenDate(date)}
            trailing={
              interest.isZero() ? (
                <Icon name='chevron-right' size={20} tone='muted' />
              ) : (
                <>
                  <Amount amount={interest} precision='trim' />
                  <Text size={12} tone='muted'>
                    {t('dues.interestCaption')}
                  </Text>
                </>
              )
            }
          />
        ))}
      </RowGroup>
      {open ? (
        <Dialog
          title={t('dues.instalment.title', { date: dateText(open.date) })}
          onClose={() => setOpenDate(undefined)}>
          <Working
            instalment={open}
            isAhead={open.date >= today}
            isYearEnd={open.date === lastDateOf(dues.year)}
          />
        </Dialog>
      ) : null}
    </>
  );
}
