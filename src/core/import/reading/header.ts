import { entryOf } from '../../collections';
import type { Column } from './cells';
import { columnKey, headerKey, bareKey, withUnit } from './headings';
import type { AnyLayout, Preset, WrongReport } from './layout';
import {
  DERIVATIVES,
  GENERIC,
  LAYOUTS,
  PRESETS,
  type Registered,
} from './layouts';
import { isDerivativesSheet } from './layouts/derivatives';
import type { ColumnMapping, Matching } from './types';

export interface PlacedColumn extends Column {
  /** Its place in the file's rows; none for a field that the layout adds. */
  position?: number;
}

/** A header, and the layout that reads the rows below it. */
export interface Fit extends Registered {
  columns: PlacedColumn[];
  /** The user's own, where they matched this header. */
  matching?: Matching;
}

export interface WrongFit {
  wrong: WrongReport;
  preset: Preset;
}

const NOT_A_CLOCK = /zone|inforce|frame/;
const FEWEST_COLUMNS = 3;
const SHEET_NAME_WEIGHT = 100;

const keysOf = new Map<string, string>();

/** Layouts spell their headings as files do; each is made a key once. */
const keyOf = (heading: string) => entryOf(keysOf, heading, columnKey);

/** One row, taken as a header. */
export class Header {
  readonly names: string[];
  private readonly keys: string[];
  private readonly bareKeys: string[];

  constructor(cells: readonly string[]) {
    this.names = cells.map(name => name.trim());
    this.keys = cells.map(columnKey);
    this.bareKeys = this.keys.map(bareKey);
  }

  has(heading: string): boolean {
    return (
      this.keys.includes(keyOf(heading)) ||
      this.bareKeys.includes(keyOf(heading))
    );
  }

  /** Where the layout's fields are. Any layout may have its time in a column apart. */
  locate(
    { columns, withUnits }: Pick<AnyLayout, 'columns' | 'withUnits'>,
    placed: PlacedColumn[] = [],
  ): PlacedColumn[] {
    const isFree = (position: number) =>
      placed.every(column => column.position !== position);
    const place = (
      field: string,
      spellings: (string | undefined)[],
      key: string,
    ) => {
      const position = spellings.findIndex(
        (other, at) => other === key && isFree(at),
      );
      return (
        position >= 0 &&
        placed.push({ field, column: this.names[position]!, position })
      );
    };
    const unitless = withUnits && this.names.map(name => withUnit(name)?.key);
    Object.entries(columns).forEach(([field, headings = []]) =>
      headings
        .map(keyOf)
        .some(
          key =>
            place(field, this.keys, key) ||
            place(field, this.bareKeys, key) ||
            (unitless &&
              withUnits.includes(field) &&
              place(field, unitless, key)),
        ),
    );
    const clock = this.keys.find(
      (key, at) => key.includes('time') && !NOT_A_CLOCK.test(key) && isFree(at),
    );
    if (clock && !placed.some(({ field }) => field === 'time')) {
      place('time', this.bareKeys, 'time') || place('time', this.keys, clock);
    }
    return placed;
  }

  /** The user's columns. A time or a pair beside them counts all the same, since it changes the tax. */
  locateMatched(mapping: ColumnMapping): PlacedColumn[] {
    const { pair } = GENERIC.layout.columns;
    const matched = Object.keys(GENERIC.layout.columns).flatMap(field => {
      const position = mapping[field]
        ? this.keys.indexOf(columnKey(mapping[field]))
        : -1;
      return position < 0
        ? []
        : { field, column: this.names[position]!, position };
    });
    return this.locate({ columns: mapping.pair ? {} : { pair } }, matched);
  }
}

export const hasNeeded = (
  layout: AnyLayout,
  fields: readonly string[],
): boolean =>
  layout.needs.every(need =>
    typeof need === 'string'
      ? fields.includes(need)
      : need.some(field => fields.includes(field)),
  );

function fitOf(known: Registered, columns: PlacedColumn[]): Fit | undefined {
  return hasNeeded(
    known.layout,
    columns.map(({ field }) => field),
  )
    ? { ...known, columns }
    : undefined;
}

function scoreOf({ layout, columns }: Fit, header: Header, sheetName: string) {
  const isItsSheet = layout.sheets?.some(
    name => keyOf(name) === columnKey(sheetName),
  );
  return (
    columns.length +
    (layout.unread ?? []).filter(name => header.has(name)).length +
    (isItsSheet ? SHEET_NAME_WEIGHT : 0)
  );
}

function fitByNames(known: Registered, header: Header) {
  const { marks = [], excludes = [] } = known.layout;
  const has = (name: string) => header.has(name);
  return marks.every(has) && !excludes.some(has)
    ? fitOf(known, header.locate(known.layout))
    : undefined;
}

/** A sheet with its own Exchange column is no exchange's report. */
function bestExchangeFit(header: Header, sheetName: string) {
  const namesExchanges = GENERIC.layout.columns.exchange!.some(name =>
    header.has(name),
  );
  return LAYOUTS.filter(known => known !== GENERIC)
    .filter(({ layout }) => !namesExchanges || layout.columns.exchange)
    .flatMap(known => fitByNames(known, header) ?? [])
    .map(fit => ({ fit, score: scoreOf(fit, header, sheetName) }))
    .reduce<{ fit?: Fit; score: number }>(
      (best, next) => (next.score > best.score ? next : best),
      { score: 0 },
    ).fit;
}

function wrongFit(header: Header): WrongFit | undefined {
  return PRESETS.flatMap(preset =>
    (preset.wrongReports ?? []).map(wrong => ({ wrong, preset })),
  ).find(({ wrong }) => wrong.columns.every(name => header.has(name)));
}

const DATE_KEYS = new Set(
  [...LAYOUTS, DERIVATIVES]
    .flatMap(({ layout }) => layout.columns.date ?? [])
    .map(columnKey),
);

/** What reads the rows below this one, if it is a header. */
export function fitHeader(
  cells: readonly string[],
  sheetName = '',
  matchings: Record<string, Matching> = {},
): Fit | WrongFit | undefined {
  if (cells.length < FEWEST_COLUMNS) {
    return undefined;
  }
  const header = new Header(cells);
  const matching = matchings[headerKey(cells)];
  const matched =
    matching?.columns && fitOf(GENERIC, header.locateMatched(matching.columns));
  if (matched) {
    return { ...matched, matching };
  }
  // Every layout has a date, and most rows that are no header end here.
  if (!cells.some(cell => DATE_KEYS.has(bareKey(columnKey(cell))))) {
    return undefined;
  }
  if (isDerivativesSheet(sheetName)) {
    const isWide = header.names.filter(Boolean).length > FEWEST_COLUMNS;
    return isWide ? fitByNames(DERIVATIVES, header) : undefined;
  }
  return (
    wrongFit(header) ??
    bestExchangeFit(header, sheetName) ??
    fitByNames(GENERIC, header)
  );
}
