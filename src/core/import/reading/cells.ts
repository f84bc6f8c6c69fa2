import type { TradeKind } from '../../../models/trade';
import { entryOf } from '../../collections';
import { INR, splitPair, tickerOf, type Pair } from './coins';
import {
  joinedDate,
  readDate,
  type DateReading,
  type DateStyle,
} from './dates';
import { RowFault, Unanswered } from './faults';
import { CELL_BREAK, packCells } from './files/sheet';
import { withUnit } from './headings';
import { isPlain, isUnitOf, readMeasure, type Measure } from './numbers';
import { PROGRESS } from './statuses';
import type {
  Answers,
  CellError,
  CoinAmount,
  Question,
  RowTime,
  Settings,
  SkipReason,
  TypeMeaning,
} from './types';
import { TYPE_WORDS, wordOf } from './typeWords';

/** The fields that mean the same in every layout. */
export type Field =
  | 'date'
  | 'time'
  | 'type'
  | 'coin'
  | 'pair'
  | 'quote'
  | 'exchange'
  | 'quantity'
  | 'remaining'
  | 'price'
  | 'total'
  | 'fee'
  | 'feeCoin'
  | 'tds'
  | 'tdsCoin'
  | 'tdsInr'
  | 'status'
  | 'tradeId'
  | 'orderId'
  | 'note';

export interface Column {
  field: string;
  column: string;
}

const PLAIN_TICKER = /^[A-Z\d]+$/;
const NOTHING = /^(?:-+|—|n\/?a|nil|null|none)$/i;
// A spreadsheet keeps 15 digits of a long number.
const FLATTENED = /^\d(?:\.\d+)?e\+\d+$|^\d\.\d+e\d+$|^\d{15}0{3,}$/i;
const NO_TICKERS: readonly string[] = [];

const newMemory = () => new Map<string, unknown>();

/** One row's cells by field. A cell that cannot be read throws a RowFault. */
export class Cells<Own extends string = never> {
  row: string[] = [];
  private readonly places: Record<string, number> = Object.create(null);
  private readonly units: Record<string, string | undefined> =
    Object.create(null);
  private readonly dateStyle: DateStyle;
  private readonly memories = new Map<unknown, Map<string, unknown>>();
  private lastDate = '';
  private lastTime: DateReading = 'notADate';

  constructor(
    readonly columns: readonly Column[],
    readonly settings: Settings,
    /** Empty for a format that many exchanges write. */
    readonly exchange: string,
    yearFirst?: boolean,
  ) {
    columns.forEach(({ field, column }, place) => {
      this.places[field] = place;
      this.units[field] = withUnit(column)?.unit;
    });
    this.dateStyle = { ...settings, yearFirst };
  }

  unpack(cells: string): this {
    this.row = cells.split(CELL_BREAK);
    return this;
  }

  /** The row packed again, with these cells in place of its own. */
  packedWith(texts: { [Name in Field | Own]?: string }): string {
    return packCells(
      this.columns.map(
        ({ field }, place) => texts[field as Own] ?? this.row[place],
      ),
    );
  }

  has(field: Field | Own): boolean {
    return this.places[field] !== undefined;
  }

  heading(field: Field | Own): string {
    return this.columns[this.places[field] ?? -1]?.column ?? field;
  }

  /** The currency that the field's heading names. */
  headingUnit(field: Field | Own): string | undefined {
    return this.units[field];
  }

  reject(field: Field | Own, code: CellError): never {
    throw new RowFault({ code, field, column: this.heading(field) });
  }

  text(field: Field | Own): string {
    const place = this.places[field];
    return (place !== undefined && this.row[place]) || '';
  }

  required(field: Field | Own): string {
    return this.text(field) || this.reject(field, 'required');
  }

  /** `read(text)`, worked out once for a table: most columns have few values. */
  once<Value>(read: (text: string) => Value, text: string): Value {
    const memory =
      this.memories.get(read) ?? entryOf(this.memories, read, newMemory);
    return (memory.get(text) ?? entryOf(memory, text, read)) as Value;
  }

  word(field: Field | Own): string {
    const text = this.text(field);
    return text && this.once(wordOf, text);
  }

  ticker(field: Field | Own): string {
    return this.once(tickerOf, this.required(field));
  }

  pair(split: (text: string) => Pair | undefined = splitPair): Pair {
    return (
      this.once(split, this.required('pair')) ??
      this.reject('pair', 'unknownPair')
    );
  }

  /** Undefined for a blank cell. `tickers` may be glued to the number. */
  measure(field: Field | Own, tickers = NO_TICKERS): Measure | undefined {
    const text = this.text(field);
    if (text === '') {
      return undefined;
    }
    const measure = readMeasure(text, tickers);
    if (!measure.error) {
      return measure;
    }
    return NOTHING.test(text) ? undefined : this.reject(field, measure.error);
  }

