const {
  test,
  expect,
  button,
  field,
  figure,
  launch,
  openTab,
  pickFiles,
  radio,
  sharedFile,
  text,
} = require('./support/app');
const { openBackup, seed } = require('./support/seed');

const NOW = new Date('2026-03-01T06:00:00Z');

const juneSwitch = page => page.getByRole('switch', { name: /15 Jun 2026/ });

async function openReminders(page) {
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
}

/** Headless Chromium shows no prompt, so this plays the user and keeps what is shown. */
const answerPermission = (page, answer, { asked = false } = {}) =>
  page.addInitScript(
    ([reply, wasAsked]) => {
      window.notified = [];
      window.Notification = class {
        static get permission() {
          return wasAsked || sessionStorage.asked ? reply : 'default';
        }
        static async requestPermission() {
          sessionStorage.asked = 'yes';
          return reply;
        }
        constructor(title, { body }) {
          window.notified.push(`${title}: ${body}`);
        }
      };
    },
    [answer, asked],
  );

test('acceptance 10: back up, erase and Replace gives the same trades and tax', async ({
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await launch(page);
  await seed(
    page,
    [1, 2, 3, 4, 5, 6].flatMap(month => [
      `2025-0${month + 3}-02 buy 1 ETH 100000`,
      `2025-0${month + 3}-20 sell 1 ETH 110000`,
    ]),
  );
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toContainText('18,720');
  await openBackup(page);
  const share = button(page, 'Save to phone: backup file');
  const file = await sharedFile(page, share);
  expect(JSON.parse(file.text).trades).toHaveLength(12);

  await button(page, 'Back').click();
  await expect(
    text(page, 'Last made 1 Mar 2026 · no changes since'),
  ).toBeVisible();
  await button(page, 'Erase all data').click();
  await expect(text(page, /^Pro and the count of imports/)).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Erase everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Erase everything').click();
  await expect(button(page, 'Next')).toBeVisible();
  await page.reload();
  await button(page, 'Next').click();
  await expect(
    page.getByRole('heading', { name: 'Bring every exchange together' }),
  ).toBeInViewport({ ratio: 1 });
  await button(page, 'Next').click();
  await button(page, 'I understand').click();
  await expect(text(page, 'No trades yet')).toBeVisible();

  await openBackup(page);
  await pickFiles(page, button(page, 'Choose a backup file'), file);
  await button(page, 'Replace').click();
  await button(page, 'Replace everything').click();
  await expect(text(page, /^Restored 12 trades/)).toBeVisible();
  expect((await sharedFile(page, share)).text).toBe(file.text);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Tax');
  await expect(figure(page, 'payable')).toContainText('18,720');
});

test('acceptance 12: without permission, system settings are offered and the toggle stays off', async ({
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await answerPermission(page, 'denied', { asked: true });
  await launch(page);
  await openReminders(page);
  await expect(text(page, 'Enable in system settings')).toHaveCount(5);
  await juneSwitch(page).click();
  await button(page.getByRole('dialog'), 'Open system settings').click();
  await expect(text(page, /Open them yourself/)).toBeVisible();
  await expect(juneSwitch(page)).not.toBeChecked();
});

test('a reminder outlasts a restart and comes on its lead day', async ({
  page,
}) => {
  await page.clock.install({ time: NOW });
  await answerPermission(page, 'granted');
  await launch(page);
  await openReminders(page);
  await juneSwitch(page).click();
  await radio(page, '3 days').click();
  await expect(radio(page, '3 days')).toBeChecked();
  await page.reload();
  await openReminders(page);
  await expect(juneSwitch(page)).toBeChecked();

  const notified = () => page.evaluate(() => window.notified);
  await page.clock.pauseAt(new Date('2026-06-12T03:29:00Z'));
  expect(await notified()).toEqual([]);
  await page.clock.fastForward('02:00');
  expect(await notified()).toEqual([
    'Advance tax, first instalment: Due in 3 days, on 15 Jun 2026.',
  ]);
});

test('Pro adds, deletes and brings back a custom reminder', async ({
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await answerPermission(page, 'granted');
  await launch(page, { pro: true });
  await openReminders(page);
  await page.getByRole('button', { name: /^Add a reminder/ }).click();
  await button(page, 'Save reminder').click();
  await expect(text(page, 'Give the reminder a title.')).toBeVisible();
  await field(page, 'Title').fill('See the CA');
  await page.getByLabel('Due date').fill('2026-07-01');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save reminder').click();

  const visit = page.getByRole('switch', { name: 'See the CA, 1 Jul 2026' });
  await expect(visit).toBeChecked();
  await button(page, 'Delete See the CA').click();
  await expect(visit).toBeHidden();
  await button(page, 'Undo').click();
  await expect(visit).toBeChecked();
});

test('the theme and the refresh interval outlast a restart', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Settings').click();
  await button(page, 'Theme: System').click();
  await radio(page, 'Dark').click();
  await button(page, 'Refresh prices: Every minute').click();
  await radio(page, 'Every 5 minutes').click();
  await expect(button(page, 'Refresh prices: Every 5 minutes')).toBeVisible();
  await page.reload();
  await button(page, 'Settings').click();
  await expect(button(page, 'Theme: Dark')).toBeVisible();
  await expect(button(page, 'Refresh prices: Every 5 minutes')).toBeVisible();
});
