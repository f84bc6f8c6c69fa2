const { test, expect, button, text } = require('./support/app');

test('acceptance 1: a fresh install ends onboarding on an empty Dashboard', async ({
  page,
}) => {
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: 'Your trades stay on this phone' }),
  ).toBeVisible();
  await button(page, 'Next').click();
  await expect(
    page.getByRole('heading', { name: 'Bring every exchange together' }),
  ).toBeVisible();
  await button(page, 'Next').click();
  await expect(
    text(page, /does not give financial, investment or tax advice/),
  ).toBeInViewport();
  await button(page, 'I understand').click();

  await expect(text(page, 'No trades yet')).toBeVisible();
  await expect(button(page, 'Import CSV')).toBeVisible();
  await expect(button(page, 'Add trade')).toBeVisible();

  await page.reload();
  await expect(text(page, 'No trades yet')).toBeVisible();
});
