import { openSetting, pressInDialog, submitInvite } from '../support/account';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

scene(
  'team: members and invites',
  async ({ page, control, member, domain, createMember, openApp, capture }) => {
    await createMember({ email: `maya.okafor@${domain}`, role: 'admin' });
    for (const name of [
      'jonas.weber',
      'priya.nair',
      'maximiliane.featherstonehaugh.wolfeschlegel',
    ]) {
      await createMember({ email: `${name}@${domain}` });
    }
    await control.post('/control/faults', {
      data: { email: `omar@${domain}`, fault: 'relay_rejected' },
    });
    for (const name of ['omar', 'lena']) {
      await member.api.post('/invites', { data: { email: `${name}@${domain}`, role: 'member' } });
    }
    await openApp('/settings');
    await openSetting(page, 'Team');
    await expect(page.getByText('expires in 7 days')).toBeVisible();
    await expect(page.getByText('not delivered')).toBeVisible();
    await capture('team');

    await page.getByRole('button', { name: /^Jonas Weber/ }).click();
    await capture('team-member-menu');
    await pressInDialog(page, 'Jonas Weber', 'Remove from workspace');
    await capture('team-remove-dialog');
    await pressInDialog(page, 'Remove Jonas Weber?', 'Cancel');

    await page.getByRole('button', { name: /^lena@/ }).click();
    await capture('team-invite-menu');
    await pressInDialog(page, 'Invite', 'Revoke');
    await capture('team-revoke-dialog');
    await pressInDialog(page, 'Revoke this invite?', 'Revoke');
    await expect(page.getByText('Invite revoked')).toBeVisible();
    await capture('team-toast');

    await expect(page.getByText('Invite revoked')).toBeHidden();
    await submitInvite(page, 'lena@');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('team-invite-invalid');
  },
);

scene('team: loading, error and offline', async ({ page, network, openApp, capture }) => {
  const failRequests = await stallRequests(page, '/invites');
  await openApp('/settings');
  await openSetting(page, 'Team');
  await capture('team-loading');

  failRequests();
  await expect(page.getByText('Team didn’t load')).toBeVisible();
  await capture('team-error');

  await network.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('team-offline');
});
