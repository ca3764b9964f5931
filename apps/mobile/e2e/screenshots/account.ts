import { openSetting, pressInDialog, signInAsInvitee } from '../support/account';
import { expect, scene } from '../support/screenshots';
import { answerMailConsent, signInThroughBrowser } from '../support/signIn';

scene('account: sign-in', async ({ page, domain, network, capture }) => {
  await page.goto('/');
  await expect(page.getByText('Know what needs you today')).toBeVisible();
  await capture('sign-in');

  await signInThroughBrowser(page, `stranger@${domain}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');

  await page.reload();
  await expect(page.getByText('Know what needs you today')).toBeVisible();
  await network.setOffline(true);
  await expect(page.getByRole('status')).toContainText('offline');
  await capture('sign-in-offline');
});

scene('account: mail connect', async ({ page, control, domain, capture }) => {
  const email = `lena@${domain}`;
  await signInAsInvitee(page, control, { email });
  await capture('mail-connect');

  await answerMailConsent(page, 'Cancel');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('mail-connect-denied');

  await control.post('/control/accounts', { data: { email, requiresAdminConsent: true } });
  await answerMailConsent(page, 'Return to the application', 'Try again');
  await expect(page.getByText('Your administrator must approve')).toBeVisible();
  await capture('mail-connect-admin-approval');
});

scene('account: expired mail connection', async ({ page, member, openApp, capture }) => {
  await member.armFault('token_revoked');
  await openApp('/inbox');
  await expect(page.getByText('connection has expired')).toBeVisible();
  await capture('mail-expired-banner');

  await page.getByRole('button', { name: 'Reconnect', exact: true }).click();
  await expect(page.getByText('Reconnect your mail')).toBeVisible();
  await capture('mail-connect-expired');
});

scene('account: settings', async ({ page, network, openApp, capture }) => {
  await openApp('/settings');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await capture('settings');

  await openSetting(page, 'Appearance');
  await capture('settings-appearance');
  await pressInDialog(page, 'Appearance', 'Close');

  await openSetting(page, 'Microsoft 365');
  await capture('mail-connect-connected');
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await capture('mail-disconnect-dialog');
  await pressInDialog(page, 'Disconnect Microsoft 365?', 'Cancel');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await network.setOffline(true);
  await expect(page.getByRole('status')).toContainText('offline');
  await capture('settings-offline');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out-dialog');
});

scene('account: app lock', async ({ page, openApp, capture }) => {
  await openApp('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await page.addInitScript(() => {
    window.cleardayBiometrics = 'reject';
  });
  await page.reload();
  await expect(page.getByText('Clearday is locked')).toBeVisible();
  await capture('app-lock');
});

scene(
  'account: long name without biometrics',
  async ({ page, domain, createMember, openApp, capture }) => {
    const user = await createMember({
      email: `maximiliane.featherstonehaugh.wolfeschlegel@${domain}`,
    });
    await page.addInitScript(() => {
      window.cleardayBiometrics = 'unenrolled';
    });
    await openApp('/settings', user);
    await expect(page.getByText(user.email)).toBeVisible();
    await capture('settings-long-content');
  },
);

scene('account: feedback', async ({ page, network, openApp, capture }) => {
  await openApp('/settings');
  await openSetting(page, 'Feedback');
  await capture('feedback');

  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Hello');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('feedback-invalid');

  await network.setOffline(true);
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Please add a week view.');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await expect(page.getByText('Can’t reach Clearday')).toBeVisible();
  await capture('feedback-offline');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await capture('feedback-discard-dialog');
});
