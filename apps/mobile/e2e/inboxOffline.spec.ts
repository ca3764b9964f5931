import { getField, waitForDelivery } from './support/compose';
import { expect, test } from './support/fixtures';
import { longPress } from './support/gestures';
import {
  BUDGET_REQUEST,
  OFFICE_UPDATE,
  SURVEY_REQUEST,
  chooseMailboxAction,
  deliverUnansweredQuestion,
  getButton,
  getThreadRow,
  listServerSubjects,
  pressButton,
  seedMailbox,
  selectSegment,
} from './support/inbox';

const QUESTION_SUBJECT = 'Access badges';

test.beforeEach(async ({ page, member, openApp, network }) => {
  await deliverUnansweredQuestion(member, QUESTION_SUBJECT);
  await seedMailbox(member, [BUDGET_REQUEST, SURVEY_REQUEST, OFFICE_UPDATE]);
  await openApp('/inbox');
  await expect(getThreadRow(page, SURVEY_REQUEST.subject)).toBeVisible();
  await expect(page.getByText('Updated just now')).toBeVisible();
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

  await expect.poll(() => listServerSubjects(member, 'snoozed')).toEqual([BUDGET_REQUEST.subject]);
});

test('Done on a selection reconciles', async ({ page, member, network }) => {
  await longPress(getThreadRow(page, BUDGET_REQUEST.subject));
  await getThreadRow(page, SURVEY_REQUEST.subject).click();
  await pressButton(page, 'Done');
  await expect(page.getByText('2 threads marked done')).toBeVisible();

  await network.setOffline(false);

  await expect.poll(() => listServerSubjects(member, 'needs_action')).toEqual([]);
});

test('an open search gains the mail that arrived while offline', async ({
  page,
  member,
  network,
}) => {
  await seedMailbox(member, [{ ...OFFICE_UPDATE, subject: 'Parking permits' }]);
  await pressButton(page, 'Search mail');
  await page.getByRole('searchbox').fill('parking');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();

  await network.setOffline(false);

  await expect(getThreadRow(page, 'Parking permits')).toBeVisible();
});

test('Mark all FYI done leaves the mail that arrived while offline', async ({
  page,
  member,
  network,
}) => {
  await seedMailbox(member, [{ ...OFFICE_UPDATE, subject: 'Parking permits' }]);
  await selectSegment(page, 'FYI');
  await pressButton(page, 'Mark all FYI done');

  await network.setOffline(false);

  await expect.poll(() => listServerSubjects(member, 'fyi')).toEqual(['Parking permits']);
});

test('Stop waiting reconciles', async ({ page, member, network }) => {
  await chooseMailboxAction(page, 'Waiting');
  await getThreadRow(page, QUESTION_SUBJECT).click();
  await pressButton(page, 'Stop waiting');

  await network.setOffline(false);

  await expect.poll(() => listServerSubjects(member, 'waiting')).toEqual([]);
});

test('a queued reply shows in its thread until it is delivered', async ({
  page,
  member,
  network,
}) => {
  await getThreadRow(page, BUDGET_REQUEST.subject).click();
  await pressButton(page, 'Reply');
  await getField(page, 'Message').fill('Approved.');
  await pressButton(page, 'Send');
  await expect(getButton(page, 'Waiting to send, Approved.')).toBeVisible();

  await network.setOffline(false);

  await waitForDelivery(member);
  await expect(getButton(page, /^(Waiting to send|Sending), /)).toBeHidden();
});
