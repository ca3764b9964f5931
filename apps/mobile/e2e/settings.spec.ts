import { openSetting } from './support/account';
import { expect, test } from './support/fixtures';

test('acceptance check 12: feedback validation', async ({ page, openApp }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openApp('/settings');
  await openSetting(page, 'Feedback');

  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Hello');
  await page.getByRole('button', { name: 'Send feedback' }).click();

  await expect(page.getByRole('alert')).toHaveText('Write at least 10 characters.');
  expect(requestUrls.filter((url) => url.endsWith('/feedback'))).toEqual([]);
});

test('sent feedback returns to Settings with a toast', async ({ page, openApp }) => {
  await openApp('/settings');
  await openSetting(page, 'Feedback');

  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Please add a week view.');
  await page.getByRole('button', { name: 'Send feedback' }).click();

  await expect(page.getByText('Thanks for your feedback')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page, openApp }) => {
  await openApp('/settings');
  await openSetting(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('a deep link does not pass the app lock', async ({ page, openApp }) => {
  await openApp('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await page.addInitScript(() => {
    window.cleardayBiometrics = 'reject';
  });

  await page.goto('/analytics');

  await expect(page.getByRole('heading', { name: 'Clearday is locked' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Analytics' })).toBeHidden();
});
