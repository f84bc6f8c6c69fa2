import { INDIA_OFFSET_MINUTES } from '../calendar';
import { readAmount, type AmountReading } from '../money';
import { generic } from './presets/generic';
import type { ColumnMapping } from './types';

// The rules for what the user chooses in a preview.

const WHOLE_HOURS = Array.from({ length: 25 }, (_, index) => (index - 12) * 60);

export const ZONE_OFFSETS = [
  INDIA_OFFSET_MINUTES,
  0,
  ...WHOLE_HOURS.filter(Boolean),
];

export const offsetLabel = (minutes: number): string =>
  minutes === 0 ? 'UTC' : `UTC${minutes > 0 ? '+' : ''}${minutes / 60}`;

export function readRate(text: string): AmountReading | { error: 'zero' } {
  const reading = readAmount(text);
  return !reading.error && reading.amount === '0' ? { error: 'zero' } : reading;
}

/** Gives a column to one field only. An empty name leaves the field with none. */
export const withColumn = (
  mapping: ColumnMapping,
  field: string,
  name: string,
): ColumnMapping => ({
  ...Object.fromEntries(
    Object.entries(mapping).filter(
      ([other, taken]) => other !== field && taken !== name,
    ),
  ),
  ...(name && { [field]: name }),
});

export const isUsableMapping = (mapping: ColumnMapping): boolean =>
  generic.required.every(field => mapping[field]);
