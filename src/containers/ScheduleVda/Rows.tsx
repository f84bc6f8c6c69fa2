import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { Hero } from '../../components/Hero';
import { HeroAmount } from '../../components/HeroAmount';
import { LockedRows, ProBenefits } from '../../components/Locked';
import { Amount } from '../../components/Money';
import { YearNotices } from '../../components/reports/YearNotices';
import { Row } from '../../components/Row';
import { Body, Stack } from '../../components/Screen';
import { YearChoice } from '../../components/YearChoice';
import { PREVIEW_ROWS } from '../../core/entitlements';
import { acquiredAt } from '../../core/fifo';
import { formatSlashedDate } from '../../core/format';
import type { ReturnSheet } from '../../core/reports/returnSheet';
import type { VdaRow } from '../../core/reports/scheduleVda';
import { useHideableAmounts } from '../../hooks/useHideableAmounts';
import { counted } from '../../i18n/counted';

function ScheduleRow({ row }: { row: VdaRow }) {
  const { t } = useTranslation();
  const { rupeesOf } = useHideableAmounts();
  const { disposal, cost, consideration, income } = row;
  return (
    <Row
      brief
      title={[acquiredAt(disposal), disposal.sale.executedAt]
        .map(formatSlashedDate)
        .join(' → ')}
      subtitle={t('reports.vda.row', {
        cost: rupeesOf(cost),
        received: rupeesOf(consideration),
      })}
      trailing={<Amount amount={income} precision='rupees' />}
    />
  );
}

const renderRow = (row: VdaRow) => <ScheduleRow row={row} />;

function Total({ sheet: { schedule } }: { sheet: ReturnSheet }) {
  const { t } = useTranslation();
  return (
    <Hero label={t('reports.vda.ready', counted(schedule.rows.length))}>
      <HeroAmount
        testID='vdaTotal'
        amount={schedule.income}
        precision='rupees'
      />
    </Hero>
  );
}

export function AllRows({ sheet }: { sheet: ReturnSheet }) {
  const { year, saleFees } = sheet.totals;
  return (
    <CardList
      tabIndex={0}
      data={sheet.schedule.rows}
      renderRow={renderRow}
      ListHeaderComponent={
        <>
          <Total sheet={sheet} />
          <Stack>
            <YearNotices year={year} />
            <View className='flex-row flex-wrap gap-x-2'>
              <YearChoice year={year} name='form' />
              {saleFees.isZero() ? null : (
                <YearChoice year={year} name='reading' />
              )}
            </View>
          </Stack>
        </>
      }
    />
  );
}

export function FirstRows({ sheet }: { sheet: ReturnSheet }) {
  const { t } = useTranslation();
  const { rows } = sheet.schedule;
  const more = rows.length - PREVIEW_ROWS;
  return (
    <Body hero={<Total sheet={sheet} />}>
      <YearNotices year={sheet.totals.year} />
      <LockedRows
        feature='scheduleVda'
        rest={
          more > 0 ? t('pro.moreRows', counted(more)) : t('reports.vda.files')
        }>
        {rows.slice(0, PREVIEW_ROWS).map((row, index) => (
          <ScheduleRow key={index} row={row} />
        ))}
      </LockedRows>
      <ProBenefits />
    </Body>
  );
}
