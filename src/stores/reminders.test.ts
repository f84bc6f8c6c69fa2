import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clockAt, startApp } from '../../jest/app';
import { deadlineOfAlert, MAX_CUSTOM, MAX_PENDING } from '../core/reminders';
import { memoryNotifications } from '../services/notifications/memory';
import { memoryPreferences } from '../services/preferences/memory';

const VISIT = { title: ' See the CA ', dueDate: '2026-07-01', leadDays: 3 };

async function start({
  at = '2026-05-01T00:00:00.000Z',
  phone = {},
  ...options
} = {}) {
  const clock = clockAt(at);
  const notifications = memoryNotifications(phone);
  const app = await startApp({ clock, notifications, ...options });
  const all = () => app.reminders.getState().reminders;
  return {
    ...app,
    clock,
    all,
    phone: notifications.phone,
    find: id => all().find(reminder => reminder.id === id),
    times: () => notifications.phone.pending.map(pending => pending.at),
  };
}

test('starts with the five deadlines, off, without asking for permission', async () => {
  const { all, phone } = await start();
  expect(all().map(({ dueDate, enabled }) => [dueDate, enabled])).toEqual([
    ['2026-06-15', false],
    ['2026-07-31', false],
    ['2026-09-15', false],
    ['2026-12-15', false],
    ['2027-03-15', false],
  ]);
  expect(phone).toMatchObject({ permission: 'unasked', pending: [] });
});

test.each([
  [1, '06-14', 'Due tomorrow, 15 Jun 2026.'],
  [3, '06-12', 'Due in 3 days, on 15 Jun 2026.'],
  [7, '06-08', 'Due in 7 days, on 15 Jun 2026.'],
])('a lead of %i comes at 09:00 in India on %s', async (days, day, body) => {
  const { reminders, phone, times } = await start();
  await reminders.enable('advanceJun');
  await reminders.setLeadDays('advanceJun', days);
  expect(times()).toEqual(
    [`2026-${day}`, '2026-06-15', `2027-${day}`, '2027-06-15'].map(
      date => `${date}T03:30:00.000Z`,
    ),
  );
  expect(phone.pending[0].body).toBe(body);
  await reminders.disable('advanceJun');
  expect(times()).toEqual([]);
});

test('turned on after its lead day, it still comes on the day', async () => {
  const { reminders, phone } = await start({ at: '2026-06-13T00:00:00.000Z' });
  await reminders.enable('advanceJun');
  expect(phone.pending[0].body).toBe('Due today, 15 Jun 2026.');
});

test('a deadline rolls over at midnight in India, keeping its choices', async () => {
  const { reminders, clock, find, times } = await start();
  await reminders.enable('advanceJun');
  clock.instant = '2026-06-15T18:29:59.000Z';
  await reminders.refresh();
  expect(find('advanceJun').dueDate).toBe('2026-06-15');
  clock.instant = '2026-06-15T18:30:00.000Z';
  await reminders.refresh();
  expect(find('advanceJun')).toMatchObject({
    dueDate: '2027-06-15',
    enabled: true,
  });
  expect(times().pop()).toBe('2028-06-15T03:30:00.000Z');
});

test('a refusal leaves the reminder off', async () => {
  const { reminders, find, times } = await start({
    phone: { answer: 'denied' },
  });
  expect(await reminders.enable('advanceJun')).toEqual({ status: 'denied' });
  expect(reminders.getState().permission).toBe('denied');
  expect(find('advanceJun').enabled).toBe(false);
  expect(times()).toEqual([]);
});

test('reminders resume when a withdrawn permission comes back', async () => {
  const { reminders, resume, phone, times } = await start();
  await reminders.enable('taxReturn');
  phone.permission = 'denied';
  await resume();
  expect(times()).toEqual([]);
  phone.permission = 'granted';
  await resume();
  expect(times()).toHaveLength(4);
});

test('a launch schedules what was stored, past any damaged entry', async () => {
  const preferences = memoryPreferences();
  const first = await start({ preferences });
  await first.reminders.enable('advanceSep');
  const impossible = {
    ...VISIT,
    id: 'x',
    enabled: true,
    dueDate: '2027-02-30',
  };
  await preferences.write('reminders', [null, impossible, ...first.all()]);
  const second = await start({ preferences, phone: { permission: 'granted' } });
  expect(second.all()).toEqual(first.all());
  expect(second.phone.pending).toEqual(first.phone.pending);
});

test('a failed save changes nothing and schedules nothing', async () => {
  const { reminders, services, find, times } = await start();
  jest.spyOn(services.preferences, 'write').mockRejectedValue(new Error('no'));
  expect((await reminders.enable('advanceJun')).status).toBe('failed');
  expect(find('advanceJun').enabled).toBe(false);
  expect(times()).toEqual([]);
});

test('a broken notification service loses no stored reminder', async () => {
  const { reminders, services, find } = await start();
  await reminders.enable('advanceJun');
  jest
    .spyOn(services.notifications, 'permission')
    .mockRejectedValue(new Error('no'));
  expect((await reminders.load()).status).toBe('failed');
  expect((await reminders.refresh()).status).toBe('failed');
  expect(find('advanceJun').enabled).toBe(true);
});

