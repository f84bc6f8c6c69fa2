import { indiaDate } from '../calendar';
import { acquiredAt } from '../fifo';
import { mapEach, type Work } from '../work';
import type { ScheduleVda } from './scheduleVda';

/** The return's ScheduleVDA block. Written as text, so no amount becomes a float. */
export function* scheduleVdaJson({
  rows,
  income: total,
}: ScheduleVda): Work<string> {
  const lines = yield* mapEach(
    rows,
    ({ disposal, cost, consideration, income }) => {
      const members = [
        `"DateofAcquisition":"${indiaDate(acquiredAt(disposal))}"`,
        `"DateofTransfer":"${indiaDate(disposal.sale.executedAt)}"`,
        '"HeadUndIncTaxed":"CG"',
        `"AcquisitionCost":${cost.toFixed()}`,
        `"ConsidReceived":${consideration.toFixed()}`,
        `"IncomeFromVDA":${income.toFixed()}`,
      ];
      return `{${members.join(',')}}`;
    },
  );
  return `{"ScheduleVDADtls":[\n${lines.join(
    ',\n',
  )}\n],"TotIncBusiness":0,"TotIncCapGain":${total.toFixed()}}\n`;
}
