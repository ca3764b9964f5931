import { expect, openTab, test } from './support/fixtures';
import { longPress, swipeRow } from './support/gestures';
import {
  BUDGET_REQUEST,
  OFFICE_UPDATE,
  SURVEY_REQUEST,
  chooseMailboxAction,
  getThreadRow,
  listServerSubjects,
  pressButton,
  seedMailbox,
  selectSegment,
  waitForMailSync,
} from './support/inbox';

test('acceptance check 7: mail sync and triage', async ({ page, member, openApp }) => {
  const firstSync = waitForMailSync(page);
  await openApp('/inbox');
  await firstSync;
  for (const mail of [BUDGET_REQUEST, SURVEY_REQUEST, OFFICE_UPDATE])
    await member.deliverMail(mail);

  await chooseMailboxAction(page, 'Refresh');

  for (const [segment, subject, reason] of [
    ['Needs Action', BUDGET_REQUEST.subject, /asks you to approve the revised total/],
    ['Needs Action', SURVEY_REQUEST.subject, /asks you to pick a date/],
    ['FYI', OFFICE_UPDATE.subject, /asks nothing of you/],
  ] as const) {
    await selectSegment(page, segment);
    await getThreadRow(page, subject).click();
    await expect(page.getByText(reason)).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('acceptance check 8: manual override', async ({ page, member, openApp }) => {
  await seedMailbox(member, [OFFICE_UPDATE]);
  await openApp('/inbox');
  await selectSegment(page, 'FYI');

  await swipeRow(getThreadRow(page, OFFICE_UPDATE.subject), 'left');
  await expect.poll(() => listServerSubjects(member, 'needs_action')).toHaveLength(1);
  await chooseMailboxAction(page, 'Refresh');
  await expect(page.getByText('Updated just now')).toBeVisible();

  await selectSegment(page, 'Needs Action');
  await expect(getThreadRow(page, OFFICE_UPDATE.subject)).toContainText('Needs Action');
});

test('swiping the last thread done shows Inbox zero', async ({ page, member, openApp }) => {
  await seedMailbox(member, [BUDGET_REQUEST]);
  await openApp('/inbox');

  await swipeRow(getThreadRow(page, BUDGET_REQUEST.subject), 'right');

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
});

test('Undo restores a thread that was swiped done', async ({ page, member, openApp }) => {
  await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST]);
  await openApp('/inbox');
  await swipeRow(getThreadRow(page, BUDGET_REQUEST.subject), 'right');

  await pressButton(page, 'Undo');

  await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeInViewport({ ratio: 0.9 });
});

test('Done advances to the next thread', async ({ page, member, openApp }) => {
  await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST]);
  await openApp('/inbox');
  await expect(getThreadRow(page, SURVEY_REQUEST.subject)).toBeVisible();
  await getThreadRow(page, BUDGET_REQUEST.subject).click();

  await pressButton(page, 'Mark done');

  await expect(page.getByRole('heading', { name: SURVEY_REQUEST.subject })).toBeVisible();
});

test('Mark all FYI done reaches the server', async ({ page, member, openApp }) => {
  await seedMailbox(member, [OFFICE_UPDATE, { ...OFFICE_UPDATE, subject: 'New lifts' }]);
  await openApp('/inbox');
  await selectSegment(page, 'FYI');

  await pressButton(page, 'Mark all FYI done');

  await expect.poll(() => listServerSubjects(member, 'fyi')).toEqual([]);
});

test('"Always for this sender" sorts the next mail by the rule', async ({
  page,
  member,
  openApp,
}) => {
  await seedMailbox(member, [BUDGET_REQUEST]);
  await openApp('/inbox');
  await swipeRow(getThreadRow(page, BUDGET_REQUEST.subject), 'left');

  const savedRule = page.waitForResponse(
    (response) =>
      response.url().includes('/sender-rules/') && response.request().method() === 'PUT',
  );
  await pressButton(page, 'Always for this sender');
  await savedRule;
  await seedMailbox(member, [{ ...BUDGET_REQUEST, subject: 'Second budget' }]);

  await selectSegment(page, 'FYI');
  await expect(getThreadRow(page, 'Second budget')).toContainText('FYI');
});

test('a sender rule can be deleted in Settings', async ({ page, member, openApp }) => {
  const data = { triage: 'fyi', senderName: 'Maya Okafor' };
  await member.api.put('/sender-rules/maya@partner.example', { data });
  await openApp('/inbox');
  await openTab(page, 'Settings');
  await pressButton(page, /^Sender rules/);
  await pressButton(page, 'Maya Okafor, FYI');

  await pressButton(page, 'Delete rule');

  await expect(page.getByRole('heading', { name: 'No rules yet' })).toBeVisible();
});

