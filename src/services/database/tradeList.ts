import { startOfYear } from '../../core/calendar';
import {
  ALL_KINDS,
  exchangeKey,
  groupOf,
  minuteOf,
  searchWords,
  type SearchWord,
  type TradeFilter,
  type TradeGroup,
} from '../../core/trades';
import type { ListedTrade } from '../../models/entry';
import type { Summaries } from '../../models/summary';
import type { Trade, TradePlace } from '../../models/trade';
import { decodeRows } from './rows';
import type { Sql, SqlValue } from './sql';

/**
 * A WHERE clause over `trades AS t`. A `+` before a field keeps SQLite on the
 * index of time, which can stop at the end of a page.
 */
export interface Condition {
  test: string;
  values: SqlValue[];
}

const when = (test: string, ...values: SqlValue[]): Condition => ({
  test,
  values,
});

const joined = (word: 'AND' | 'OR', conditions: Condition[]): Condition => ({
  test: `(${conditions.map(({ test }) => test).join(` ${word} `)})`,
  values: conditions.flatMap(({ values }) => values),
});

const IN_LIST = 'IN (SELECT value FROM json_each(?))';
const among = (field: string, list: readonly string[]) =>
  list.length > 0
    ? when(`${field} ${IN_LIST}`, JSON.stringify(list))
    : when('0');

const SWAPS = `(SELECT eventId FROM trades
  WHERE role = 'other' AND type IN ('buy', 'sell'))`;

const quoted = (words: (string | undefined)[]) =>
  Array.from(new Set(words), word => `'${word}'`).join();

/** A group's kinds have either one type and several labels, or no label. */
function isOfGroup(row: string, group: TradeGroup) {
  const kinds = ALL_KINDS.filter(kind => groupOf(kind) === group);
  const labels = kinds[0]!.label
    ? `IN (${quoted(kinds.map(({ label }) => label))})`
    : 'IS NULL';
  return `${row}.type IN (${quoted(kinds.map(({ type }) => type))})
    AND ${row}.label ${labels}`;
}

/** A fee's trade goes with its event. */
function inGroup(group: TradeGroup): Condition {
  if (group === 'swap') {
    return when(`+t.eventId IN ${SWAPS}`);
  }
  return when(
    `CASE WHEN t.role = 'fee'
       THEN t.eventId IN (SELECT eventId FROM trades AS m
         WHERE m.role = 'main' AND ${isOfGroup('m', group)})
       ELSE ${isOfGroup('t', group)} END
     AND t.eventId NOT IN ${SWAPS}`,
  );
}

function hasWord({ text, coinIds, quantity }: SearchWord): Condition {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return joined('OR', [
    among('+t.coinId', coinIds),
    ...['exchange', 'note', 'label'].map(field =>
      when(`t.${field} LIKE ? ESCAPE '\\'`, pattern),
    ),
    when('t.quantity = ?', quantity ?? null),
  ]);
}

// SQLite's `lower` knows only ASCII, so the spellings are compared here.
async function spellingsOf(sql: Sql, key: string) {
  const { rows } = await sql.execute('SELECT DISTINCT exchange FROM trades');
  return rows
    .map(row => row.exchange as string)
    .filter(name => exchangeKey(name) === key);
}

/** What a trade must satisfy to pass the filter. */
export async function conditionFor(
  sql: Sql,
  { coinId, exchangeKey: key, year, group, search = '' }: TradeFilter,
  coins: Summaries,
): Promise<Condition> {
  const conditions = [
    when('1'),
    coinId && when('t.coinId = ?', coinId),
    key && among('t.exchange', await spellingsOf(sql, key)),
    year &&
      when(
        't.executedAt >= ? AND t.executedAt < ?',
        startOfYear(year),
        startOfYear(year + 1),
      ),
    ...searchWords(search, coins).map(hasWord),
    group && inGroup(group),
  ];
  return joined(
    'AND',
    conditions.filter((each): each is Condition => Boolean(each)),
  );
}

export type Match = TradePlace & Pick<Trade, 'eventId'>;

