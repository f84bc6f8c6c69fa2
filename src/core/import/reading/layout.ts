import type { Work } from '../../work';
import type { Cells, Field } from './cells';
import type { Answers, Fill, KeptRow, LayoutFacts, SkipReason } from './types';

/** A row before it is read: the cells that its layout needs, packed. */
export interface PackedRow {
  line: number;
  moreLines?: number[];
  cells: string;
  fault?: KeptRow['fault'];
  /** A total, a title or a footnote. */
  isRemark?: boolean;
}

/** One header that a preset's files may have, and how to read the rows below it. */
export interface Layout<Own extends string = never>
  extends Pick<LayoutFacts, 'id' | 'report'>,
    Partial<
      Pick<LayoutFacts, 'overlaps' | 'companions' | 'withholdsTds' | 'hidesFee'>
    > {
  /** Each field's headings, the best first. A column goes to the first field that names it. */
  columns: { [Name in Field | Own]?: readonly string[] };
  /** What tells the layout apart and makes its trades. A list needs any one of its fields. */
  needs: readonly (Field | Own | readonly (Field | Own)[])[];
  /** Columns that tell it apart, but are not read. */
  marks?: readonly string[];
  /** Columns that show a file to be something else. */
  excludes?: readonly string[];
  /** Expected columns that are not read. */
  unread?: readonly string[];
  /** The names that its sheet has in a workbook. */
  sheets?: readonly string[];
  /** The zone of its times, where that is not the preset's. */
  offset?: number;
  /** Whether `24-07-25` is in 2024. */
  yearFirst?: boolean;
  /** Its rows, but not its header, end with a separator. */
  endsWithSeparator?: boolean;
  /** The fields whose heading may add a currency, as `Price (USDT)` does. */
  withUnits?: readonly (Field | Own)[];
  /** The answers that a file's name gives. */
  presume?(fileName: string): Answers;
  /** Fields that no column holds and `prepare` fills, each with its heading. */
  added?: { [Name in Field | Own]?: string };
  /** Joins the lines of one trade, or clears what must not be stored. */
  prepare?(rows: PackedRow[], cells: Cells<Own>): Work<PackedRow[]>;
  read(cells: Cells<Own>): Fill | SkipReason;
}

export type AnyLayout = Layout<string>;

/** An export that looks like a trade file and would give a wrong tax. */
export interface WrongReport {
  report: string;
  columns: readonly string[];
  instead: string;
}

/** One choice of the first step: an exchange, or a format that many write. */
export interface Preset {
  id: string;
  name: string;
  /** Its files may hold any exchange's trades. */
  isFormat?: boolean;
  /** The zone of its times, where they state none. */
  offset: number;
  /** Which reports to get. */
  advice: string;
  layouts: readonly AnyLayout[];
  wrongReports?: readonly WrongReport[];
  /** Sheets that only repeat the trades. */
  repeatingSheets?: readonly string[];
}
