import type { Layout } from '../layout';
import { GENERIC_COLUMNS } from './generic/columns';

export const isDerivativesSheet = (name: string): boolean =>
  /\b(?:futures?|options|derivatives?|perpetuals?|f&o)\b/i.test(name) &&
  !/spot/i.test(name);

/** Any workbook's sheet of futures or options. Its rows are only counted. */
export const derivatives: Layout = {
  id: 'derivatives',
  report: 'Futures and options',
  columns: { date: [...GENERIC_COLUMNS.date, 'Exit Time', 'Entry Time'] },
  needs: ['date'],
  read: () => 'derivative',
};
