import fc from 'fast-check';
import { anyTrade, ledgerOf } from '../../../jest/anyLedger';
import { tradesOf } from '../../../jest/app';
import { appWith, leadOf, openOf } from '../../../jest/checks';
import { booksOf } from '../../../jest/ledger';
import { CAUSES, gapOf } from '../../core/checks';
import { choicesFor, yearTax } from '../../core/tax';

const YEARS = [2021, 2022, 2024, 2025];
const yearChoices = [
  { id: '2025', reading: 'feesNotDeducted', surcharge: '15' },
];

/** Every figure that a fix can show, from a fresh replay of what is stored. */
function figuresOf(books) {
  const figures = {};
  for (const year of YEARS) {
    const tax = yearTax(books, year, choicesFor(yearChoices, year));
    figures[`${year} payable`] = `${tax.liability?.payable ?? 0}`;
    figures[`${year} excessTds`] = `${tax.liability?.excessTds ?? 0}`;
    figures[`${year} receivedIncome`] = `${tax.receivedIncome}`;
  }
  for (const coinId of ['bitcoin', 'ethereum']) {
    figures[coinId] = `${books.get(coinId)?.quantity ?? 0}`;
  }
  return figures;
}

const sideOf = ({ figures, holdings }, side) =>
  Object.fromEntries([
    ...figures.map(one => [`${one.year} ${one.figure}`, `${one[side]}`]),
    ...holdings.map(one => [one.coinId, `${one[side]}`]),
  ]);

function typedFor(gap, { exchange, price }) {
  const isBitcoin = gap.book.coinId === 'bitcoin';
  return {
    exchange,
    executedAt: gap.neededBy.executedAt,
    quantity: gap.quantity.toFixed(),
    priceInr: price,
    feeInr: '',
    label: 'reward',
    coinId: isBitcoin ? 'ethereum' : 'bitcoin',
    symbol: isBitcoin ? 'ETH' : 'BTC',
    given: '0.5',
    valueInr: price,
    ratio: '3',
  };
}

test('every fix that is offered clears its problem, and gives the figures that it showed', async () => {
  const saved = new Set();
  await fc.assert(
    fc.asyncProperty(
      ledgerOf(anyTrade({ hours: 12 }), 1, 24),
      fc.record({
        exchange: fc.constantFrom('WazirX', 'CoinDCX', 'ZebPay'),
        price: fc.constantFrom('0.07', '1234.567'),
      }),
      async (trades, typed) => {
        const app = await appWith(trades, { yearChoices });
        const stored = await tradesOf(app);
        const books = booksOf(stored);
        const before = figuresOf(books);

        async function holds(check, fix, effects) {
          const outcome = await app.checks.fix(check, fix);
          expect(outcome.status).toBe('done');
          const after = booksOf(await tradesOf(app));
          const left = [...after.values()].flatMap(book => book.checks);
          expect(left.map(({ id }) => id)).not.toContain(check.id);
          expect(before).toMatchObject(sideOf(effects, 'before'));
          expect(figuresOf(after)).toEqual({
            ...before,
            ...sideOf(effects, 'after'),
          });
          if (fix.cause === 'movedThem') {
            expect(effects.figures).toEqual([]);
          }
          await app.ledger.undo(outcome.value);
          expect(await tradesOf(app)).toEqual(stored);
          saved.add(fix.cause);
        }

        for (const check of openOf(app)) {
          const lead = await leadOf(app, check);
          if (lead?.fix) {
            await holds(check, lead.fix, lead.effects);
          }
          const fields = typedFor(
            gapOf(books.get(check.coinId), check.id),
            typed,
          );
          for (const cause of CAUSES[check.kind]) {
            const fix = { ...fields, cause };
            const tried = await app.checks.preview(check, fix);
            if (tried.status === 'clears') {
              await holds(check, fix, tried.effects);
            } else {
              expect(await app.checks.fix(check, fix)).toEqual(tried);
            }
          }
        }
      },
    ),
    { seed: 11, numRuns: 80 },
  );
  expect([...saved].sort()).toEqual(
    [...new Set(Object.values(CAUSES).flat())].sort(),
  );
}, 300_000);
