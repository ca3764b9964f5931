import { randomBytes } from 'node:crypto';

import {
  attachFile,
  getField,
  openMailboxList,
  openThread,
  SEND_TIMEOUT,
  waitForDelivery,
  writeNewMail,
} from './support/compose';
import { expect, test } from './support/fixtures';
import { getButton } from './support/inbox';

test('Undo reopens the message, and only its correction is delivered', async ({
  page,
  member,
  openApp,
}) => {
  await openApp('/inbox');
  await writeNewMail(page, { subject: 'Survey on the 19th' });
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Subject')).toBeHidden();

  await getButton(page, 'Undo').click();
  await getField(page, 'Subject').fill('Survey on the 21st');
  await getButton(page, 'Send').click();

  expect(await waitForDelivery(member)).toContain('Subject: Survey on the 21st');
});

test('a failed send is delivered after Try again', async ({ page, member, openApp }) => {
  await member.armFault('send_rejected');
  await openApp('/inbox');
  await writeNewMail(page);
  await getButton(page, 'Send').click();

  await getButton(page, 'Open Outbox').click(SEND_TIMEOUT);
  await getButton(page, 'Try again').click();

  await waitForDelivery(member);
  await expect(page.getByRole('heading', { name: 'Nothing waiting' })).toBeVisible();
});

test('an unconfirmed send is repeated only when the user confirms it', async ({
  page,
  member,
  openApp,
}) => {
  await member.armFault('send_lost_then_504');
  await openApp('/inbox');
  await writeNewMail(page);
  await getButton(page, 'Send').click();
  await getButton(page, 'Open Outbox').click(SEND_TIMEOUT);
  expect(await member.listDeliveries()).toEqual([]);

  await getButton(page, 'Send again').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send again' }).click();

  await waitForDelivery(member);
});

test('an attachment that was queued offline arrives intact after a restart', async ({
  page,
  member,
  network,
  openApp,
}) => {
  const content = randomBytes(4 * 1024 * 1024);
  await openApp('/inbox');
  await writeNewMail(page, { subject: 'Floor plan' });
  await network.setOffline(true);
  await attachFile(page, 'plan.pdf', content);
  await expect(getButton(page, 'Remove plan.pdf')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Will send when you’re online')).toBeVisible();

  await page.goto('/inbox');
  await openMailboxList(page, 'Outbox');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await network.setOffline(false);

  const unfoldedMime = (await waitForDelivery(member)).replaceAll('\r\n', '');
  expect(unfoldedMime.includes(content.toString('base64'))).toBe(true);
});

test('a reply that was queued offline is held when its thread received new mail', async ({
  page,
  member,
  network,
  openApp,
}) => {
  const { messageId } = await member.deliverMail({ subject: 'Survey', text: 'Is the 19th good?' });
  await member.syncMail();
  await openApp('/inbox');
  await openThread(page, 'Survey');
  await getButton(page, 'Reply').click();
  await network.setOffline(true);
  await getField(page, 'Message').fill('The 19th is good.');
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();

  await member.deliverMail({ subject: 'Re: Survey', text: 'It is off.', references: messageId });
  await network.setOffline(false);

  await getButton(page, 'Open Outbox').click(SEND_TIMEOUT);
  await expect(page.getByText('Held for review')).toBeVisible();
  expect(await member.listDeliveries()).toEqual([]);
});
