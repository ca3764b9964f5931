import { recordUsage } from './support/account';
import { expect, test } from './support/fixtures';

test('acceptance check 11: streak break', async ({ page, control, member, openApp }) => {
  await recordUsage(control, member.email, [
    { daysAgo: 3, userMessageCount: 1 },
    { daysAgo: 2, userMessageCount: 1 },
  ]);

  await openApp('/analytics');

  await expect(page.getByRole('group', { name: 'Current streak: 0 days' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Best streak: 2 days' })).toBeVisible();
});

test('a tap on the chart shows that day', async ({ page, control, member, openApp }) => {
  await recordUsage(control, member.email, [
    { daysAgo: 3, userMessageCount: 9 },
    { daysAgo: 0, userMessageCount: 2 },
  ]);
  await openApp('/analytics');
  await page.getByRole('tab', { name: '7 days' }).click();
  const chart = page.getByRole('slider', { name: 'Messages per day' });
  const width = await chart.evaluate((element) => element.clientWidth);

  await chart.click({ position: { x: width - 10, y: 100 } });

  await expect(chart).toHaveAttribute('aria-valuetext', 'Today: 4 messages');
});

test('the organization view lists each member’s counts', async ({
  page,
  control,
  createMember,
  openApp,
}) => {
  const colleague = await createMember();
  await recordUsage(control, colleague.email, [
    { daysAgo: 1, conversationCount: 2, userMessageCount: 3 },
  ]);
  await openApp('/analytics');

  await page.getByRole('tab', { name: 'Organization' }).click();

  await expect(page.getByRole('group', { name: 'Jonas Weber' })).toContainText(
    '2 chats · 6 messages',
  );
});

test('the last result is readable after an offline launch', async ({
  page,
  control,
  member,
  network,
  openApp,
}) => {
  await recordUsage(control, member.email, [{ daysAgo: 0, userMessageCount: 3 }]);
  await openApp('/analytics');
  const messagesTile = page.getByRole('group', { name: 'Messages: 6' });
  await expect(messagesTile).toBeVisible();

  await network.setOffline(true);
  await page.reload();

  await expect(messagesTile).toBeVisible();
});
