import { isRecord } from '../core/collections';
import type { ColumnMapping, ImportChoices } from '../core/import';
import type { Preferences } from '../services/preferences/types';
import { createPersisted } from './persisted';

export interface ImportPreferences
  extends Required<Pick<ImportChoices, 'offsets' | 'savedMappings'>> {
  gapDismissed: boolean;
}

const entriesThat = <Value>(
  stored: unknown,
  fits: (value: unknown) => value is Value,
) =>
  Object.fromEntries(
    Object.entries(isRecord(stored) ? stored : {}).filter(
      (entry): entry is [string, Value] => fits(entry[1]),
    ),
  );

const isOffset = (value: unknown): value is number => Number.isInteger(value);

const isMapping = (value: unknown): value is ColumnMapping =>
  isRecord(value) &&
  Object.values(value).every(name => typeof name === 'string');

export const createImportPreferences = (preferences: Preferences) =>
  createPersisted<ImportPreferences>(preferences, 'imports', stored => ({
    offsets: entriesThat(stored.offsets, isOffset),
    savedMappings: entriesThat(stored.savedMappings, isMapping),
    gapDismissed: stored.gapDismissed === true,
  }));
