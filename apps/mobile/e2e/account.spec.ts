import { openSetting, pressInDialog, signInAsInvitee } from './support/account';
import { expect, openTab, test } from './support/fixtures';
import { answerMailConsent, signInThroughBrowser } from './support/signIn';

const SIGN_IN_BUTTON = { name: 'Sign in with work account' };

test('acceptance check 1: uninvited sign-in', async ({ page, member, domain }) => {
  await page.goto('/');

  await signInThroughBrowser(page, `stranger@${domain}`);

  await expect(page.getByRole('alert')).toHaveText('You need an invitation to join a workspace');
  expect(await member.getJson('/team')).toMatchObject({ items: [{ email: member.email }] });
});

test('a returning member lands on Chat', async ({ page, member }) => {
  await page.goto('/');

  await signInThroughBrowser(page, member.email);

  await expect(page.getByRole('heading', { name: 'Chat', exact: true })).toBeVisible();
});

test('consent at the first sign-in opens the inbox', async ({ page, control, domain }) => {
  await signInAsInvitee(page, control, { email: `lena@${domain}` });

  await answerMailConsent(page, 'Accept');

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
});

test('skipping Mail Connect leaves a prompt in the inbox', async ({ page, control, domain }) => {
  await signInAsInvitee(page, control, { email: `lena@${domain}` });

  await page.getByRole('button', { name: 'Skip for now' }).click();
  await openTab(page, 'Inbox');

  await expect(page.getByText('Clearday sorts it into')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect Microsoft 365' })).toBeVisible();
});

test('denied consent can be retried', async ({ page, control, domain }) => {
  await signInAsInvitee(page, control, { email: `lena@${domain}` });
  await answerMailConsent(page, 'Cancel');
  await expect(page.getByRole('alert')).toContainText('You didn’t give Clearday access');

  await answerMailConsent(page, 'Accept', 'Try again');

  await expect(page.getByText('Microsoft 365 connected')).toBeVisible();
});

test('consent that needs an administrator offers the approval link', async ({
  page,
  control,
  domain,
}) => {
  await signInAsInvitee(page, control, { email: `lena@${domain}`, requiresAdminConsent: true });
  await answerMailConsent(page, 'Return to the application');
  await expect(page.getByRole('alert')).toHaveText('Your administrator must approve');

  await page.getByRole('button', { name: 'Copy approval link' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('/adminconsent');
});

test('the expired banner reconnects the mailbox', async ({ page, member, openApp }) => {
  await member.armFault('token_revoked');
  await openApp('/inbox');
  await page.getByRole('button', { name: 'Reconnect', exact: true }).click();

  await answerMailConsent(page, 'Accept', 'Reconnect Microsoft 365');

  await expect(page.getByRole('heading', { name: 'Inbox zero' })).toBeVisible();
  await expect(page.getByText('connection has expired')).toBeHidden();
});

test('disconnecting removes the synced mail', async ({ page, member, openApp }) => {
  await member.deliverMail({ subject: 'Budget', text: 'Can you approve the budget?' });
  await member.syncMail();
  await openApp('/settings');
  await openSetting(page, 'Microsoft 365');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await pressInDialog(page, 'Disconnect Microsoft 365?', 'Disconnect');

  await expect(page.getByRole('heading', { name: 'Connect your mail' })).toBeVisible();
  expect(await member.getJson('/mail?segment=all')).toMatchObject({ items: [] });
});

test('signing out revokes the session', async ({ page, member, openApp }) => {
  await openApp('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await pressInDialog(page, 'Sign out?', 'Sign out');

  await expect(page.getByRole('button', SIGN_IN_BUTTON)).toBeVisible();
  await expect.poll(async () => (await member.api.get('/me')).status()).toBe(401);
});

test('a removed member is signed out and told why', async ({
  page,
  member,
  createMember,
  openApp,
}) => {
  const colleague = await createMember();
  const { id } = await colleague.getJson<{ id: string }>('/me');
  await openApp('/settings', colleague);
  await expect(page.getByText(colleague.email)).toBeVisible();

  await member.api.delete(`/team/${id}`);

  await expect(page.getByText('You were removed from this workspace.')).toBeVisible();
});