const past = (sign: '<' | '>', place?: TradePlace) =>
  place
    ? when(
        `(t.executedAt, t.createdAt, t.id) ${sign} (?, ?, ?)`,
        place.executedAt,
        place.createdAt,
        place.id,
      )
    : when('1');

/** The next matching trades, newest first. */
export async function readMatches(
  sql: Sql,
  condition: Condition,
  before: TradePlace | undefined,
  limit: number,
): Promise<Match[]> {
  const { test, values } = joined('AND', [past('<', before), condition]);
  const { rows } = await sql.execute(
    `SELECT executedAt, createdAt, id, eventId FROM trades AS t WHERE ${test}
     ORDER BY executedAt DESC, createdAt DESC, id DESC LIMIT ?`,
    [...values, limit],
  );
  return rows as unknown as Match[];
}

const ROWS_PER_PAGE = 1000;

/** Hands over the matching trades in FIFO order, a page at a time. */
export async function scanMatches(
  sql: Sql,
  condition: Condition,
  visit: (page: Trade[]) => unknown,
): Promise<void> {
  let last: Trade | undefined;
  do {
    const { test, values } = joined('AND', [past('>', last), condition]);
    const { rows } = await sql.execute(
      `SELECT * FROM trades AS t WHERE ${test}
       ORDER BY executedAt, createdAt, id LIMIT ${ROWS_PER_PAGE}`,
      values,
    );
    const page = decodeRows('trades', rows);
    await visit(page);
    last = page[ROWS_PER_PAGE - 1];
  } while (last);
}

export async function matchingEventIds(
  sql: Sql,
  { test, values }: Condition,
): Promise<Set<string>> {
  const { rows } = await sql.execute(
    `SELECT json_group_array(eventId) AS ids FROM trades AS t WHERE ${test}`,
    values,
  );
  return new Set(JSON.parse(rows[0]!.ids as string) as string[]);
}

// ':' starts the seconds, and ';' is the next character.
const inMinute = (minute: string) =>
  `near.executedAt > ${minute} || ':' AND near.executedAt < ${minute} || ';'`;

/** These events' trades, and those of the events that they pair with. */
export async function readRelated(
  sql: Sql,
  eventIds: readonly string[],
): Promise<ListedTrade[]> {
  const ids = JSON.stringify(eventIds);
  const { rows } = await sql.execute(
    `SELECT t.*, r.gainInr, r.partnerId,
       EXISTS (SELECT 1 FROM trades AS near
         WHERE near.coinId = t.coinId AND ${inMinute(
           'substr(t.executedAt, 1, 16)',
         )}
           AND near.eventId <> t.eventId AND near.id IS NOT r.partnerId) AS shares
     FROM trades AS t LEFT JOIN tradeResults AS r USING (id)
     WHERE t.eventId IN (
       SELECT value FROM json_each(?)
       UNION SELECT partner.eventId FROM trades AS half
         JOIN tradeResults AS result ON result.id = half.id
         JOIN trades AS partner ON partner.id = result.partnerId
         WHERE half.eventId ${IN_LIST})`,
    [ids, ids],
  );
  return decodeRows('trades', rows).map((trade, index) => {
    const { gainInr, partnerId, shares } = rows[index]!;
    return Object.assign(trade, {
      gainInr: (gainInr as string | null) ?? undefined,
      partnerId: (partnerId as string | null) ?? undefined,
      sharesMinute: Boolean(shares),
    });
  });
}

/** The instant, or the last time that these coins have in its minute if that is later. */
export async function timeAfterOthers(
  sql: Sql,
  coinIds: readonly string[],
  instant: string,
): Promise<string> {
  const minute = minuteOf(instant);
  const { rows } = await sql.execute(
    `SELECT max(executedAt) AS latest FROM trades AS near
     WHERE coinId ${IN_LIST} AND ${inMinute('?')}`,
    [JSON.stringify(coinIds), minute, minute],
  );
  const latest = rows[0]?.latest as string | null;
  return latest && latest > instant ? latest : instant;
}
