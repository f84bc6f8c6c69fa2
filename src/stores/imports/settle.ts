import { passesSizeLimit } from '../../core/entitlements';
import { typedRatesOf, type ImportChoices } from '../../core/import/choices';
import type { EntryFile } from '../../core/import/entries';
import { NOTHING_NEARBY } from '../../core/import/identity/known';
import { lookupsFor, probesOf } from '../../core/import/identity/lookups';
import {
  Matcher,
  mayGain,
  type Repeat,
} from '../../core/import/identity/match';
import { USDT } from '../../core/import/pricing/dollars';
import { applyGains } from '../../core/import/pricing/gains';
import { Rates, type RateGroup } from '../../core/import/pricing/rates';
import {
  RateSources,
  type RateSettings,
} from '../../core/import/pricing/sources';
import {
  daysToPrice,
  makesTrades,
  makeTrades,
  sidesOfRows,
  tickersOf,
} from '../../core/import/pricing/trades';
import { leaveOutEchoes, sourceRowsOf } from '../../core/import/records/rows';
import { hasSample } from '../../core/import/sample';
import { namesOf, Tickers } from '../../core/import/tickers';
import { eachOf, stage, type Work } from '../../core/work';
import type { SourceRow } from '../../models/imports';
import type { Summaries } from '../../models/summary';
import type { Trade } from '../../models/trade';
import {
  hasSourceRows,
  hasVersion1Rows,
  readNearby,
  tickerUses,
  zonesOfReadings,
} from '../../services/database/nearby';
import { readSightings } from '../../services/database/sightings';
import type { ActivityStore } from '../activity';
import type { Turn } from '../ledger';

export type DailyPrices = NonNullable<RateSettings['daily']>;

export interface SettleOptions {
  choices: ImportChoices;
  daily?: DailyPrices;
  /** The rows are stored ones that were left out. */
  areLeftOut?: boolean;
}

/** What some rows come to in this ledger. */
export interface Settled {
  /** The new ones. */
  trades: Trade[];
  /** Stored ones that gain a fee or TDS. */
  charged: Trade[];
  sourceRows: SourceRow[];
  /** The stored left-out rows among those, as they were. */
  retried: SourceRow[];
  rates: RateGroup[];
  newTickers: string[];
  /** Coins whose daily prices could value more rows. */
  wanted: string[];
  passesSizeLimit: boolean;
}

const TOO_MANY: Settled = {
  trades: [],
  charged: [],
  sourceRows: [],
  retried: [],
  rates: [],
  newTickers: [],
  wanted: [],
  passesSizeLimit: true,
};

