import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Line } from '../../components/Row';
import { Select } from '../../components/Select';
import { INDIA_OFFSET_MINUTES } from '../../core/calendar';
import {
  offsetLabel,
  ZONE_OFFSETS,
  type ImportChoices,
  type PresetId,
  type TableSummary,
} from '../../core/import';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';

interface ZonesProps {
  tables: TableSummary[];
  onChange: (offsets: ImportChoices['offsets']) => void;
}

/** The zone given to times that state none, for each preset that has such times. */
export function Zones({ tables, onChange }: ZonesProps) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const { perform } = useAction();
  const assumed = new Map(
    tables.flatMap(({ preset, assumedOffset }) =>
      assumedOffset === null ? [] : [[preset, assumedOffset] as const],
    ),
  );
  const options = ZONE_OFFSETS.map(value => ({
    value,
    label:
      value === INDIA_OFFSET_MINUTES
        ? t('imports.indiaTime')
        : offsetLabel(value),
  }));

  function choose(preset: PresetId, offset: number) {
    onChange({ [preset]: offset });
    void perform(() => imports.rememberZone(preset, offset));
  }

  return Array.from(assumed, ([preset, offset]) => {
    const label = t('imports.zone', { preset: t(`imports.preset.${preset}`) });
    return (
      <Card key={preset} className='py-1'>
        <Line label={label} hint={t('imports.zoneHint')}>
          <Select
            label={label}
            options={options}
            value={offset}
            onChange={chosen => choose(preset, chosen)}
          />
        </Line>
      </Card>
    );
  });
}
