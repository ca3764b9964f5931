import {
  getField,
  openMailboxList,
  openThread,
  SEND_TIMEOUT,
  waitForDeliveredHeaders,
  waitForDelivery,
  writeNewMail,
} from './support/compose';
import { expect, openTab, test } from './support/fixtures';
import { getButton, getThreadRow } from './support/inbox';

const BUDGET_MAIL = { subject: 'Lisbon budget', text: 'Can you approve the revised total?' };

test('acceptance check 9: AI reply', async ({ page, member, openApp }) => {
  const getMinutesSaved = async () =>
    (await member.getJson<{ minutesSavedAllTime: number }>('/analytics')).minutesSavedAllTime;
  await member.deliverMail(BUDGET_MAIL);
  await member.syncMail();
  const minutesSavedBefore = await getMinutesSaved();
  await openApp('/inbox');

  await page.getByRole('button', { name: BUDGET_MAIL.subject }).click();
  await getButton(page, 'Reply with AI').click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Reply sent')).toBeVisible(SEND_TIMEOUT);
  await getButton(page, 'Mark done').click();

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
  expect(await waitForDelivery(member)).toContain('Approved.');
  expect(await getMinutesSaved()).toBe(minutesSavedBefore + 4);
});

test('Reply all reaches the other recipients in the same thread', async ({
  page,
  member,
  openApp,
}) => {
  const cc = 'Jonas Weber <jonas@partner.example>';
  const { messageId } = await member.deliverMail({ ...BUDGET_MAIL, cc });
  await member.syncMail();
  await openApp('/inbox');

  await openThread(page, BUDGET_MAIL.subject);
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reply all' }).click();
  await getField(page, 'Message').fill('Approved.');
  await getButton(page, 'Send').click();

  expect((await waitForDeliveredHeaders(member)).split('\r\n')).toEqual(
    expect.arrayContaining([
      'To: Maya Okafor <maya@partner.example>',
      `Cc: ${cc}`,
      `In-Reply-To: ${messageId}`,
    ]),
  );
});

test.describe('Reply with AI on group mail', () => {
  test.beforeEach(async ({ page, member, openApp }) => {
    await member.deliverMail({ ...BUDGET_MAIL, cc: 'Jonas Weber <jonas@partner.example>' });
    await member.syncMail();
    await openApp('/inbox');
    await openThread(page, BUDGET_MAIL.subject);
    await getButton(page, 'Reply with AI').click();
    await getButton(page, 'Accept').click();
  });

  test('answers everyone', async ({ page, member }) => {
    await getButton(page, 'Send').click();

    expect(await waitForDeliveredHeaders(member)).toContain(
      '\r\nCc: Jonas Weber <jonas@partner.example>',
    );
  });

  test('can be narrowed to the sender', async ({ page, member }) => {
    await getButton(page, 'Answer the sender only').click();
    await getButton(page, 'Send').click();

    expect(await waitForDeliveredHeaders(member)).not.toContain('\r\nCc:');
  });
});

test.describe('a written reply', () => {
  test.beforeEach(async ({ page, member, openApp }) => {
    await member.deliverMail(BUDGET_MAIL);
    await member.syncMail();
    await openApp('/inbox');
    await openThread(page, BUDGET_MAIL.subject);
    await getButton(page, 'Reply').click();
    await getField(page, 'Message').fill('Approved.');
  });

  test('reopens from its thread after it is closed', async ({ page }) => {
    await getButton(page, 'Close').click();
    await expect(getField(page, 'Message')).toBeHidden();

    await getButton(page, 'Draft, Approved.').click();

    await expect(getField(page, 'Message')).toHaveText('Approved.');
  });

  test('labels its thread Replied once it is sent', async ({ page }) => {
    await getButton(page, 'Send').click();
    await getButton(page, 'Back').click();

    await expect(getThreadRow(page, BUDGET_MAIL.subject)).toContainText('Replied', SEND_TIMEOUT);
  });
});

test('Forward carries the original’s attachment', async ({ page, member, openApp }) => {
  const attachments = [{ filename: 'budget.pdf', content: 'The revised total' }];
  await member.deliverMail({ ...BUDGET_MAIL, attachments });
  await member.syncMail();
  await openApp('/inbox');

  await openThread(page, BUDGET_MAIL.subject);
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Forward' }).click();
  await getField(page, 'To').fill('priya@partner.example');
  await getButton(page, 'Send').click();

  expect(await waitForDelivery(member)).toContain(btoa('The revised total'));
});

test('a Bcc recipient suggested from past mail is marked as outside the organization', async ({
  page,
  member,
  openApp,
}) => {
  await member.deliverMail({ ...BUDGET_MAIL, from: 'Tomás Reis <t.reis@vendor.example>' });
  await member.syncMail();
  await openApp('/inbox');
  await expect(page.getByRole('button', { name: BUDGET_MAIL.subject })).toBeVisible();

  await getButton(page, 'New mail').click();
  await getButton(page, 'Show Cc and Bcc').click();
  await getField(page, 'Bcc').fill('tomas');
  await getButton(page, 'Tomás Reis, t.reis@vendor.example').click();

  await expect(getButton(page, 'Tomás Reis, outside your organization')).toBeVisible();
});

test('the signature from Settings ends a new message', async ({ page, member, openApp }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Signature' }).click();
  await getField(page, 'Your signature').fill('Alex Marin\nR&D');
  await getButton(page, 'Save').click();

  await openTab(page, 'Inbox');
  await writeNewMail(page);
  await getButton(page, 'Send').click();

  expect(await waitForDelivery(member)).toContain('<p>Alex Marin<br>R&amp;D</p>');
});

test('a closed draft is in Drafts after a restart', async ({ page, openApp }) => {
  await openApp('/inbox');
  await writeNewMail(page, { subject: 'Site survey', body: 'The 21st works for us.' });
  await getButton(page, 'Close').click();
  await openMailboxList(page, 'Drafts');
  await expect(page.getByRole('button', { name: 'Site survey' })).toBeVisible();

  await page.goto('/inbox');
  await openMailboxList(page, 'Drafts');
  await page.getByRole('button', { name: 'Site survey' }).click();

  await expect(getField(page, 'Message')).toHaveText('The 21st works for us.');
});
