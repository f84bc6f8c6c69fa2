import { readAmount } from '../../money';
import { FileRefused } from './faults';

const ONE_COMMA = /^[-₹€$\s]*(\d[\d. ]*,\d+)(?:e[+-]?\d+)?\s*[a-z₹€]*$/i;
const POINT_GROUPS = /^-?[1-9]\d{0,2}(?:\.\d{3})+$/;
const WITH_POINT = /^\D{0,4}\d[\d,]*\.\d+\D*$/;
const TWO_COMMAS = /\d,\d+,\d/;

/**
 * Watches a file's commas and points. Where 0,5 is a half, 15.000 is fifteen
 * thousand, so one such number makes every other unsafe.
 */
export class NumberMarks {
  private isPointDecimal = false;
  private doubt?: FileRefused;

  /** Programs that write decimal commas put semicolons between cells. */
  constructor(private readonly hasSemicolons: boolean) {}

  see(cell: string, line: number): void {
    const withComma = cell.includes(',') && ONE_COMMA.exec(cell)?.[1];
    if (withComma && readAmount(withComma).error) {
      throw new FileRefused({ reason: 'decimalComma', line });
    }
    if (!this.hasSemicolons || this.isPointDecimal) {
      return;
    }
    if (withComma) {
      this.doubt ??= new FileRefused({ reason: 'decimalComma', line });
    } else if (POINT_GROUPS.test(cell)) {
      this.doubt ??= new FileRefused({ reason: 'thousandsPoint', line });
    } else {
      this.isPointDecimal = WITH_POINT.test(cell) || TWO_COMMAS.test(cell);
    }
  }

  /** Whether `see` has anything to learn from a row with this text. */
  caresFor(text: string): boolean {
    return (this.hasSemicolons && !this.isPointDecimal) || text.includes(',');
  }

  refuseIfUnclear(): void {
    if (this.doubt && !this.isPointDecimal) {
      throw this.doubt;
    }
  }
}
