import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Select } from '../../components/Select';
import {
  SURCHARGES,
  type ReportOptions,
} from '../../core/reports/advancedReport';
import { FEE_READINGS } from '../../core/reports/scheduleVda';

export interface OptionProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
}

export function OptionPickers({ options, onChange }: OptionProps) {
  const { t } = useTranslation();
  return (
    <View className='flex-row flex-wrap gap-x-2'>
      <Select
        label={t('reports.advanced.surcharge')}
        options={SURCHARGES.map(value => ({
          value,
          label: t(`reports.advanced.surcharges.${value}`),
        }))}
        value={options.surcharge}
        onChange={surcharge => onChange({ ...options, surcharge })}
      />
      <Select
        label={t('reports.advanced.reading')}
        options={FEE_READINGS.map(value => ({
          value,
          label: t(`reports.advanced.${value}`),
        }))}
        value={options.reading}
        onChange={reading => onChange({ ...options, reading })}
      />
    </View>
  );
}