  /** An amount of `ticker`, or undefined for a blank cell. */
  amount(
    field: Field | Own,
    ticker: string,
    maySign = false,
  ): string | undefined {
    const text = this.text(field);
    if (text === '' || isPlain(text)) {
      return text || undefined;
    }
    const measure = this.measure(field, [ticker]);
    if (measure?.unit && !isUnitOf(measure.unit, ticker)) {
      this.reject(field, 'twoCurrencies');
    }
    return measure?.isNegative && !maySign
      ? this.reject(field, 'negative')
      : measure?.amount;
  }

  /** An amount that has to be there, and above zero. */
  quantity(field: Field | Own, ticker: string, maySign = false): string {
    const amount =
      this.amount(field, ticker, maySign) ?? this.reject(field, 'required');
    return amount === '0' ? this.reject(field, 'zero') : amount;
  }

  /** A fee or TDS above zero, in the coin that its cell, `coinField` or its heading names. */
  charge(
    field: Field | Own,
    coinField: Field | Own,
    { base, quote }: Pair,
    { usual = quote, maySign = false } = {},
  ): CoinAmount | undefined {
    const text = this.text(field);
    if (text === '' || text === '0') {
      return undefined;
    }
    const written = this.text(coinField);
    const named = written && this.once(tickerOf, written);
    const measure: Measure | undefined = isPlain(text)
      ? { amount: text }
      : this.measure(field, named ? [named] : [base, quote]);
    if (!measure || measure.amount === '0') {
      return undefined;
    }
    const { amount, unit, isNegative } = measure;
    const stated = named || this.units[field];
    const ticker =
      stated ??
      (!unit || isUnitOf(unit, usual) ? usual : this.once(tickerOf, unit));
    if (isNegative && !maySign) {
      this.reject(field, 'negative');
    }
    if (unit && !isUnitOf(unit, ticker)) {
      this.reject(field, 'twoCurrencies');
    }
    // `USDT.` would pass for a third coin, and be sold as one.
    return ticker === base ||
      ticker === quote ||
      ticker === INR ||
      PLAIN_TICKER.test(ticker)
      ? { ticker, amount }
      : this.reject(coinField, 'notATicker');
  }

  /** The row's time, or what is wrong with it. */
  timeReading(
    field: Field | Own = 'date',
    time = this.text('time'),
  ): DateReading {
    const date = this.text(field);
    const text = time ? joinedDate(date, time, this.dateStyle) : date;
    if (text !== this.lastDate) {
      this.lastDate = text;
      this.lastTime = readDate(text, this.dateStyle);
    }
    return this.lastTime;
  }

  time(field: Field | Own = 'date'): RowTime {
    this.required(field);
    const time = this.timeReading(field);
    if (typeof time !== 'string') {
      return time;
    }
    const isDateSound = typeof this.timeReading(field, '') !== 'string';
    return this.reject(isDateSound ? 'time' : field, time);
  }

  side(): 'buy' | 'sell' {
    const kind = TYPE_WORDS.get(this.word('type'));
    return kind === 'buy' || kind === 'sell'
      ? kind
      : this.reject('type', this.text('type') ? 'unknownSide' : 'required');
  }

  /** What the user said that the word means, or else `usual`. */
  meaning(
    field: Field | Own,
    usual?: TradeKind,
    goes?: 'in' | 'out',
  ): TypeMeaning {
    const word = this.required(field);
    const { types } = this.settings;
    const key = types ? word.toLowerCase() : '';
    const meaning =
      types && Object.prototype.hasOwnProperty.call(types, key)
        ? types[key]
        : usual;
    if (!meaning) {
      throw new RowFault({ code: 'unknownType', word, goes });
    }
    return meaning;
  }

  /**
   * Why the order counts for nothing yet, if so. `filled` is the column of what
   * was filled, where the layout has one.
   */
  unfinished(filled?: Field | Own): SkipReason | undefined {
    if (!this.has('status')) {
      return undefined;
    }
    this.required('status');
    switch (PROGRESS.get(this.word('status'))) {
      case 'finished':
        return undefined;
      case 'open':
        return 'stillOpen';
      case 'cancelled':
        return filled && (this.measure(filled)?.amount ?? '0') !== '0'
          ? undefined
          : 'nothingFilled';
      case 'partlyCancelled':
        return filled ? undefined : this.reject('status', 'unknownStatus');
      case undefined:
        return this.reject('status', 'unknownStatus');
    }
  }

  id(field: Field | Own): string | undefined {
    const text = this.text(field);
    const id = text[0] === "'" ? text.slice(1) : text;
    return id === '' || FLATTENED.test(id) || NOTHING.test(id) ? undefined : id;
  }

  answer<Asked extends Question>(question: Asked): NonNullable<Answers[Asked]> {
    const answer = this.settings[question];
    if (!answer) {
      throw new Unanswered(question);
    }
    return answer;
  }
}
