import { useTranslation } from 'react-i18next';
import { INDIA_OFFSET_MINUTES } from '../core/calendar';
import { layoutFacts, offsetLabel, ZONE_OFFSETS } from '../core/import';
import type { ImportedFile } from '../models/imports';
import { Card } from './Card';
import { Line } from './Row';
import { Select } from './Select';

interface ZoneChoicesProps {
  files: readonly ImportedFile[];
  onChange: (offset: number, preset: string, file: ImportedFile) => void;
}

/** The zone given to times that state none, for each exchange that has such times. */
export function ZoneChoices({ files, onChange }: ZoneChoicesProps) {
  const { t } = useTranslation();
  const assumed = new Map(
    files.flatMap(file => {
      const facts = layoutFacts(file.layout);
      return facts && file.assumedOffset !== undefined
        ? [[facts.preset, { file, source: facts.source }] as const]
        : [];
    }),
  );
  const options = ZONE_OFFSETS.map(value => ({
    value,
    label:
      value === INDIA_OFFSET_MINUTES
        ? t('imports.indiaTime')
        : offsetLabel(value),
  }));
  return Array.from(assumed, ([preset, { file, source }]) => {
    const label = t('imports.zone', { source });
    return (
      <Card key={preset} className='py-1'>
        <Line label={label} hint={t('imports.zoneHint')}>
          <Select
            label={label}
            options={options}
            value={file.assumedOffset}
            onChange={offset =>
              offset !== file.assumedOffset && onChange(offset, preset, file)
            }
          />
        </Line>
      </Card>
    );
  });
}
