import { openSetting, pressInDialog, submitInvite } from './support/account';
import { expect, test } from './support/fixtures';
import { signInThroughBrowser } from './support/signIn';

test('acceptance check 2: invite acceptance', async ({ page, domain, openApp }) => {
  const email = `lena.fischer@${domain}`;
  await openApp('/settings');
  await openSetting(page, 'Team');
  await submitInvite(page, ` Lena.Fischer@${domain} `);
  await expect(
    page.getByRole('button', { name: `${email}, Member · expires in 7 days` }),
  ).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await signInThroughBrowser(page, email);
  await expect(page.getByRole('heading', { name: 'Connect your mail' })).toBeVisible();
  await openApp('/settings');
  await openSetting(page, 'Team');

  await expect(page.getByRole('button', { name: `Lena Fischer, ${email}, Member` })).toBeVisible();
  await expect(page.getByRole('group', { name: email })).toContainText('Accepted');
});

test('acceptance check 3: removing the last admin', async ({ page, member, openApp }) => {
  await openApp('/settings');
  await openSetting(page, 'Team');
  const ownRow = page.getByRole('button', { name: `${member.email}, Admin` });

  await ownRow.click();
  await pressInDialog(page, 'Alex Marin', 'Make member');
  await pressInDialog(page, 'Stop being an admin?', 'Make member');

  await expect(page.getByText('Assign another admin first')).toBeVisible();
  await expect(ownRow).toBeVisible();
});

test('an admin promotes a member', async ({ page, createMember, openApp }) => {
  const colleague = await createMember();
  await openApp('/settings');
  await openSetting(page, 'Team');

  await page.getByRole('button', { name: `${colleague.email}, Member` }).click();
  await pressInDialog(page, 'Jonas Weber', 'Make admin');

  await expect(page.getByRole('button', { name: `${colleague.email}, Admin` })).toBeVisible();
});

test('an admin removes a member', async ({ page, createMember, openApp }) => {
  const colleague = await createMember();
  await openApp('/settings');
  await openSetting(page, 'Team');

  await page.getByRole('button', { name: `${colleague.email}, Member` }).click();
  await pressInDialog(page, 'Jonas Weber', 'Remove from workspace');
  await pressInDialog(page, 'Remove Jonas Weber?', 'Remove');

  await expect(page.getByRole('heading', { name: 'Members · 1' })).toBeVisible();
});

test('an admin revokes an invite', async ({ page, member, domain, openApp }) => {
  const email = `lena@${domain}`;
  await member.api.post('/invites', { data: { email, role: 'member' } });
  await openApp('/settings');
  await openSetting(page, 'Team');

  await page.getByRole('button', { name: `Revoke invite to ${email}` }).click();
  await pressInDialog(page, 'Revoke this invite?', 'Revoke');

  await expect(page.getByRole('group', { name: email })).toContainText('Revoked');
});

test('an undelivered invite can be resent', async ({ page, control, domain, openApp }) => {
  const email = `lena@${domain}`;
  await control.post('/control/faults', { data: { email, fault: 'relay_rejected' } });
  await openApp('/settings');
  await openSetting(page, 'Team');
  await submitInvite(page, email);

  await page.getByRole('button', { name: `Resend invite to ${email}` }).click();

  await expect(page.getByText('Member · expires in 7 days')).toBeVisible();
});

test('inviting a member says that they already are one', async ({ page, member, openApp }) => {
  await openApp('/settings');
  await openSetting(page, 'Team');

  await submitInvite(page, member.email);

  await expect(page.getByRole('alert')).toHaveText('This person is already a member.');
});
