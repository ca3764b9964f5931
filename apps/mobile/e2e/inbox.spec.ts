import { expect, openTab, test } from './support/fixtures';
import { swipeRow } from './support/gestures';
import {
  BUDGET_REQUEST,
  OFFICE_UPDATE,
  SURVEY_REQUEST,
  chooseMailboxAction,
  deliverUnansweredQuestion,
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

test('Undo after Done returns to the thread', async ({ page, member, openApp }) => {
  await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST]);
  await openApp('/inbox');
  await expect(getThreadRow(page, SURVEY_REQUEST.subject)).toBeVisible();
  await getThreadRow(page, BUDGET_REQUEST.subject).click();
  await pressButton(page, 'Mark done');
  await expect(page.getByRole('heading', { name: SURVEY_REQUEST.subject })).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('heading', { name: BUDGET_REQUEST.subject })).toBeVisible();
});

test('Mark all FYI done reaches the server', async ({ page, member, openApp }) => {
  await seedMailbox(member, [OFFICE_UPDATE, { ...OFFICE_UPDATE, subject: 'New lifts' }]);
  await openApp('/inbox');
  await selectSegment(page, 'FYI');

  await pressButton(page, 'Mark all FYI done');

  await expect.poll(() => listServerSubjects(member, 'fyi')).toEqual([]);
});

test('Undo restores every thread after Mark all FYI done', async ({ page, member, openApp }) => {
  await seedMailbox(member, [OFFICE_UPDATE, { ...OFFICE_UPDATE, subject: 'New lifts' }]);
  await openApp('/inbox');
  await selectSegment(page, 'FYI');
  await pressButton(page, 'Mark all FYI done');
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('2 updates')).toBeVisible();
});

test('the offer of a sender rule does not move the list', async ({ page, member, openApp }) => {
  await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST]);
  await openApp('/inbox');
  await expect(page.getByRole('button', { name: /^Today/ })).toBeVisible();
  const firstRow = getThreadRow(page, BUDGET_REQUEST.subject);
  const expectedBox = await firstRow.boundingBox();

  await swipeRow(getThreadRow(page, SURVEY_REQUEST.subject), 'left');

  await expect(page.getByRole('button', { name: 'Always for this sender' })).toBeVisible();
  expect(await firstRow.boundingBox()).toEqual(expectedBox);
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
  await deliverUnansweredQuestion(member, SURVEY_REQUEST.subject);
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
