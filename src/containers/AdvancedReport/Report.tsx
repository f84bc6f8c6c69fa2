import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '../../components/Choice';
import { SectionList } from '../../components/reports/SectionList';
import { YearNotices } from '../../components/reports/YearNotices';
import { YearChoice } from '../../components/YearChoice';
import type { AdvancedReport } from '../../core/reports/advancedReport';
import { REPORT_PARTS, type ReportPart } from '../../reports/advancedReport';

const PARTS = Object.keys(REPORT_PARTS) as ReportPart[];

export function Report({ report }: { report: AdvancedReport }) {
  const { t } = useTranslation();
  const { year, rules } = report.totals;
  const [part, setPart] = useState<ReportPart>('summary');
  const sections = useMemo(() => REPORT_PARTS[part](report), [part, report]);
  return (
    <>
      <View className='bg-surface px-4 pb-2'>
        <Segmented
          label={t('reports.advanced.part')}
          options={PARTS.map(value => ({
            value,
            label: t(`reports.advanced.parts.${value}`),
          }))}
          value={part}
          onChange={setPart}
        />
      </View>
      <SectionList
        key={part}
        sections={sections}
        header={
          <View className='gap-2 px-4 pt-2'>
            <YearNotices year={year} />
            {part === 'summary' && rules ? (
              <View className='flex-row flex-wrap gap-x-2'>
                <YearChoice year={year} name='surcharge' />
                <YearChoice year={year} name='reading' />
              </View>
            ) : null}
          </View>
        }
      />
    </>
  );
}
