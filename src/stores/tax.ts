import { yearLabel } from '../core/calendar';
import {
  scheduleVda,
  scheduleVdaCsv,
  type FeeReading,
} from '../core/reports/scheduleVda';
import { scheduleVdaJson } from '../core/reports/scheduleVdaJson';
import { yearTax } from '../core/tax';
import { manualTrade } from '../core/trades';
import { mapEach } from '../core/work';
import type { TaxYear } from '../models/book';
import type { Outcome } from '../models/outcome';
import type { Trade, TradeFields } from '../models/trade';
import type { StoreContext } from './context';
import { done } from './outcome';
import { shareFile } from './shareFile';

const VDA_FORMATS = {
  csv: { mimeType: 'text/csv', write: scheduleVdaCsv },
  json: { mimeType: 'application/json', write: scheduleVdaJson },
};

export type VdaFormat = keyof typeof VDA_FORMATS;

export function createTaxActions(context: StoreContext) {
  const {
    services: { clock },
    activity,
    ledger,
    pro,
  } = context;
  return {
    /** Stores what `missingBuy` or `convert` gave, all or nothing. */
    addFixes: (fixes: readonly TradeFields[]): Promise<Outcome<Trade[]>> =>
      ledger.act<Outcome<Trade[]>>(async (_, commit) => {
        const now = clock.now();
        const put = await activity.run(
          mapEach(fixes, fields => manualTrade(fields, clock.newId(), now)),
        );
        const outcome = await commit({ put }, { limitCoins: true });
        return outcome.status === 'done' ? done(put) : outcome;
      }),

    undoFixes: (remove: readonly Trade[]): Promise<Outcome> =>
      ledger.act((_, commit) => commit({ remove })),

    shareScheduleVda: (
      year: TaxYear,
      reading: FeeReading,
      format: VdaFormat = 'csv',
    ): Promise<Outcome> =>
      pro.gate('scheduleVda', () => {
        const { mimeType, write } = VDA_FORMATS[format];
        const name = `schedule-vda-${yearLabel(year)}.${format}`;
        return shareFile(context, { name, mimeType }, async ({ books }) =>
          activity.run(
            write(
              await activity.run(scheduleVda(yearTax(books, year), reading)),
            ),
          ),
        );
      }),
  };
}