test('adding needs Pro, but restoring and deleting do not', async () => {
  const { reminders, find, times } = await start({
    phone: { permission: 'granted' },
  });
  expect(await reminders.add(VISIT)).toEqual({
    status: 'blocked',
    limit: 'customReminders',
  });
  await reminders.restore([{ ...VISIT, id: 'visit', enabled: true }], 'merge');
  expect(times()).toEqual([
    '2026-06-28T03:30:00.000Z',
    '2026-07-01T03:30:00.000Z',
  ]);
  await reminders.remove('visit');
  expect(find('visit')).toBeUndefined();
  expect(times()).toEqual([]);
});

test.each([
  [{ title: '  ' }, { title: 'noTitle' }],
  [{ title: 'a'.repeat(61) }, { title: 'longTitle' }],
  [{ dueDate: '' }, { dueDate: 'notAhead' }],
  [{ dueDate: '2026-04-30' }, { dueDate: 'notAhead' }],
  [{ dueDate: '2027-02-30' }, { dueDate: 'notAhead' }],
])('refuses a custom reminder with %j', async (fields, errors) => {
  const { reminders, all } = await start({ isPro: true });
  expect(await reminders.add({ ...VISIT, ...fields })).toEqual({
    status: 'invalid',
    errors,
  });
  expect(all()).toHaveLength(5);
});

test('only the soonest notifications wait, and custom reminders have a limit', async () => {
  const { reminders, phone, times } = await start({ isPro: true });
  await reminders.enable('advanceJun');
  for (let added = 0; added < MAX_CUSTOM; added++) {
    await reminders.add(VISIT);
  }
  expect((await reminders.add(VISIT)).errors).toEqual({ title: 'tooMany' });
  expect(times()).toHaveLength(MAX_PENDING);
  expect(times()[0]).toBe('2026-06-08T03:30:00.000Z');
  expect(phone.pending[2].title).toBe('See the CA');
});

test('Merge keeps what is on here, and Replace does not', async () => {
  const { reminders, all, find } = await start();
  const incoming = all()
    .slice(0, 2)
    .map(reminder => ({ ...reminder, enabled: true, leadDays: 1 }));
  await reminders.enable('advanceJun');
  await reminders.enable('advanceDec');
  await reminders.restore(incoming, 'merge');
  expect(find('advanceJun').leadDays).toBe(7);
  expect(find('taxReturn')).toMatchObject({ enabled: true, leadDays: 1 });
  expect(find('advanceDec').enabled).toBe(true);
  await reminders.restore(incoming, 'replace');
  expect(find('advanceJun').leadDays).toBe(1);
  expect(find('advanceDec').enabled).toBe(false);
});

test('erasing all data cancels and forgets every reminder', async () => {
  const { reminders, eraseAll, services, all, times } = await start({
    isPro: true,
  });
  const fresh = all();
  await reminders.enable('advanceJun');
  await reminders.add(VISIT);
  await eraseAll();
  expect(all()).toEqual(fresh);
  expect(times()).toEqual([]);
  expect(await services.preferences.read('reminders')).toBeUndefined();
});

// The ledger tells the reminders of a change, which they take in their turn.
const settled = () => new Promise(resolve => setImmediate(resolve));
const dueDays = ({ pending }) =>
  pending
    .filter(({ id }) => id.endsWith(':0'))
    .map(({ at }) => at.slice(0, 10));

test('the return’s reminder follows each year’s form', async () => {
  const { reminders, filing, phone, find } = await start();
  await reminders.enable('taxReturn');
  await filing.choose(2025, { form: 'itr3' });
  await filing.choose(2026, { form: 'itr3Audit' });
  await settled();
  expect(find('taxReturn').dueDate).toBe('2026-08-31');
  expect(dueDays(phone)).toEqual(['2026-08-31', '2027-10-31']);
});

test('a filed year has no reminder, also after a launch, until it is unmarked', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'reminders-'));
  const preferences = memoryPreferences();
  const first = await start({ folder, preferences });
  await first.reminders.enable('taxReturn');
  await first.filing.markFiled(2025, '2026-04-30');
  await settled();
  expect(dueDays(first.phone)).toEqual(['2027-07-31', '2028-07-31']);

  const phone = { permission: 'granted' };
  const second = await start({ folder, preferences, phone });
  await settled();
  expect(second.phone.pending).toEqual(first.phone.pending);
  await second.filing.markUnfiled(2025);
  await settled();
  expect(dueDays(second.phone)).toEqual(['2026-07-31', '2027-07-31']);
  rmSync(folder, { recursive: true });
});

test.each([
  ['advanceJun', 2026],
  ['advanceMar', 2026],
  ['taxReturn', 2025],
])('the alert for %s leads to the dues of %i', async (id, year) => {
  const { reminders, phone } = await start();
  await reminders.enable(id);
  expect(deadlineOfAlert(phone.pending[0].id)).toEqual({ id, year });
});
