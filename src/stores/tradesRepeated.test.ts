import { tradesOf } from '../../jest/app';
import { csv, importInto, ORDERS, read, startPhone } from '../../jest/imports';

const SPOT =
  'Order ID,Trade ID,Crypto Pair,Base currency,Trade Completion time,Side (Buy/Sell),Avg Buying/Selling Price(in base currency),Quantity,Gross Amount Paid/Received by the user(in base currency),Fees(in base currency),Net Amount Paid/Received by the user(in base currency),*Net Amount Paid/Received by the user (in INR)';

test('deleting a fill leaves nothing behind of the order that repeated it', async () => {
  const app = await startPhone();
  const fill = id =>
    `o,${id},SOLINR,INR,2025-05-19 10:30:00,buy,100,1,100,0,100,100`;
  await importInto(app, csv(SPOT, fill(1), fill(2)));
  await importInto(
    app,
    csv(
      ORDERS,
      'o,SOLINR,I-SOL_INR,2,0,100,100,0,0,buy,limit_order,filled,I,2025-05-19 05:00:00 UTC,2025-05-19 05:00:00 UTC',
    ),
  );
  await app.trades.remove((await tradesOf(app))[0].id);
  const rows = await read(app, ({ database }) => database.all('sourceRows'));
  expect(rows.map(({ tradeId }) => tradeId)).toEqual(['2']);
});
