import { randomUUID } from 'node:crypto';

import {
  attachFile,
  getField,
  openMailboxList,
  openThread,
  SEND_TIMEOUT,
  writeNewMail,
} from '../support/compose';
import { longPress } from '../support/gestures';
import { getButton } from '../support/inbox';
import type { DeliveredMail, Member } from '../support/member';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

const BUDGET_SUBJECT = 'Lisbon budget: final sign-off';
const MEBIBYTE = 1024 * 1024;

async function receiveBudgetMail(member: Member, domain: string): Promise<DeliveredMail> {
  const mail = await member.deliverMail({
    from: `Maya Okafor <maya.okafor@${domain}>`,
    cc: [`Jonas Weber <jonas.weber@${domain}>`, `Priya Nair <priya.nair@${domain}>`],
    subject: BUDGET_SUBJECT,
    text: 'Hi Alex,\n\nCan you approve the revised total before noon? It comes to €184,000 with the new cabling quote.\n\nThanks, Maya',
    attachments: [{ filename: 'Lisbon-budget-v4.xlsx', content: Buffer.alloc(86_000) }],
  });
  await member.syncMail();
  return mail;
}

/** Sends as another device would, and waits until the draft has `expectedStatus`. */
async function sendThroughApi(member: Member, fields: object, expectedStatus: string) {
  const data = { id: randomUUID(), to: ['tomas.reis@vendor.example'], ...fields };
  const postSend = async () => (await member.api.post('/mail/send', { data })).json();
  await expect.poll(postSend, SEND_TIMEOUT).toMatchObject({ status: expectedStatus });
}

scene('compose with AI', async ({ page, member, domain, openApp, capture }) => {
  await receiveBudgetMail(member, domain);
  await openApp('/inbox');
  await openThread(page, BUDGET_SUBJECT);
  await getButton(page, 'Reply with AI').click();
  await getField(page, 'AI assist').fill('Approve it and ask for the schedule');
  await getButton(page, 'Write with AI').click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture('compose-suggestion');

  await getButton(page, 'Send').click();
  await capture('compose-confirm-suggestion');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Accept').click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  await capture('compose-accepted');

  const failRequests = await stallRequests(page, '/drafts/ai');
  await getButton(page, 'Write with AI').click();
  await capture('compose-suggestion-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('compose-suggestion-error');

  await getButton(page, 'Send').click();
  await expect(page.getByText('Sending…')).toBeVisible();
  await capture('compose-undo');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /^Draft, /)).toBeVisible();
  await capture('thread-draft');
});

scene('compose a new message', async ({ page, member, domain, network, openApp, capture }) => {
  await receiveBudgetMail(member, domain);
  await openApp('/inbox');
  await expect(page.getByRole('button', { name: BUDGET_SUBJECT })).toBeVisible();
  await getButton(page, 'New mail').click();
  await expect(getField(page, 'Message')).toBeVisible();
  await capture('compose-empty');

  await getField(page, 'To').fill('north');
  await expect(getButton(page, /^Maya Okafor, /)).toBeVisible();
  await capture('compose-contacts');
  await getButton(page, /^Maya Okafor, /).click();

  await getButton(page, 'Send').click();
  await capture('compose-confirm-subject');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Maya Okafor').click();
  await capture('compose-recipient-menu');
  await getButton(page, 'Remove').click();

  await getField(page, 'To').fill('Tomás Reis <tomas@vendor.example>; priya@northwind,');
  await attachFile(page, 'Walkthrough.pdf', Buffer.alloc(31 * MEBIBYTE));
  await expect(page.getByText('is 31 MB')).toBeVisible();
  await network.setOffline(true);
  await capture('compose-errors-offline');
});

scene('compose a long forward', async ({ page, member, domain, openApp, capture }) => {
  const signature = 'Alex Marin\nHead of Workplace, Northwind';
  await member.api.patch('/me', { data: { signature } });
  await receiveBudgetMail(member, domain);
  await openApp('/inbox');
  await openThread(page, BUDGET_SUBJECT);
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Forward' }).click();
  await getField(page, 'To').fill(`Sam Lee <sam.lee@${domain}>,`);
  await getField(page, 'Message').fill('Sam, this is the version that we approved.');
  await capture('compose-forward');

  const longName = 'Maximiliana Featherstonehaugh-Cholmondeley (Procurement, Iberia)';
  await getField(page, 'To').fill(`"${longName}" <max@${domain}>; ana@a.example; bo@b.example;`);
  await getButton(page, 'Show Cc and Bcc').click();
  await getField(page, 'Subject').fill('Budget and schedule '.repeat(14));
  await attachFile(page, `${'Floor plan '.repeat(8)}.pdf`, Buffer.alloc(2 * MEBIBYTE));
  await expect(getButton(page, /^Remove Floor plan/)).toBeVisible();
  await capture('compose-long');
});

