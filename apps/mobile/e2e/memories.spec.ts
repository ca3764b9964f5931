import {
  addMemory,
  listFacts,
  openMemories,
  postMessage,
  startChat,
  waitForReply,
} from './support/chat';
import { expect, openTab, test } from './support/fixtures';
import { pressButton } from './support/inbox';

test('acceptance check 5: memory use', async ({ page, openApp }) => {
  await openApp();
  await startChat(page, 'I manage the Lisbon rollout');
  await waitForReply(page);
  await pressButton(page, 'Back');

  await openMemories(page);
  await expect(page.getByText('Manages the Lisbon rollout')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Chat');
  await startChat(page, 'what do I manage?');

  await expect(page.getByRole('button', { name: '1 memory used' })).toBeVisible();
});

test('acceptance check 6: memory pause', async ({ page, openApp, member, createMember }) => {
  const colleague = await createMember();
  await openApp();
  await openMemories(page);
  await page.getByRole('switch', { name: 'Learn from my chats' }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Chat');

  await startChat(page, 'I manage the Lisbon rollout');
  await waitForReply(page);
  // Once a colleague's later message has become a memory, the idle time has passed for both.
  await postMessage(colleague, 'I manage the Porto office');
  await expect.poll(() => listFacts(colleague)).toHaveLength(1);

  await pressButton(page, 'Back');
  await openMemories(page);
  await expect(page.getByText('No memories yet')).toBeVisible();
  expect(await listFacts(member)).toEqual([]);
});

test('a fact is corrected in the sheet of a reply', async ({ page, openApp, member }) => {
  await addMemory(member, 'Manages the Lisbon rollout');
  await openApp();
  await startChat(page, 'what do I manage?');
  await pressButton(page, '1 memory used');

  await pressButton(page, 'Edit: Manages the Lisbon rollout');
  await page.getByRole('textbox', { name: 'Memory' }).fill('Manages the Porto rollout');
  await pressButton(page, 'Save');

  await expect.poll(() => listFacts(member)).toEqual(['Manages the Porto rollout']);
});

test('a memory added offline reaches the server once', async ({
  page,
  openApp,
  member,
  network,
}) => {
  await openApp();
  await openMemories(page);
  await expect(page.getByText('No memories yet')).toBeVisible();
  await network.setOffline(true);
  await pressButton(page, 'Add memory');
  await page.getByRole('textbox', { name: 'Memory' }).fill('Prefers short emails');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit: Prefers short emails' })).toBeVisible();

  await network.setOffline(false);

  await expect.poll(() => listFacts(member)).toEqual(['Prefers short emails']);
});
