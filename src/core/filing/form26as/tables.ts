import type { TaxYear } from '../../../models/summary';
import { StatementRefused } from './refusal';
import { Header, namedYear, wordsOf, type Row } from './rows';

/** A deductor's summary row, and the rows under it. */
export interface Group {
  header: Header;
  summary: Row;
  rows: { header: Header; row: Row }[];
}

/** Follows the tables of TDS credited to the user, and passes over all others. */
export class Tables {
  year?: TaxYear;
  isForm = false;
  readonly groups: Group[] = [];
  private previous?: Row;
  private outer?: Header;
  private inner?: Header;
  private group?: Group;

  add(row: Row) {
    const [first] = row.cells;
    if (first === undefined) {
      return;
    }
    if (!this.isForm) {
      this.year ??= this.previous && namedYear(this.previous, row);
      this.previous = row;
    }
    if (/^\d+$/.test(first)) {
      this.addEntry(row);
    } else if (wordsOf(first) === 'srno') {
      this.addHeader(new Header(row));
    } else if (/^part\b/i.test(first)) {
      this.outer = this.inner = this.group = undefined;
    }
  }

  private addHeader(header: Header) {
    if (this.outer && header.has('section')) {
      this.inner = header;
      return;
    }
    const isCredit =
      header.has('tds') && (header.has('tan') || header.has('pan'));
    this.isForm ||= isCredit;
    this.outer = isCredit ? header : undefined;
    this.group = undefined;
  }

  private addEntry(row: Row) {
    const { outer, inner, group } = this;
    if (outer && row.indent === outer.indent) {
      this.group = { header: outer, summary: row, rows: [] };
      this.groups.push(this.group);
    } else if (group && inner && row.indent === inner.indent) {
      group.rows.push({ header: inner, row });
    } else if (outer) {
      throw new StatementRefused({ reason: 'badRow', line: row.line });
    }
  }
}
