import type { OutsideCheck } from '../../models/checks';
import type { ImportedFile, LeftOutKind, Span } from '../../models/imports';
import type { TaxYear } from '../../models/summary';
import type { SmallTables } from '../../models/tables';
import { indiaDate, taxYearOf } from '../calendar';
import { layoutFacts } from './reading';

// What imports leave in doubt, from the small table of their files alone.

type Files = readonly ImportedFile[];

const KINDS: LeftOutKind[] = ['left_out', 'possible_duplicate'];

/** An earlier year's buy is a later year's cost, so a row bears on every year from its own. */
const leftOutOf = (file: ImportedFile, year?: TaxYear): OutsideCheck[] =>
  KINDS.flatMap(kind => {
    const tallies = file.leftOut.filter(
      tally => tally.kind === kind && (tally.year ?? 0) <= (year ?? Infinity),
    );
    const rows = tallies.reduce((sum, tally) => sum + tally.rows, 0);
    const symbols = new Set(tallies.flatMap(({ ticker }) => ticker ?? []));
    const { id, batchId, fileName } = file;
    return rows === 0
      ? []
      : {
          id: `${kind} ${id} ${rows}`,
          kind,
          batchId,
          fileName,
          rows,
          symbols: Array.from(symbols),
        };
  });

const reaches = ({ span }: ImportedFile, year: TaxYear) =>
  span && taxYearOf(span.from) <= year && year <= taxYearOf(span.to);

export type MissingFile = OutsideCheck & { kind: 'missing_file' };

/** The years that have one of two reports which hold different trades, and not the other. */
export function missingFiles(files: Files, asked = files): MissingFile[] {
  const missing = new Map<string, MissingFile>();
  for (const file of asked) {
    const { companions = [], source = '' } = layoutFacts(file.layout) ?? {};
    const wanted = companions[0];
    for (const year of wanted ? file.years : []) {
      if (
        !files.some(
          other => companions.includes(other.layout) && reaches(other, year),
        )
      ) {
        const id = `missing_file ${wanted} ${year}`;
        const { report } = layoutFacts(wanted!)!;
        const kind = 'missing_file';
        missing.set(id, { id, kind, year, exchange: source, report });
      }
    }
  }
  return Array.from(missing.values());
}

/** Whether a file that has the TDS lists those days' trades too. */
const suppliesTds = (other: ImportedFile, layout: string, sales: Span) =>
  !other.salesWithoutTds &&
  other.span &&
  (other.layout === layout ||
    layoutFacts(layout)?.overlaps.includes(other.layout)) &&
  indiaDate(other.span.from) <= indiaDate(sales.from) &&
  indiaDate(other.span.to) >= indiaDate(sales.to);

export type MissingTds = OutsideCheck & { kind: 'missing_tds' };

export function missingTds(files: Files, asked = files): MissingTds[] {
  const missing = new Map<string, MissingTds>();
  for (const { layout, fileName, salesWithoutTds = [] } of asked) {
    for (const sales of salesWithoutTds) {
      if (!files.some(other => suppliesTds(other, layout, sales))) {
        const year = taxYearOf(sales.from);
        const id = `missing_tds ${fileName} ${year}`;
        missing.set(id, { id, kind: 'missing_tds', year, fileName });
      }
    }
  }
  return Array.from(missing.values());
}

export function importChecks(
  { tables: { importedFiles } }: { tables: SmallTables },
  year?: TaxYear,
): OutsideCheck[] {
  return [
    ...importedFiles.flatMap(file => leftOutOf(file, year)),
    ...[...missingFiles(importedFiles), ...missingTds(importedFiles)].filter(
      check => year === undefined || check.year === year,
    ),
  ];
}

/** Skipped rows of futures and margin trading. A day that two files have counts once. */
export function skippedDerivatives(
  { importedFiles }: Pick<SmallTables, 'importedFiles'>,
  year: TaxYear,
): number {
  const days = new Map<string, number>();
  for (const { layout, sheet, derivatives = {} } of importedFiles) {
    for (const [date, rows] of Object.entries(derivatives)) {
      if (taxYearOf(`${date}T00:00:00.000Z`) === year) {
        const key = `${layout} ${sheet} ${date}`;
        days.set(key, Math.max(rows, days.get(key) ?? 0));
      }
    }
  }
  return Array.from(days.values()).reduce((sum, rows) => sum + rows, 0);
}

/** What would be missing for these files' years, once they were stored. */
export function gapsOpenedBy(added: Files, { importedFiles }: SmallTables) {
  const all = [...importedFiles, ...added];
  return { files: missingFiles(all, added), tds: missingTds(all, added) };
}
