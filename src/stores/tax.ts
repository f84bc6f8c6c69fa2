import { yearLabel } from '../core/calendar';
import { scheduleVda, scheduleVdaCsv } from '../core/reports/scheduleVda';
import { scheduleVdaJson } from '../core/reports/scheduleVdaJson';
import { manualTrade } from '../core/trades';
import { mapEach } from '../core/work';
import type { TaxYear } from '../models/book';
import type { FeeReading } from '../models/filing';
import type { Outcome } from '../models/outcome';
import type { Undo } from '../models/tables';
import type { TradeFields } from '../models/trade';
import type { StoreContext } from './context';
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
    addFixes: (fixes: readonly TradeFields[]): Promise<Outcome<Undo>> =>
      ledger.act(async ({ stamp, commit }) => {
        const trades = await activity.run(
          mapEach(fixes, fields => manualTrade(fields, clock.newId(), stamp)),
        );
        return commit({ put: { trades } });
      }),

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
              await activity.run(scheduleVda(await books(), year, reading)),
            ),
          ),
        );
      }),
  };
}
