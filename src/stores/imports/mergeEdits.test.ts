import { tradesOf } from '../../../jest/app';
import {
  backupOf,
  csv,
  editTrade,
  GENERIC,
  importInto,
  restoreInto,
  SHORT,
  startPhone,
} from '../../../jest/imports';

const bare = csv(SHORT, '2025-05-01 10:00:00,sell,ETH,1,250000');
const withTds = csv(
  GENERIC,
  '2025-05-01 10:00:00,sell,ETH,Other,1,250000,0,2500,',
);

/** Two phones, of which the second imports the bare row a day later. */
async function phonesAfter(first) {
  const [earlier, later] = [await startPhone(), await startPhone()];
  later.services.clock.instant = '2027-01-02T00:00:00.000Z';
  await first(earlier);
  await importInto(later, bare);
  return [earlier, later];
}

test('a later import of a file with no TDS column takes no TDS away in a merge', async () => {
  const [earlier, later] = await phonesAfter(app => importInto(app, withTds));
  await restoreInto(earlier, await backupOf(later));
  expect(await tradesOf(earlier)).toMatchObject([{ tdsInr: '2500' }]);
});

test('a correction outlasts a later import of its row, on either phone', async () => {
  const phones = await phonesAfter(async app => {
    await importInto(app, bare);
    await editTrade(app, () => true, { feeInr: '40' });
  });
  const backups = await Promise.all(phones.map(backupOf));
  for (const [index, phone] of phones.entries()) {
    await restoreInto(phone, backups[1 - index]);
    expect(await tradesOf(phone)).toMatchObject([{ feeInr: '40' }]);
  }
});
