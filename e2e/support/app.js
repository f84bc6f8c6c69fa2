const { test: base, expect } = require('@playwright/test');
const { readFile } = require('node:fs/promises');

/** Every test fails on an uncaught error in the page. */
const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

// Screens below the top one stay in the page, so only visible parts count.
const shown = locator => locator.filter({ visible: true });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const text = (page, words) => shown(page.getByText(words));
const figure = (page, testId) => shown(page.getByTestId(testId));
const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the app past onboarding. `stored` holds other preferences by key. */
async function launch(page, { pro = false, settings, stored } = {}) {
  const preferences = {
    settings: { onboardingDone: true, ...settings },
    ...(pro && { localBilling: { isPro: true } }),
    ...stored,
  };
  await page.addInitScript(values => {
    // Once only, so that a reload finds what the app itself stored.
    if (!sessionStorage.getItem('prepared')) {
      sessionStorage.setItem('prepared', 'yes');
      Object.entries(values).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, preferences);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

/** Clicks, and answers the file picker with paths or `{ name, text }`. */
async function pickFiles(page, trigger, ...files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(
    files.map(file =>
      typeof file === 'string'
        ? file
        : {
            name: file.name,
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(file.text),
          },
    ),
  );
}

/** Clicks, and returns the file that the app shares. */
async function sharedFile(page, trigger) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    trigger.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

module.exports = {
  test,
  expect,
  button,
  field,
  radio,
  text,
  figure,
  openTab,
  launch,
  pickFiles,
  sharedFile,
};
