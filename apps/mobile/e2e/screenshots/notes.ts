import { postMessage } from '../support/chat';
import { longPress } from '../support/gestures';
import { pressButton } from '../support/inbox';
import type { Member } from '../support/member';
import { getNoteBody, getNoteCard, putNote, writeNote } from '../support/notes';
import { stallRequests } from '../support/requests';
import { expect, scene } from '../support/screenshots';

const PLAN = {
  title: 'Rollout plan',
  bodyHtml:
    '<p>Phase one covers floors 2 and 3. <b>No site access on the 19th.</b></p>' +
    '<ul><li>Confirm the survey with Tomás</li><li>Order the cabling</li></ul>',
};
const LONG_TITLE =
  'Questions for the vendor review about pricing, support hours and the renewal terms';

async function seedNotes(member: Member) {
  const hiringId = await postMessage(member, 'Q1 hiring plan');
  const lisbonId = await postMessage(member, 'Lisbon status update');
  await putNote(member, {
    title: 'Offsite ideas',
    bodyHtml: '<p>Half day, close to the office.</p>',
  });
  await putNote(member, {
    title: 'Role outlines',
    bodyHtml: '<p>Field engineer and project coordinator, both starting in March.</p>',
    conversationId: hiringId,
  });
  return putNote(member, { ...PLAN, conversationId: lisbonId });
}

scene('notes: first load', async ({ page, network, openApp, capture }) => {
  const failRequests = await stallRequests(page, '/changes');
  await openApp('/notes');
  await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();
  await capture('notes-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('notes-error');

  await network.setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('notes-offline-empty');
});

scene('notes: empty', async ({ page, openApp, capture }) => {
  await openApp('/notes');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await capture('notes-empty');

  await pressButton(page, 'Write a note');
  await expect(getNoteBody(page)).toBeVisible();
  await capture('note-editor-new');
});

scene('notes: list', async ({ page, member, network, openApp, capture }) => {
  await seedNotes(member);
  await openApp('/notes');
  await expect(getNoteCard(page, PLAN.title)).toBeVisible();
  await capture('notes');

  await network.setOffline(true);
  await writeNote(
    page,
    'Stand-up, 11 January',
    'Cabling quote is lower. Confirm the survey for the 21st and tell facilities.',
  );
  await pressButton(page, 'Back');
  await expect(getNoteCard(page, 'Stand-up, 11 January')).toContainText('Cabling');
  await capture('notes-offline');

  await longPress(getNoteCard(page, 'Stand-up, 11 January'));
  await capture('notes-menu');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Note deleted')).toBeVisible();
  await capture('notes-undo');

  await page.getByRole('searchbox').fill('quarterly');
  await expect(page.getByText('No matching notes')).toBeVisible();
  await capture('notes-no-results');
});

scene('notes: editor', async ({ page, member, network, openApp, capture }) => {
  const note = await seedNotes(member);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();
  await expect(getNoteBody(page)).toBeVisible();
  await capture('note-editor');

  await network.setOffline(true);
  await putNote(
    member,
    { ...PLAN, title: 'Rollout plan, revised', baseVersion: note.version },
    note.id,
  );
  await getNoteBody(page).press('End');
  await page.keyboard.type(' ');
  await expect(page.getByText('Saved on this phone ·')).toBeVisible();
  await capture('note-editor-offline');

  await network.setOffline(false);
  await expect(page.getByText('saved as a copy')).toBeVisible();
  await capture('note-editor-conflict');

  await pressButton(page, 'Back');
  await capture('notes-conflict');
});

scene('notes: deleted on another device', async ({ page, member, openApp, capture }) => {
  const note = await putNote(member, PLAN);
  await openApp('/notes');
  await getNoteCard(page, PLAN.title).click();
  await expect(getNoteBody(page)).toBeVisible();

  await member.api.delete(`/notes/${note.id}?baseVersion=${note.version}`);
  await expect(page.getByText('Note not found')).toBeVisible();
  await capture('note-editor-not-found');
});

scene('notes: long content', async ({ page, member, openApp, capture }) => {
  const conversationId = await postMessage(member, LONG_TITLE);
  const bodyHtml = `<p>https://example.com/${'renewal'.repeat(20)}</p>${PLAN.bodyHtml.repeat(20)}`;
  await putNote(member, { title: LONG_TITLE, bodyHtml, conversationId });
  await openApp('/notes');
  await expect(getNoteCard(page, LONG_TITLE)).toBeVisible();
  await capture('notes-long');

  await getNoteCard(page, LONG_TITLE).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(`${LONG_TITLE}. ${LONG_TITLE}`);
  await capture('note-editor-long');

  await pressButton(page, 'Back');
  await capture('note-editor-title-dialog');
});

scene('notes: rejected save', async ({ page, openApp, capture }) => {
  await page.route(
    (url) => url.pathname.startsWith('/notes/'),
    (route) =>
      route.fulfill({
        status: 422,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'validation_failed', message: 'Rejected by the test.' },
      }),
  );
  await openApp('/notes');
  await writeNote(page, 'Stand-up', 'Confirm the survey.');
  await pressButton(page, 'Back');
  await expect(getNoteCard(page, 'Stand-up')).toContainText('Couldn’t sync');
  await capture('notes-rejected');

  await pressButton(page, 'Review');
  await capture('rejected-writes');
});
