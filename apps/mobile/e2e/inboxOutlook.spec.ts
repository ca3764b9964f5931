import { expect, test } from './support/fixtures';
import { swipeRow } from './support/gestures';
import { BUDGET_REQUEST, chooseMailboxAction, getThreadRow } from './support/inbox';
import type { Member } from './support/member';

const OUTLOOK_ACTIONS: Record<string, (member: Member, emailId: string) => Promise<void>> = {
  replying: (member, emailId) => member.replyInOutlook(emailId, 'Approved.'),
  archiving: (member, emailId) => member.changeInOutlook(emailId, { mailFolderId: 'archive' }),
  deleting: (member, emailId) => member.changeInOutlook(emailId, { mailFolderId: 'deleteditems' }),
};

for (const [actionName, runAction] of Object.entries(OUTLOOK_ACTIONS)) {
  test(`${actionName} in Outlook clears the thread`, async ({ page, member, openApp }) => {
    const { id } = await member.deliverMail(BUDGET_REQUEST);
    await openApp('/inbox');
    await expect(getThreadRow(page, BUDGET_REQUEST.subject)).toBeVisible();

    await runAction(member, id);
    await chooseMailboxAction(page, 'Refresh');

    await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
  });
}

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
