import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '../../components/Choice';
import { Stack } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { advancedReport } from '../../core/reports/advancedReport';
import { PARTS, type Part } from '../../core/reports/document';
import { rulesFor } from '../../core/tax';
import { useStores } from '../../hooks/useStores';
import { useWork } from '../../hooks/useWork';
import { reportDocument } from '../../i18n/reportsDocument';
import { OptionPickers, type OptionProps } from './OptionPickers';
import { SectionList } from './SectionList';
import type { Books } from '../../models/book';

export function Report({
  books,
  options,
  onChange,
}: OptionProps & { books: Books }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const [part, setPart] = useState<Part>('summary');
  const report = useWork(
    useCallback(() => advancedReport(books, options), [books, options]),
  );
  const sections = useMemo(
    () =>
      report &&
      reportDocument(report, clock.now()).sections.filter(
        section => section.part === part,
      ),
    [clock, part, report],
  );

  return (
    <>
      <View className='gap-1 bg-surface px-4 pb-2'>
        <Segmented
          label={t('reports.advanced.part')}
          options={PARTS.map(value => ({
            value,
            label: t(`reports.advanced.parts.${value}`),
          }))}
          value={part}
          onChange={setPart}
        />
        {part === 'summary' && rulesFor(options.year) ? (
          <OptionPickers options={options} onChange={onChange} />
        ) : null}
      </View>
      {sections ? (
        <SectionList key={part} sections={sections} />
      ) : (
        <Stack>
          <SkeletonRows count={4} />
        </Stack>
      )}
    </>
  );
}
