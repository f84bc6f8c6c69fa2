import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  csv,
  exportOf,
  holdingsOf,
  importInto,
  INSTA,
  leftOutOf,
  restoreInto,
  SHORT,
  startPhone,
  WAZIRX,
} from '../../../jest/imports';

const WITH_TDS = `${WAZIRX},TDS Paid in,TDS Amount,TDS In INR`;
const INSTANT =
  'Trade ID,Crypto,Trade Completion time,Side (Buy/Sell),Avg Buying/Selling Price(in INR),Quantity,Gross Amount Paid/Received by the user(in INR),Fees(in INR),Net Amount Paid/Received by the user(in INR),*TDS(in INR)';

test('a deleted row comes back from its own file, though another report has doubted it since', async () => {
  const app = await startPhone();
  const history = csv(
    INSTA,
    'a,SOL,buy,2,100,200,,filled,2025-05-19 05:00:00 UTC,2025-05-19 05:00:00 UTC',
  );
  await importInto(app, history);
  await app.trades.remove((await tradesOf(app))[0].id);
  await importInto(
    app,
    csv(INSTANT, 'i-1,SOL,2025-05-19 10:30:00,Buy,100,2,200,0,200,0'),
  );
  await importInto(app, history);
  expect(holdingsOf(app)).toEqual({ solana: '2 for 200' });
  expect(await leftOutOf(app)).toEqual([]);
});

test('TDS that a later file adds to a swap also lowers what was received, until it is undone', async () => {
  const app = await startPhone();
  const choices = { anyMonthRates: { USDT: '88' } };
  const sale = '2025-05-02 10:00:01,ETHUSDT,2000,1,2000,Sell,USDT,0';
  await importInto(app, csv(WAZIRX, sale), choices);
  const { batchId } = await importInto(
    app,
    csv(WITH_TDS, `${sale},USDT,20,1760`),
    choices,
  );
  expect(holdingsOf(app)).toEqual({ tether: '1980 for 174240' });
  await app.imports.undo(batchId);
  expect(holdingsOf(app)).toEqual({ tether: '2000 for 176000' });
});

const tdsOf = async app => (await tradesOf(app)).map(({ tdsInr }) => tdsInr);

test('added TDS stays while any import that has it does', async () => {
  const app = await startPhone();
  const sale = '2025-05-02 10:00:01,ETHINR,2000,1,2000,Sell,INR,4';
  const later = csv(WITH_TDS, `${sale},INR,20,20`);
  await importInto(app, csv(WAZIRX, sale));
  const first = await importInto(app, later);
  const second = await importInto(app, later);
  await app.imports.undo(first.batchId);
  expect(await tdsOf(app)).toEqual(['20']);
  await app.imports.undo(second.batchId);
  expect(await tdsOf(app)).toEqual(['0']);
});

test('TDS is never added to the sale of a fee', async () => {
  const app = await startPhone();
  const buy = '2025-05-02 10:00:01,ETHINR,2000,1,2000,Buy,WRX,0.1';
  await importInto(app, csv(WAZIRX, buy), { anyMonthRates: { WRX: '20' } });
  await importInto(app, csv(WITH_TDS, `${buy},INR,20,20`));
  expect(await tdsOf(app)).toEqual(['20', '0']);
});

test('a row that came by export and again by Merge stands for one fill', async () => {
  const [app, other] = [await startPhone(), await startPhone()];
  const fill = '2025-05-02 10:00:01,buy,ETH,1,100';
  await importInto(other, csv(SHORT, fill));
  await importInto(app, await exportOf(other));
  await restoreInto(app, await backupOf(other));
  await importInto(app, csv(SHORT, fill, fill));
  expect(holdingsOf(app)).toEqual({ ethereum: '2 for 200' });
});

test('an export from before a coin was linked does not split it', async () => {
  const [app, other] = [await startPhone(), await startPhone()];
  await importInto(other, csv(SHORT, '2025-05-01,buy,ZZQ,1,100'));
  await importInto(app, csv(SHORT, '2025-05-02,buy,ZZQ,2,100'));
  await app.trades.link('custom:zzq', 'zzq');
  await importInto(app, await exportOf(other));
  expect(holdingsOf(app)).toEqual({ zzq: '3 for 300' });
});

test('a fee in a third coin that a later file adds sells that coin, until it is undone', async () => {
  const app = await startPhone();
  await importInto(
    app,
    csv(
      'date,type,coin,exchange,quantity,price',
      '2025-05-01 10:00:00,buy,WRX,WazirX,100,20',
      '2025-05-02 10:00:01,buy,ETH,WazirX,1,2000',
    ),
  );
  const later = csv(WAZIRX, '2025-05-02 10:00:01,ETHINR,2000,1,2000,Buy,WRX,1');
  const first = await importInto(app, later);
  const second = await importInto(app, later);
  await app.imports.undo(first.batchId);
  expect(holdingsOf(app)).toEqual({
    ethereum: '1 for 2020',
    wazirx: '99 for 1980',
  });
  await app.imports.undo(second.batchId);
  expect(holdingsOf(app)).toEqual({
    ethereum: '1 for 2000',
    wazirx: '100 for 2000',
  });
});
