import { pressInDialog, recordUsage } from '../support/account';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

const MESSAGE_COUNTS = [5, 8, 2, 3, 7, 10, 6, 7, 4, 0, 0, 4, 6, 9, 6, 5, 0, 1, 3, 4, 5, 7, 4];

const usageDays = Array.from({ length: 90 }, (_, daysAgo) => ({
  daysAgo,
  conversationCount: daysAgo % 2,
  userMessageCount: MESSAGE_COUNTS[daysAgo % MESSAGE_COUNTS.length],
  triagedEmailCount: daysAgo === 0 ? 120 : 0,
  aiDraftCount: daysAgo === 0 ? 9 : 0,
  noteCount: daysAgo === 0 ? 3 : 0,
}));

scene(
  'analytics: filled',
  async ({ page, control, member, createMember, network, openApp, capture }) => {
    const colleague = await createMember();
    await recordUsage(control, member.email, usageDays);
    await recordUsage(control, colleague.email, usageDays.slice(3, 40));
    await openApp('/analytics');
    await expect(page.getByRole('slider')).toBeVisible();
    await capture('analytics');

    await page.getByRole('button', { name: 'How time saved is estimated' }).click();
    await capture('analytics-formula');
    await pressInDialog(page, 'Time saved this week', 'Close');

    await page.getByRole('tab', { name: '7 days' }).click();
    await page.getByRole('slider').scrollIntoViewIfNeeded();
    await capture('analytics-7-days');

    await page.getByRole('tab', { name: 'Organization' }).click();
    await expect(page.getByText('Members · 2')).toBeVisible();
    await page.getByRole('tab', { name: '90 days' }).click();
    await page.getByText('Jonas Weber').scrollIntoViewIfNeeded();
    await capture('analytics-organization');

    await network.setOffline(true);
    await expect(page.getByRole('status')).toContainText('offline');
    await capture('analytics-offline');
  },
);

scene('analytics: no activity', async ({ page, openApp, capture }) => {
  await openApp('/analytics');
  await expect(page.getByText('0 min all time')).toBeVisible();
  await capture('analytics-empty');
});

scene('analytics: loading and error', async ({ page, openApp, capture }) => {
  const failRequests = await stallRequests(page, '/analytics');
  await openApp('/analytics');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('analytics-loading');

  failRequests();
  await expect(page.getByText('Analytics didn’t load')).toBeVisible();
  await capture('analytics-error');
});
