import type { SourceRow } from '../../models/imports';
import type { SmallTables } from '../../models/tables';
import type { Trade } from '../../models/trade';
import { hasSample } from '../import/sample';
import { paged } from '../pages';
import type { BackupRows } from './format';
import { TickerUses } from './links';
import { Comparison, type Comparisons } from './shared';

/** What this phone has. A merge shows it every trade and source row, in order of id. */
export class Present {
  readonly uses = new TickerUses();
  readonly compared: Comparisons;

  constructor(readonly tables: SmallTables, rows: BackupRows) {
    // A sample gives way whole, so none of it is set aside.
    const isSample = hasSample(tables) || hasSample(rows);
    this.compared = {
      trades: new Comparison(paged(isSample ? [] : rows.trades ?? [])),
      sourceRows: new Comparison(rows.sourceRows),
    };
  }

  readonly seeTrade = (trade: Trade): void => {
    this.uses.see(trade);
    this.compared.trades.see(trade);
  };

  readonly seeRow = (row: SourceRow): void => this.compared.sourceRows.see(row);
}
