import { postMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/inbox';
import { getNoteBody, getNoteCard, listServerNotes, putNote, writeNote } from './support/notes';

const PLAN = { title: 'Rollout plan', bodyHtml: '<p>Phase one covers two floors.</p>' };

test('acceptance check 10: offline note', async ({ page, member, network, openApp }) => {
  await openApp('/notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await network.setOffline(true);

  await writeNote(page, 'Stand-up', 'Confirm the survey.');
  await pressButton(page, 'Back');
  await expect(getNoteCard(page, 'Stand-up')).toContainText('Saved on this phone');
  await network.setOffline(false);

  await expect(getNoteCard(page, 'Stand-up')).not.toContainText('Saved on this phone');
  expect(await listServerNotes(member)).toEqual([
    expect.objectContaining({
      title: 'Stand-up',
      bodyHtml: expect.stringContaining('Confirm the survey.'),
    }),
  ]);
});

test('a note written offline survives a restart', async ({ page, network, openApp }) => {
  await openApp('/notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await network.setOffline(true);
  await writeNote(page, 'Stand-up', 'Confirm the survey.');
  await pressButton(page, 'Back');
  await expect(getNoteCard(page, 'Stand-up')).toContainText('Confirm the survey.');

  await page.reload();

  await expect(getNoteCard(page, 'Stand-up')).toContainText('Confirm the survey.');
});

test('a lost response leaves one note with the latest text', async ({ page, member, openApp }) => {
  await openApp('/notes');
  await page.route(
    (url) => url.pathname.startsWith('/notes/'),
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await writeNote(page, 'Stand-up', 'First');
  await expect.poll(() => listServerNotes(member)).toHaveLength(1);

  await getNoteBody(page).fill('First and second');

  await expect
    .poll(() => listServerNotes(member))
    .toEqual([expect.objectContaining({ bodyHtml: expect.stringContaining('First and second') })]);
});

test('bold text reaches the server', async ({ page, member, openApp }) => {
  await openApp('/notes');
  await writeNote(page, 'Stand-up', 'Important');

  await page.keyboard.press('ControlOrMeta+a');
  await page.getByRole('switch', { name: 'Bold' }).click();

  await expect
    .poll(async () => (await listServerNotes(member))[0]?.bodyHtml)
    .toContain('<b>Important</b>');
});

test('edits on two devices keep both texts', async ({ page, member, network, openApp }) => {
  const note = await putNote(member, PLAN);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();
  await network.setOffline(true);
  await getNoteBody(page).fill('From the phone');
  await putNote(
    member,
    { ...PLAN, bodyHtml: 'From the tablet', baseVersion: note.version },
    note.id,
  );

  await network.setOffline(false);
  await expect(page.getByText('saved as a copy')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getNoteCard(page, PLAN.title)).toHaveText([
    /From the phone.*Conflict copy/,
    /From the tablet/,
  ]);
});

test('a note from another device appears without a refresh', async ({ page, member, openApp }) => {
  await openApp('/notes');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await putNote(member, PLAN);

  await expect(getNoteCard(page, PLAN.title)).toBeVisible();
});

test('an open note shows the edit of another device', async ({ page, member, openApp }) => {
  const note = await putNote(member, PLAN);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();
  await expect(getNoteBody(page)).toContainText('Phase one');

  await putNote(
    member,
    { ...PLAN, bodyHtml: 'From the tablet', baseVersion: note.version },
    note.id,
  );

  await expect(getNoteBody(page)).toHaveText('From the tablet');
});

test('a deleted note leaves the server after the undo window', async ({
  page,
  member,
  openApp,
}) => {
  await putNote(member, PLAN);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();

  await pressButton(page, 'Delete note');

  await expect.poll(() => listServerNotes(member)).toEqual([]);
});

test('Undo restores a deleted note', async ({ page, member, openApp }) => {
  await putNote(member, PLAN);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();
  await pressButton(page, 'Delete note');

  await pressButton(page, 'Undo');

  await expect(getNoteCard(page, PLAN.title)).toBeVisible();
});

test('a note started under a conversation filter is linked to it', async ({
  page,
  member,
  openApp,
}) => {
  const conversationId = await postMessage(member, 'Lisbon status update');
  await putNote(member, { ...PLAN, conversationId });
  await openApp('/notes');
  await page.getByRole('radio', { name: 'Lisbon status update' }).click();

  await writeNote(page, 'Risks', 'Site access.');
  await pressButton(page, 'Back');

  await expect(getNoteCard(page, 'Risks')).toContainText('Lisbon status update');
});
