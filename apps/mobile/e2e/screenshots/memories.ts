import { addMemory, listFacts, openMemories, postMessage } from '../support/chat';
import { pressButton } from '../support/inbox';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

const LONG_FACT =
  'Reviews every supplier contract above €50,000 with Jonas in Legal before signing, and wants the ' +
  'termination, liability and data protection clauses summarized in that order, in plain language.';

scene('memories', async ({ page, openApp, member, network, capture }) => {
  await addMemory(member, LONG_FACT);
  await postMessage(member, 'I prefer short emails');
  await postMessage(member, 'I manage the Lisbon rollout');
  await expect.poll(() => listFacts(member)).toHaveLength(3);
  await openApp();
  await openMemories(page);
  await expect(page.getByText('Manages the Lisbon rollout')).toBeVisible();
  await capture('memories');

  await pressButton(page, 'Edit: Manages the Lisbon rollout');
  await page.getByRole('textbox', { name: 'Memory' }).fill(LONG_FACT.repeat(2));
  await pressButton(page, 'Save');
  await capture('memories-edit-dialog-too-long');
  await pressButton(page, 'Cancel');

  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No matching memories')).toBeVisible();
  await capture('memories-no-results');
  await pressButton(page, 'Clear search');

  await network.setOffline(true);
  await page.getByRole('switch', { name: 'Learn from my chats' }).click();
  await expect(page.getByText('Paused.')).toBeVisible();
  await capture('memories-paused-offline');
});

scene('memories when empty', async ({ page, openApp, capture }) => {
  await openApp();
  await openMemories(page);
  await expect(page.getByText('No memories yet')).toBeVisible();
  await capture('memories-empty');

  await pressButton(page, 'Add a memory');
  await capture('memories-add-dialog');
});

scene('memories before the first sync', async ({ page, openApp, capture }) => {
  const failRequests = await stallRequests(page, '/changes');
  await openApp();
  await openMemories(page);
  await capture('memories-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('memories-error');
});
