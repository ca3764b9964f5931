import { dragRow, longPress, swipeRow } from '../support/gestures';
import {
  BUDGET_REQUEST,
  OFFICE_UPDATE,
  chooseMailboxAction,
  getMessageBody,
  getMorningTimeZone,
  getThreadRow,
  pressButton,
  seedMailbox,
  selectSegment,
} from '../support/inbox';
import { BUDGET_SUBJECT, seedWorkday } from '../support/inboxSamples';
import { expect, scene } from '../support/screenshots';
import { getServerUrls } from '../support/serverUrls';

scene.use({ timezoneId: getMorningTimeZone() });

scene.describe('mail on a workday', () => {
  scene.beforeEach(async ({ page, member, openApp }) => {
    await member.api.patch('/me', { data: { timezone: getMorningTimeZone() } });
    await seedWorkday(member);
    await openApp('/inbox');
    await expect(page.getByRole('button', { name: /^Today: .*stand-up/ })).toBeVisible();
    await expect(page.getByText('Updated just now')).toBeVisible();
  });

  scene('inbox', async ({ page, network, capture }) => {
    await capture('inbox');
    await dragRow(getThreadRow(page, 'Site survey dates'), 'right');
    await capture('inbox-swipe');
    await page.mouse.up();
    await selectSegment(page, 'FYI');
    await expect(getThreadRow(page, 'Lift maintenance')).toBeVisible();
    await capture('inbox-fyi');
    await swipeRow(getThreadRow(page, 'Lift maintenance'), 'left');
    await expect(page.getByText('Always for this sender')).toBeVisible();
    await capture('inbox-sender-rule-offer');
    await pressButton(page, 'Always for this sender');
    await selectSegment(page, 'All');
    await expect(getThreadRow(page, BUDGET_SUBJECT)).toBeVisible();
    await network.setOffline(true);
    await capture('inbox-offline');
    await longPress(getThreadRow(page, BUDGET_SUBJECT));
    await capture('inbox-selection');
  });

  scene('thread', async ({ page, capture }) => {
    await getThreadRow(page, BUDGET_SUBJECT).click();
    await expect(getMessageBody(page)).toContainText('Hi Alex');
    await capture('thread');
    await pressButton(page, '1 memory used');
    await expect(page.getByRole('dialog').getByText('Lisbon rollout')).toBeVisible();
    await capture('thread-memories');
    await pressButton(page, 'Close');
    await pressButton(page, 'Summarize thread');
    await expect(page.getByText('Summary', { exact: true })).toBeVisible();
    await pressButton(page, /to me/);
    await capture('thread-summary');
    await pressButton(page, 'More actions');
    await capture('thread-menu');
    await pressButton(page, 'Close');
    await pressButton(page, 'Snooze');
    await capture('snooze');
    await pressButton(page, 'Pick a time');
    await capture('snooze-custom');
    await pressButton(page, /^Snooze until/);
    await expect(page.getByRole('heading', { name: 'Site survey dates' })).toBeVisible();
    await pressButton(page, 'Back');
    await chooseMailboxAction(page, 'Snoozed');
    await expect(getThreadRow(page, BUDGET_SUBJECT)).toBeVisible();
    await capture('snoozed');
  });

  scene('lists', async ({ page, capture }) => {
    await pressButton(page, /^Today/);
    await expect(page.getByRole('heading', { name: 'Vendor review' })).toBeVisible();
    await capture('agenda');
    await pressButton(page, 'Back');
    await pressButton(page, 'Search mail');
    await capture('mail-search-empty');
    await page.getByRole('searchbox').fill('priya');
    await expect(getThreadRow(page, 'Offsite photos')).toBeVisible();
    await capture('mail-search');
    await page.getByRole('searchbox').fill('zebra');
    await expect(page.getByText('No results')).toBeVisible();
    await capture('mail-search-no-results');
    await pressButton(page, 'Back');
    await pressButton(page, 'Mailbox');
    await capture('mailbox-menu');
    await pressButton(page, /^Waiting/);
    await expect(getThreadRow(page, 'Access badges')).toBeVisible();
    await capture('waiting');
    await getThreadRow(page, 'Access badges').click();
    await expect(getMessageBody(page)).toContainText('badge list');
    await capture('thread-waiting');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await chooseMailboxAction(page, 'Sent');
    await expect(getThreadRow(page, 'Access badges')).toBeVisible();
    await capture('sent');
    await pressButton(page, 'Back');
    await selectSegment(page, 'FYI');
    await getThreadRow(page, 'Lift maintenance').click();
    await expect(getMessageBody(page)).toContainText('east lift');
    await capture('thread-remote-images');
  });
});

scene('mail empty states', async ({ page, member, openApp, capture }) => {
  await seedMailbox(member, [BUDGET_REQUEST, OFFICE_UPDATE]);
  await openApp('/inbox');
  await swipeRow(getThreadRow(page, BUDGET_REQUEST.subject), 'right');
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await capture('inbox-zero');
  await expect(page.getByText('Marked done')).toBeHidden();
  for (const list of ['Waiting', 'Snoozed', 'Sent']) {
    await chooseMailboxAction(page, list);
    await expect(page.getByRole('heading', { name: /^No/ })).toBeVisible();
    await capture(`${list.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Today/);
  await expect(page.getByText('A clear day')).toBeVisible();
  await capture('agenda-empty');
  await page.goto('/thread/unknown');
  await expect(page.getByText('This thread is gone')).toBeVisible();
  await capture('thread-missing');
});

scene('mail loading and error', async ({ page, openApp, capture }) => {
  const feedUrl = new RegExp(`^${getServerUrls().api}/(changes|mail)`);
  await page.route(feedUrl, () => {});
  await openApp('/inbox');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('inbox-loading');
  await page.route(feedUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('inbox-error');
});

scene('mail with long content', async ({ page, member, openApp, capture }) => {
  const subject =
    'Consolidated procurement framework for the Iberian offices, '.repeat(3) + 'final';
  const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
  await seedMailbox(member, [
    {
      from: `${name} <maximiliana.wolfeschlegelsteinhausen@procurement.partner.example>`,
      cc: Array.from({ length: 15 }, (_, index) => `colleague${index}@partner.example`),
      subject,
      text: `Could you review https://partner.example/${'section-'.repeat(20)} by Friday?`,
      attachments: [{ filename: `${'Procurement-framework-'.repeat(4)}.docx`, content: 'Text' }],
    },
  ]);
  await openApp('/inbox');
  await expect(getThreadRow(page, subject)).toBeVisible();
  await expect(page.getByText('Updated just now')).toBeVisible();
  await capture('inbox-long');
  await getThreadRow(page, subject).click();
  await expect(getMessageBody(page)).toContainText('review');
  await capture('thread-long');
});

scene('mail sender rules', async ({ page, member, openApp, capture }) => {
  await openApp('/settings');
  await pressButton(page, /^Sender rules/);
  await expect(page.getByText('No rules yet')).toBeVisible();
  await capture('sender-rules-empty');
  for (const [address, senderName, triage] of [
    ['facilities@northwind.example', 'Facilities', 'fyi'],
    ['maya@northwind.example', 'Maya Okafor', 'needs_action'],
  ]) {
    await member.api.put(`/sender-rules/${address}`, { data: { senderName, triage } });
  }
  await expect(page.getByText('Maya Okafor')).toBeVisible();
  await capture('sender-rules');
  await pressButton(page, 'Facilities, FYI');
  await capture('sender-rule-menu');
});