/** Matches and values rows, reading only the part of the ledger that bears on them. */
export async function settle(
  turn: Turn,
  activity: ActivityStore,
  files: readonly EntryFile[],
  { choices, daily, areLeftOut }: SettleOptions,
): Promise<Settled> {
  const { database, tables, now, stamp } = turn;
  // The sample makes way for whatever is imported.
  const coins: Summaries = hasSample(tables) ? new Map() : turn.coins;
  const STEPS = 3;
  const run = <Result>(step: number, work: Work<Result>, steps = 0) =>
    activity.run(stage(work, step / STEPS, (step + steps) / STEPS));

  async function nearby() {
    if (coins.size === 0 && !(await hasSourceRows(database))) {
      return NOTHING_NEARBY;
    }
    const offsets = (await hasVersion1Rows(database))
      ? [
          ...(await zonesOfReadings(database, probesOf(files))),
          ...tables.zones.map(({ offset }) => offset),
        ]
      : undefined;
    const wanted = await run(0, lookupsFor(files, offsets));
    const found = await readNearby(database, wanted);
    const own = new Set(
      (areLeftOut ? files : []).flatMap(({ entries }) =>
        entries.map(({ source }) => source.id),
      ),
    );
    return {
      ...found,
      ...(coins.size === 0 && { unsaid: [], exported: [] }),
      rows: found.rows.filter(({ id }) => !own.has(id)),
    };
  }

  async function coinsOf(names: ReadonlySet<string>) {
    const accepted = new Map(Object.entries(choices.links ?? {}));
    const tickers = new Tickers(coins, tables.tickerLinks, accepted);
    const inDoubt = Array.from(names).filter(name => tickers.isInDoubt(name));
    if (inDoubt.length > 0 && coins.size > 0) {
      const uses = await tickerUses(database, inDoubt.flatMap(namesOf));
      uses.forEach(use => tickers.learn(use));
    }
    return tickers;
  }

  async function rateSources(tickers: Tickers) {
    const sources = new RateSources(tickers, {
      typed: [...tables.typedRates, ...typedRatesOf(choices)],
      anyMonth: choices.anyMonthRates,
      daily,
      now,
    });
    const charging = new Set(gaining.flatMap(({ entries }) => entries));
    const needed = await run(1, daysToPrice(files, charging, tickers));
    const usdt = tickers.coinId(USDT, 0);
    for (const [coinId, days] of needed) {
      if (coins.has(coinId)) {
        const found = await readSightings(database, coinId, days, usdt);
        found.forEach(sighting => sources.learn(sighting));
      }
    }
    for (const { entries } of needed.size > 0 ? files : []) {
      await run(
        1,
        eachOf(entries, entry => {
          if (makesTrades(entry) && !entry.exported) {
            sources.learnFill(entry.fill!);
          }
        }),
      );
    }
    return sources;
  }

  /** Adds fees and TDS to the new trades in place, and gives the stored ones that gain. */
  async function gain(repeats: Repeat[], trades: Trade[], rows: SourceRow[]) {
    const events = new Set(
      repeats.flatMap(repeat => repeat.rows.flatMap(row => row.eventId ?? [])),
    );
    if (events.size === 0) {
      return { trades: [], rows: [] };
    }
    const held = <Row extends { eventId?: string }>(
      stored: Row[],
      own: Row[],
    ) => stored.concat(own.filter(({ eventId }) => events.has(eventId!)));
    const stored = await database.find('sourceRows', 'eventId', events);
    const gained = applyGains(
      repeats,
      {
        trades: held(await database.find('trades', 'eventId', events), trades),
        rows: held(stored, rows),
      },
      making,
    );
    const byId = new Map(gained.trades.map(trade => [trade.id, trade]));
    trades.forEach((trade, place) => {
      trades[place] = byId.get(trade.id) ?? trade;
      byId.delete(trade.id);
    });
    const isStored = new Set(stored);
    return {
      trades: Array.from(byId.values()),
      rows: gained.rows.filter(row => isStored.has(row)),
    };
  }

  const matcher = new Matcher({
    nearby: await nearby(),
    batches: tables.importBatches,
    coverage: tables.importedFiles,
    areLeftOut,
  });
  await run(0, matcher.match(files), 1);

  if (passesSizeLimit(coins, await run(1, sidesOfRows(files)))) {
    return TOO_MANY;
  }

  const gaining = matcher.repeats.filter(mayGain);
  const names = await run(1, tickersOf(files));
  const tickers = await coinsOf(new Set([...names, USDT]));
  const sources = await rateSources(tickers);
  const rates = new Rates(sources, choices.changedRates);
  const importedAt = new Map(
    tables.importBatches.map(batch => [batch.id, batch.importedAt]),
  );
  const createdAt = ({ batchId }: EntryFile) =>
    importedAt.get(batchId) ?? stamp;
  const making = { tickers, rates, now, stamp, createdAt };
  const trades = await run(1, makeTrades(files, making), 2);

  leaveOutEchoes(matcher.repeats);
  const settled = await run(STEPS, matcher.settleWaiting());
  const rows = await run(
    STEPS,
    sourceRowsOf([...files, ...settled], [...matcher.repeats, ...settled]),
  );
  const gained = await gain(gaining, trades, rows);
  return {
    trades,
    charged: gained.trades,
    sourceRows: gained.rows.length > 0 ? rows.concat(gained.rows) : rows,
    retried: matcher.retried,
    rates: rates.groups.list(),
    newTickers: Array.from(names).filter(tickers.isNew),
    wanted: Array.from(sources.wanted),
    passesSizeLimit: passesSizeLimit(coins, trades.length),
  };
}
