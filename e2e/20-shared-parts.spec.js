const {
  test,
  expect,
  button,
  field,
  launch,
  openTab,
  pickFiles,
  sharedFile,
} = require('./support/app');
const { openBackup, seed } = require('./support/seed');

/** Two separate taps on one spot, as a finger makes them. */
async function tapTwice(page, target, across = 0.5) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const spot = [x + width * across, y + height / 2];
  await page.mouse.click(...spot);
  await page.mouse.click(...spot);
  await expect(page.getByTestId('tapShield')).toHaveCount(0);
}

/** The buttons in view whose middle lies under the toast. */
const underTheToast = page =>
  page.evaluate(() =>
    Array.from(document.querySelectorAll('[role=button], [role=tab]'))
      .filter(control => {
        const { x, y, width, height } = control.getBoundingClientRect();
        const [top, ...below] = document.elementsFromPoint(
          x + width / 2,
          y + height / 2,
        );
        return top?.closest('[role=alert]') && below.includes(control);
      })
      .filter(control => !control.closest('[role=alert]'))
      .map(control => control.textContent),
  );

const LEDGER = Array.from(
  { length: 20 },
  (_, day) => `2025-05-${day + 10} buy ${day + 1} ETH 100000`,
);

test('a double tap turns one page, and never accepts the disclaimer', async ({
  page,
}) => {
  await page.goto('/');
  await tapTwice(page, button(page, 'Next'));
  await expect(page.getByRole('img', { name: /2 of 3/ })).toBeVisible();
  await tapTwice(page, button(page, 'Next'));
  await expect(button(page, 'I understand')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Next')).toBeVisible();
});

test('a double tap leaves a dialog or a sheet open, and goes back once', async ({
  page,
}) => {
  await launch(page);
  await seed(page, LEDGER);
  await tapTwice(page, button(page, 'Simulate'));
  await button(page, 'Close').click();

  await button(page, 'Add trade').first().click();
  await tapTwice(page, page.getByRole('button', { name: /^Coin: / }));
  await expect(page.getByRole('dialog')).toBeVisible();
  await button(page, 'Close').click();

  await field(page, 'Quantity').fill('1');
  await tapTwice(page, button(page, 'Back'));
  await tapTwice(page, button(page, 'Keep editing'));
  await expect(field(page, 'Quantity')).toHaveValue('1');
});

test('a double tap on any part of Replace leaves its question open', async ({
  page,
}) => {
  await launch(page);
  await seed(page, LEDGER);
  await openBackup(page);
  const backup = await sharedFile(
    page,
    page.getByRole('button', { name: /^Save to phone/ }),
  );
  for (const across of [0.1, 0.5, 0.9]) {
    await pickFiles(page, button(page, 'Choose a backup file'), backup);
    await tapTwice(page, button(page, 'Replace'), across);
    await expect(button(page, 'Replace everything')).toBeVisible();
    await button(page, 'Close').click();
  }
});

for (const colorScheme of ['light', 'dark']) {
  test(`an Undo notice follows the user and covers no button (${colorScheme})`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await launch(page);
    await seed(page, LEDGER);
    await openTab(page, 'Trades');
    const bought = quantity =>
      page.getByRole('button', { name: new RegExp(`^Bought ${quantity} ETH`) });
    await bought(20).click();
    await page.getByRole('button', { name: /^Delete/ }).click();
    await expect(bought(19)).toBeVisible();
    await expect(bought(20)).toBeHidden();
    await button(page, 'Undo').click({ trial: true });
    expect(await underTheToast(page)).toEqual([]);
    await page.screenshot({ path: test.info().outputPath('list.png') });

    await bought(19).click();
    await button(page, 'Save trade').click({ trial: true });
    await button(page, 'Undo').click({ trial: true });
    expect(await underTheToast(page)).toEqual([]);
    await page.screenshot({ path: test.info().outputPath('form.png') });

    await button(page, 'Undo').click();
    await button(page, 'Back').click();
    await expect(bought(20)).toBeVisible();
    await expect(button(page, 'Undo')).toBeHidden();
  });
}

test('a dialog that a keyboard shortens keeps its field and buttons in view', async ({
  page,
}) => {
  await launch(page);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Erase all data/ }).click();
  const typed = page.getByRole('dialog').getByRole('textbox');
  await typed.click();
  await page.setViewportSize({ width: 390, height: 280 });
  await expect(typed).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});
