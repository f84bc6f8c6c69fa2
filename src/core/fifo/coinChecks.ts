import type { Journal, Problem } from '../../models/book';
import type { CoinSummary, GainsByYear, TaxYear } from '../../models/summary';
import type { Trade } from '../../models/trade';
import { taxYearOf } from '../calendar';
import { entryOf } from '../collections';
import { add, atLeastZero, ZERO, type Decimal } from '../money';
import { exchangeKey } from '../trades';
import { eachOf, mapEach, stage, type Work } from '../work';

/** The id of the thing to check that a problem belongs to. */
export const checkIdOf = ({ kind, trade }: Problem): string =>
  kind === 'took_other_exchange'
    ? `${kind}:${trade.coinId}:${exchangeKey(trade.exchange)}`
    : `${kind}:${trade.id}`;

interface OpenCheck {
  problem: Problem;
  quantity: Decimal;
  gains: Map<TaxYear, Decimal>;
}

function bearOn({ gains }: OpenCheck, { executedAt }: Trade, gain: Decimal) {
  const year = taxYearOf(executedAt);
  gains.set(year, add(gains.get(year) ?? ZERO, gain));
}

function asText(amounts: Map<TaxYear, Decimal>): GainsByYear {
  const gains: Record<TaxYear, string> = {};
  amounts.forEach((gain, year) => (gains[year] = gain.toFixed()));
  return gains;
}

/** A coin's problems as things to check, each with the years that it bears on. */
export function* coinChecks({
  problems,
  doubtfulDisposals,
}: Journal): Work<Pick<CoinSummary, 'checks' | 'doubtfulGains'>> {
  const byId = new Map<string, OpenCheck>();
  const ofUnknownCost = new Map<Trade, OpenCheck>();
  const collect = (problem: Problem) => {
    const { kind, trade } = problem;
    const check = entryOf(byId, checkIdOf(problem), () => ({
      problem,
      quantity: ZERO,
      gains: new Map(),
    }));
    check.quantity = add(check.quantity, problem.quantity);
    if (kind === 'took_other_exchange' || kind === 'receipt_without_price') {
      bearOn(check, trade, ZERO);
    }
    if (kind !== 'took_other_exchange' && kind !== 'move_shortfall') {
      ofUnknownCost.set(trade, check);
    }
  };
  yield* stage(eachOf(problems, collect), 0, 0);
  yield* stage(
    eachOf(doubtfulDisposals, ({ sale, lot, gainInr }) =>
      bearOn(
        ofUnknownCost.get(lot?.trade ?? sale)!,
        sale,
        atLeastZero(gainInr),
      ),
    ),
    0,
    0,
  );
  const inAll = new Map<TaxYear, Decimal>();
  const checks = yield* mapEach(Array.from(byId), ([id, check]) => {
    const { kind, trade } = check.problem;
    check.gains.forEach((gain, year) =>
      inAll.set(year, add(inAll.get(year) ?? ZERO, gain)),
    );
    return {
      id,
      kind,
      tradeId: trade.id,
      tradeType: trade.type,
      exchange: trade.exchange,
      executedAt: trade.executedAt,
      quantity: check.quantity.toFixed(),
      gains: asText(check.gains),
    };
  });
  return { checks, doubtfulGains: asText(inAll) };
}
