import { addMinutes } from 'date-fns';

import { getExchangeList, scriptReply, startChat, waitForReply } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  BUDGET_REQUEST,
  SURVEY_REQUEST,
  getMessageBody,
  getMorningTimeZone,
  listServerSubjects,
  pressButton,
  seedMailbox,
} from './support/inbox';

test.use({ timezoneId: getMorningTimeZone() });

test('a question about new mail leads through its citation to a sent reply', async ({
  page,
  openApp,
  member,
}) => {
  await openApp();
  await seedMailbox(member, [SURVEY_REQUEST]);
  await startChat(page, 'What does Tomás want to know about the survey?');

  await pressButton(page, /^Source 1: Site survey dates/);
  await expect(getMessageBody(page)).toContainText(SURVEY_REQUEST.text);
  await pressButton(page, 'Back');
  await pressButton(page, 'Review: Reply to Tomás Reis');
  await expect(page.getByRole('textbox', { name: 'Message' })).toContainText('that works for me');
  expect(await member.listDeliveries()).toEqual([]);
  await pressButton(page, 'Send');

  await expect(getExchangeList(page).getByText('Sent', { exact: true })).toBeVisible();
  expect(await member.listDeliveries()).toEqual([
    expect.stringMatching(/tomas@partner\.example[^]*that works for me/),
  ]);
});

test('mail is marked done only after a tap on the proposal', async ({ page, openApp, member }) => {
  await seedMailbox(member, [BUDGET_REQUEST]);
  await openApp();
  await startChat(page, 'Mark the budget mail done');
  await waitForReply(page);
  expect(await listServerSubjects(member, 'needs_action')).toEqual([BUDGET_REQUEST.subject]);

  await pressButton(page, /^Confirm: Mark/);

  await expect.poll(() => listServerSubjects(member, 'needs_action')).toEqual([]);
});

test('Plan my day starts a chat that cites open mail', async ({ page, openApp, member }) => {
  await seedMailbox(member, [BUDGET_REQUEST]);
  await openApp();
  await expect(page.getByText('1 to answer')).toBeVisible();

  await pressButton(page, 'Plan my day');

  await expect(page.getByRole('button', { name: /^Source 1: Budget sign-off/ })).toBeVisible();
});

test('Prepare me starts a chat about one meeting', async ({ page, openApp, member }) => {
  const start = addMinutes(new Date(), 90);
  const meeting = { subject: 'Budget review', location: 'Room 4' };
  await member.addEvent({ ...meeting, start, end: addMinutes(start, 30) });
  await seedMailbox(member, [BUDGET_REQUEST]);
  await openApp('/agenda');

  await pressButton(page, /^Prepare me/);

  await expect(getExchangeList(page)).toContainText('Budget review, Room 4');
  await expect(page.getByText('Searched your mail and notes')).toBeVisible();
});

test('a reply requests no image', async ({ page, openApp, control, domain }) => {
  const imageUrls: string[] = [];
  await page.route('**/pixel*', (route) => {
    imageUrls.push(route.request().url());
    return route.abort();
  });
  const content = '![a](/pixel-1) <img src="/pixel-2"> ![b][c]\n\n[c]: /pixel-3';
  await scriptReply(control, { matchText: domain, content });
  await openApp();

  await startChat(page, `Hello from ${domain}`);

  await waitForReply(page);
  expect(imageUrls).toEqual([]);
});