test('archiving in Outlook clears the thread', async ({ page, member, openApp }) => {
  const { id } = await member.deliverMail(BUDGET_REQUEST);
  await openApp('/inbox');
  await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeVisible();

  await member.changeInOutlook(id, { mailFolderId: 'archive' });
  await chooseMailboxAction(page, 'Refresh');

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
});

test('new mail reopens a done thread', async ({ page, member, openApp }) => {
  const { messageId } = await member.deliverMail(BUDGET_REQUEST);
  await openApp('/inbox');
  await swipeRow(getThreadRow(page, BUDGET_REQUEST.subject), 'right');
  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();

  await member.deliverMail({
    ...BUDGET_REQUEST,
    references: messageId,
    text: 'Can you resend it?',
  });
  await member.syncMail();

  await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toContainText('Can you resend it?');
});

test('a new reply ends a snooze', async ({ page, member, openApp }) => {
  const { messageId } = await member.deliverMail(BUDGET_REQUEST);
  await openApp('/inbox');
  await getThreadRow(page, BUDGET_REQUEST.subject).click();
  await pressButton(page, 'Snooze');
  await pressButton(page, /^Tomorrow/);
  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();

  await member.deliverMail({ ...BUDGET_REQUEST, references: messageId, text: 'Can you hurry?' });
  await member.syncMail();

  await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeVisible();
});

test('an unanswered question offers an AI follow-up from Waiting', async ({
  page,
  member,
  openApp,
}) => {
  const date = new Date(Date.now() - 7 * 24 * 60 * 60_000);
  const question = { ...SURVEY_REQUEST, from: member.email, to: SURVEY_REQUEST.from, date };
  await member.deliverMail(question, 'sentitems');
  await openApp('/inbox');
  await chooseMailboxAction(page, 'Waiting');
  await getThreadRow(page, SURVEY_REQUEST.subject).click();

  await pressButton(page, 'Draft follow-up');

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('Sent lists mail by its recipient', async ({ page, member, openApp }) => {
  const mail = { ...OFFICE_UPDATE, from: member.email, to: SURVEY_REQUEST.from };
  await member.deliverMail(mail, 'sentitems');
  await openApp('/inbox');

  await chooseMailboxAction(page, 'Sent');

  await expect(getThreadRow(page, OFFICE_UPDATE.subject)).toContainText('To Tomás Reis');
});

test('a background sync notifies, and a tap opens the thread', async ({
  page,
  member,
  openApp,
}) => {
  const firstSync = waitForMailSync(page);
  await openApp('/settings');
  await firstSync;
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  await member.deliverMail(BUDGET_REQUEST);

  await page.evaluate(async () => {
    await window.cleardayDevice.runBackgroundTask();
    window.cleardayDevice.notifications.forEach(window.cleardayDevice.tapNotification);
  });

  await expect(page.getByRole('heading', { name: BUDGET_REQUEST.subject })).toBeVisible();
});

test.describe('offline', () => {
  test.beforeEach(async ({ page, member, openApp, network }) => {
    await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST]);
    await openApp('/inbox');
    await expect(getThreadRow(page, SURVEY_REQUEST.subject)).toBeVisible();
    await network.setOffline(true);
  });

  test('search ignores case and accents', async ({ page }) => {
    await pressButton(page, 'Search mail');

    await page.getByRole('searchbox').fill('TOMAS cafe');

    await expect(getThreadRow(page, SURVEY_REQUEST.subject)).toBeVisible();
    await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeHidden();
  });

  test('the inbox loads after a restart', async ({ page }) => {
    await page.reload();

    await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeVisible();
  });

  test('a snooze until a custom time reconciles', async ({ page, member, network }) => {
    const nextYear = new Date().getFullYear() + 1;
    await getThreadRow(page, BUDGET_REQUEST.subject).click();
    await pressButton(page, 'Snooze');
    await pressButton(page, 'Pick a time');
    await page.getByLabel('Date and time').fill(`${nextYear}-01-01T07:30`);
    await pressButton(page, /^Snooze until/);
    await expect(page.getByRole('heading', { name: SURVEY_REQUEST.subject })).toBeVisible();

    await network.setOffline(false);

    await expect
      .poll(() => listServerSubjects(member, 'snoozed'))
      .toEqual([BUDGET_REQUEST.subject]);
  });

  test('Done on a selection reconciles', async ({ page, member, network }) => {
    await longPress(getThreadRow(page, BUDGET_REQUEST.subject));
    await getThreadRow(page, SURVEY_REQUEST.subject).click();
    await pressButton(page, 'Done');
    await expect(page.getByText('2 threads marked done')).toBeVisible();

    await network.setOffline(false);

    await expect.poll(() => listServerSubjects(member, 'needs_action')).toEqual([]);
  });
});