scene('compose drafts', async ({ page, openApp, capture }) => {
  await openApp('/inbox');
  await openMailboxList(page, 'Drafts');
  await capture('drafts-empty');
  await getButton(page, 'Back').click();

  const drafts = [
    { to: '', subject: '', body: 'Ideas for the offsite: a walk, a workshop and a long lunch.' },
    { to: 'Priya Nair <priya@partner.example>,', subject: 'Q1 hiring plan', body: 'Two roles.' },
    {
      to: 'Tomás Reis <tomas@vendor.example>, Jonas Weber <jonas@partner.example>, ana@a.example',
      subject: 'Site survey dates for both floors, the basement and the loading bay',
      body: 'The 21st works for us, provided that building security has the visitor list by Friday.',
    },
  ];
  for (const draft of drafts) {
    await writeNewMail(page, draft);
    await getButton(page, 'Close').click();
    await expect(getField(page, 'Subject')).toBeHidden();
  }
  await openMailboxList(page, 'Drafts');
  await capture('drafts');

  await longPress(page.getByRole('button', { name: 'Q1 hiring plan' }));
  await capture('drafts-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await capture('drafts-discard');
});

scene('compose outbox attention', async ({ page, member, domain, openApp, capture }) => {
  const { id, messageId } = await receiveBudgetMail(member, domain);
  const subject = `Re: ${BUDGET_SUBJECT}`;
  await member.deliverMail({ subject, text: 'The quote changed.', references: messageId });
  await member.armFault('send_lost_then_504');
  const bodyHtml = '<p>The 21st works for us. I will send the visitor list on Friday.</p>';
  await sendThroughApi(member, { subject: 'Site survey dates', bodyHtml }, 'unconfirmed');
  const reply = { subject, bodyHtml: '<p>Approved.</p>', replyToEmailId: id, lastSeenEmailId: id };
  await sendThroughApi(member, { ...reply, to: ['maya.okafor@partner.example'] }, 'held');
  await member.armFault('send_rejected');
  await sendThroughApi(member, { subject: 'Cabling order', bodyHtml: 'Go ahead.' }, 'failed');

  await openApp('/inbox');
  await expect(getButton(page, 'Open Outbox')).toBeVisible();
  await capture('outbox-banner');
  await getButton(page, 'Open Outbox').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('outbox-attention');
  await getButton(page, 'Send again').click();
  await capture('outbox-send-again');
});

scene('compose outbox queue', async ({ page, network, openApp, capture }) => {
  await openApp('/inbox');
  await openMailboxList(page, 'Outbox');
  await capture('outbox-empty');
  await getButton(page, 'Back').click();

  await writeNewMail(page, { subject: 'Floor plans' });
  await attachFile(page, 'First floor.pdf', Buffer.alloc(MEBIBYTE));
  await attachFile(page, 'Second floor.pdf', Buffer.alloc(2 * MEBIBYTE));
  await expect(getButton(page, 'Remove Second floor.pdf')).toBeVisible();
  await network.setOffline(true);
  await getButton(page, 'Send').click();
  await openMailboxList(page, 'Outbox');
  await capture('outbox-offline');

  // The first file is uploaded, and the second one stalls.
  await page.route('**/uploads/*', () => {});
  await page.route('**/uploads/*', (route) => route.continue(), { times: 1 });
  await network.setOffline(false);
  await expect(page.getByText('Uploading attachments, 33%').last()).toBeVisible(SEND_TIMEOUT);
  await capture('outbox-uploading');
});

scene('compose signature', async ({ page, openApp, capture }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Signature' }).click();
  await capture('signature-empty');
  await getField(page, 'Your signature').fill('Alex Marin\nHead of Workplace, Northwind');
  await capture('signature');
  await getButton(page, 'Back').click();
  await capture('signature-discard');
});
