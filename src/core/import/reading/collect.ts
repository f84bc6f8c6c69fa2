import { DateEvidence } from './dateOrder';
import { isTimeOfDay } from './dates';
import { hasText, packCells, type Sheet, type SheetRow } from './files/sheet';
import { fitHeader, type Fit, type WrongFit } from './header';
import type { PackedRow } from './layout';
import { SAMPLE_ROWS } from './limits';
import type { NumberMarks } from './numberMarks';
import type { Matching } from './types';
import { TYPE_WORDS, wordOf } from './typeWords';

const TOTAL = /^(?:grand |sub ?|net )?totals?\b/i;
const DATA_IN_ONE_CELL = /^\d|\d[-/.]\w+[-/.]\d.*(?:[,;\t|].*){3}/;
const FEWEST_HEADINGS = 4;

const filledCells = (cells: readonly string[]) =>
  cells.map(cell => cell.trim()).filter(Boolean);

function startsWithDigit(cell: string) {
  const code = cell.charCodeAt(0);
  return code >= 48 && code <= 57;
}

/** A total line, or a title or footnote that stands alone in its row. */
function isRemark({ cells, isUnended }: SheetRow) {
  const [first = '', second] = filledCells(cells);
  return (
    TOTAL.test(first) ||
    (second === undefined &&
      !DATA_IN_ONE_CELL.test(first) &&
      (!isUnended || first.includes(' ')))
  );
}

/** Words only, each different. */
function isUnknownHeader(cells: readonly string[]) {
  const names = filledCells(cells);
  return (
    new Set(names).size >= Math.max(names.length, FEWEST_HEADINGS) &&
    !TOTAL.test(names[0]!) &&
    !names.some(name => /^\W*\d|^#/.test(name))
  );
}

/** Rows under no header that a layout fits. Only the first of them are kept. */
export class UnknownRows {
  readonly sample: SheetRow[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly start: 'top' | 'afterTable' | 'wrongReport',
    readonly wrong?: WrongFit,
  ) {}

  add(row: SheetRow): void {
    if (this.sample.length < SAMPLE_ROWS) {
      this.sample.push(row);
    }
  }
}

/** The rows below a known header, each cut down to the cells that its layout reads. */
export class KnownRows {
  readonly sample: SheetRow[] = [];
  readonly dates: DateEvidence;
  /** Whether the column taken for a time of day holds one. */
  hasClock = false;
  private rows: PackedRow[] = [];
  private readonly positions: number[];
  private readonly datePlace: number;
  private readonly timePlace: number;
  private readonly notePlace: number;
  private narrowest = Infinity;
  private overlong: PackedRow[] = [];

  constructor(
    readonly sheet: Sheet,
    readonly header: SheetRow,
    readonly fit: Fit,
    private readonly marks: NumberMarks,
  ) {
    const placeOf = (name: string) =>
      fit.columns.findIndex(({ field }) => field === name);
    this.positions = fit.columns.map(({ position }) => position ?? -1);
    this.datePlace = placeOf('date');
    this.timePlace = placeOf('time');
    this.notePlace = placeOf('note');
    this.dates = new DateEvidence(fit.layout);
  }

  add(row: SheetRow): void {
    const { line, cells } = row;
    const texts = this.positions.map(position => cells[position]?.trim() ?? '');
    const date = texts[this.datePlace]!;
    if (!startsWithDigit(date) && isRemark(row)) {
      this.rows.push({ line, cells: '', isRemark: true });
      return;
    }
    const packed: PackedRow = { line, cells: packCells(texts) };
    this.rows.push(packed);
    if (this.sheet.separator) {
      this.checkWidth(row, packed);
    }
    if (this.sample.length < SAMPLE_ROWS) {
      this.sample.push(row);
    }
    if (packed.fault) {
      return;
    }
    this.dates.see(date);
    if (this.timePlace >= 0 && !this.hasClock) {
      const time = texts[this.timePlace]!;
      this.hasClock =
        isTimeOfDay(time) ||
        (time.length > date.length && time.startsWith(date));
    }
    if (this.marks.caresFor(packed.cells)) {
      texts.forEach(
        (text, place) =>
          place !== this.notePlace &&
          place !== this.timePlace &&
          this.marks.see(text, line),
      );
    }
  }

  hasTypeWord({ cells }: SheetRow): boolean {
    const { position = -1 } =
      this.fit.columns.find(({ field }) => field === 'type') ?? {};
    return TYPE_WORDS.has(wordOf(cells[position]?.trim() ?? ''));
  }

  /** In a CSV file, an unquoted 50,00,000 would shift every later cell. */
  private checkWidth({ cells, isUnended }: SheetRow, packed: PackedRow) {
    const width = this.header.cells.length;
    if (isUnended && cells.length < Math.min(this.narrowest, width)) {
      packed.fault = 'cut';
    } else if (cells.length === width + 1 && !hasText(cells.slice(width))) {
      this.overlong.push(packed);
    } else if (cells.length > width) {
      packed.fault = 'extraCells';
    }
    this.narrowest = Math.min(this.narrowest, cells.length);
  }

  /** Hands the rows over, and keeps none. */
  release(): PackedRow[] {
    const { rows, overlong } = this;
    // Some programs end every row, but not the header, with a separator.
    const isHabit =
      this.fit.layout.endsWithSeparator ||
      (overlong.length > 1 &&
        overlong.length ===
          rows.filter(row => !row.isRemark && !row.fault).length);
    if (!isHabit) {
      overlong.forEach(row => (row.fault = 'extraCells'));
    }
    this.rows = [];
    this.overlong = [];
    return rows;
  }
}

export type Block = KnownRows | UnknownRows;

/** Cuts one sheet into blocks as its rows arrive: each header starts one. */
export class Collector {
  readonly blocks: Block[] = [];
  private current: Block;

  constructor(
    readonly sheet: Sheet,
    readonly marks: NumberMarks,
    private readonly matchings?: Record<string, Matching>,
  ) {
    this.current = this.start(new UnknownRows(sheet, 'top'));
  }

  add(row: SheetRow): void {
    const { sheet, current } = this;
    const isSearching =
      current instanceof UnknownRows && current.sample.length < SAMPLE_ROWS;
    if (!isSearching && row.cells.some(startsWithDigit)) {
      return current.add(row);
    }
    const fit = fitHeader(row.cells, sheet.name, this.matchings);
    if (fit && 'wrong' in fit) {
      this.start(new UnknownRows(sheet, 'wrongReport', fit));
    } else if (fit) {
      const added = Object.entries(fit.layout.added ?? {}).map(
        ([field, column = '']) => ({ field, column }),
      );
      const columns = [...fit.columns, ...added];
      this.start(new KnownRows(sheet, row, { ...fit, columns }, this.marks));
    } else if (
      current instanceof KnownRows &&
      !current.hasTypeWord(row) &&
      isUnknownHeader(row.cells)
    ) {
      this.start(new UnknownRows(sheet, 'afterTable')).add(row);
    } else {
      current.add(row);
    }
  }

  /** Whether the last row was one below a known header. */
  get isInTable(): boolean {
    return this.current instanceof KnownRows && this.current.sample.length > 0;
  }

  private start(block: Block) {
    this.blocks.push(block);
    return (this.current = block);
  }
}
