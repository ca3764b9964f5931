import {
  buildErrorResponse,
  createDeferredResponse,
  NO_RESPONSE,
  type FakeResponse,
} from '@test/fakeServer';
import { buildNote } from '@test/records';
import { startTestApp, type TestApp } from '@test/testApp';
import { waitFor } from '@testing-library/react-native';

import { endUndoWindows, summarizeOutbox } from '@/database/outbox';
import type { SavedNote } from '@/services/notesService';
import { notesApi } from '@/store/notesApi';

const { endpoints } = notesApi;

function buildSaveResponse(fields: Partial<SavedNote> & { version: number }): FakeResponse {
  return { data: { savedVersion: fields.version, ...buildNote(fields) } };
}

async function openEditor(app: TestApp) {
  const openedNote = await app.store
    .dispatch(endpoints.openNote.initiate({ noteId: 'note-1' }))
    .unwrap();
  if (!openedNote) throw new Error('note-1 is not in the cache.');
  const { edit, content } = openedNote;
  return {
    save: (title: string) =>
      app.store.dispatch(endpoints.saveNote.initiate({ edit, content: { ...content, title } })),
    deleteNote: () => app.store.dispatch(endpoints.deleteNote.initiate({ edit })),
  };
}

function listSaves(app: TestApp) {
  return app.server
    .findRequests(/^PUT \/notes/)
    .map(({ route, body }) => [route, body.title, body.baseVersion]);
}

async function listTitles(app: TestApp): Promise<string[]> {
  const query = endpoints.listNotes.initiate(
    { limit: 10 },
    { subscribe: false, forceRefetch: true },
  );
  return (await app.store.dispatch(query).unwrap()).map((note) => note.title).sort();
}

/** Opens note-1 at version 5 and saves "First", whose response waits for `acknowledge`. */
async function startWithSaveInFlight() {
  const app = await startTestApp({ notes: [buildNote({ version: 5 })] });
  const firstResponse = createDeferredResponse();
  app.server.respondTo(/^PUT/, firstResponse.respond);
  const editor = await openEditor(app);
  await editor.save('First');
  await waitFor(() => expect(listSaves(app)).toHaveLength(1));
  app.server.respondTo(/^(PUT|DELETE)/, buildErrorResponse(503, 'database_unavailable'));

  async function acknowledge(response: FakeResponse): Promise<void> {
    firstResponse.resolve(response);
    await app.synchronize();
  }
  return { app, editor, acknowledge };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('coalesces the saves behind the one in flight and rebases them on its acknowledgement', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await editor.save('Second');
  await editor.save('Third');

  await acknowledge(buildSaveResponse({ version: 6 }));

  expect(listSaves(app)).toEqual([
    ['PUT /notes/note-1', 'First', 5],
    ['PUT /notes/note-1', 'Third', 6],
  ]);
});

it('repeats a save unchanged after its response was lost', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await acknowledge(NO_RESPONSE);
  await editor.save('Second');

  await jest.advanceTimersByTimeAsync(1_000);

  expect(listSaves(app)[1]).toEqual(['PUT /notes/note-1', 'First', 5]);
});

it('bases a later save of the open editor on the acknowledged one', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await acknowledge(buildSaveResponse({ version: 6 }));

  await editor.save('Second');
  await app.synchronize();

  expect(listSaves(app)[1]).toEqual(['PUT /notes/note-1', 'Second', 6]);
});

it('does not rebase on an edit that another device made after the save', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await editor.save('Second');

  await acknowledge(buildSaveResponse({ version: 9, savedVersion: 6 }));

  expect(listSaves(app)[1]).toEqual(['PUT /notes/note-1', 'Second', 6]);
});

it('continues in the copy after a conflict', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await editor.save('Second');

  await acknowledge(buildSaveResponse({ id: 'copy', version: 8, isConflictCopy: true }));

  expect(listSaves(app)[1]).toEqual(['PUT /notes/copy', 'Second', 8]);
});

it('shows both texts after a conflict', async () => {
  const { app, acknowledge } = await startWithSaveInFlight();
  await app.receive({ notes: [buildNote({ version: 7, title: 'From the tablet' })] });

  await acknowledge(buildSaveResponse({ id: 'copy', version: 8, title: 'First' }));

  expect(await listTitles(app)).toEqual(['First', 'From the tablet']);
});

it('deletes the copy, not the original, after a conflict', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await editor.deleteNote();
  await app.getSession().database.write(endUndoWindows);

  await acknowledge(buildSaveResponse({ id: 'copy', version: 8 }));

  expect(app.server.findRequests(/^DELETE/)).toMatchObject([
    { route: 'DELETE /notes/copy', params: { baseVersion: 8 } },
  ]);
});

it('keeps the version that the editor loaded when a newer one arrives', async () => {
  const app = await startTestApp({ notes: [buildNote({ version: 5 })] });
  const editor = await openEditor(app);
  await app.receive({ notes: [buildNote({ version: 7 })] });

  await editor.save('First');
  await app.synchronize();

  expect(listSaves(app)).toEqual([['PUT /notes/note-1', 'First', 5]]);
});

it('keeps the base of an unsent save when its note is reopened', async () => {
  const app = await startTestApp({ notes: [buildNote({ version: 5 })] });
  app.platform.setOnline(false);
  await (await openEditor(app)).save('First');
  await app.receive({ notes: [buildNote({ version: 7 })] });

  await (await openEditor(app)).save('Second');
  app.platform.setOnline(true);
  await app.synchronize();

  expect(listSaves(app)).toEqual([['PUT /notes/note-1', 'Second', 5]]);
});

it('keeps showing unsent text when another device deletes the note', async () => {
  const { app } = await startWithSaveInFlight();

  await app.receive({ deletions: [{ resource: 'notes', id: 'note-1', version: 7 }] });

  expect(await listTitles(app)).toEqual(['First']);
});

it('replaces a rejected save with the next one', async () => {
  const { app, editor, acknowledge } = await startWithSaveInFlight();
  await acknowledge(buildErrorResponse(422, 'validation_failed'));

  await editor.save('Shorter');

  expect(await summarizeOutbox(app.getSession().database.reader)).toEqual({
    pendingCount: 1,
    rejectedWrites: [],
  });
});

it('shows a note again when its deletion is refused for a newer edit', async () => {
  const app = await startTestApp({ notes: [buildNote({ version: 5 })] });
  app.server.respondTo(/^DELETE/, buildErrorResponse(409, 'note_changed'));
  await (await openEditor(app)).deleteNote();
  app.server.publish({ notes: [buildNote({ version: 7, title: 'From the tablet' })] });

  await app.getSession().database.write(endUndoWindows);
  await app.synchronize();

  expect(await listTitles(app)).toEqual(['From the tablet']);
});

it('creates one note when a reply is saved twice', async () => {
  const app = await startTestApp();
  const reply = { title: 'Status', bodyHtml: '<p>On track.</p>', conversationId: 'conversation-1' };

  await app.store.dispatch(endpoints.createNote.initiate(reply));
  await app.store.dispatch(endpoints.createNote.initiate(reply));

  expect(await listTitles(app)).toEqual(['Status']);
});
