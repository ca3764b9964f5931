import { emitAppState } from '@test/appState';
import { buildErrorResponse, createDeferredResponse } from '@test/fakeServer';
import { buildNote } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { signInTestUser, startTestApp, type TestApp } from '@test/testApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getNote } from '@/database/notes';
import { Stack } from '@/navigation/navigators';

import { NoteEditorScreen } from './NoteEditorScreen';

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function typeBody(bodyHtml: string): void {
  fireEvent.changeText(screen.getByLabelText('Note text'), bodyHtml);
}

function listSavedBodies(app: TestApp): unknown[] {
  return app.server.findRequests(/^PUT \/notes/).map(({ body }) => body.bodyHtml);
}

function BlankScreen() {
  return null;
}

/** Saves never get a response, unless the test sets one. */
async function openEditor(noteId?: string) {
  const app = await startTestApp({
    notes: [buildNote(), buildNote({ id: 'copy', isConflictCopy: true })],
  });
  app.server.respondTo(/\/notes/, createDeferredResponse().respond);
  const { navigationRef } = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="Tabs" component={BlankScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    </Stack.Navigator>,
    app,
  );
  act(() => navigationRef.navigate('NoteEditor', { noteId }));
  await advanceTime(0);
  return app;
}

async function goBack(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(100);
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves once, a second after the last keystroke', async () => {
  const app = await openEditor('note-1');
  typeBody('A');
  await advanceTime(900);
  typeBody('AB');

  await advanceTime(1_000);

  expect(listSavedBodies(app)).toEqual(['AB']);
});

it('saves on leaving', async () => {
  const app = await openEditor('note-1');
  typeBody('A');

  await goBack();

  expect(listSavedBodies(app)).toEqual(['A']);
});

it('does not create a note that was left untouched', async () => {
  const app = await openEditor();

  await goBack();

  expect(listSavedBodies(app)).toEqual([]);
});

it('retains the whole text in one note when requests time out and the app is backgrounded and killed', async () => {
  const app = await openEditor();
  typeBody('Call');
  await advanceTime(1_000);
  typeBody('Call facilities');
  await advanceTime(300);
  act(() => emitAppState('background'));
  await advanceTime(0);
  const serverNotes = new Map<string, unknown>();
  app.server.respondTo(/^PUT/, ({ route, body }) => {
    const id = route.replace('PUT /notes/', '');
    serverNotes.set(id, body.bodyHtml);
    return { data: { ...buildNote({ id, version: 2 }), savedVersion: 2 } };
  });

  await act(() => app.restart());
  await advanceTime(1_000);

  expect([...serverNotes.values()]).toEqual(['Call facilities']);
});

it('keeps unsaved text for the next sign-in when the token expires', async () => {
  const app = await openEditor('note-1');
  typeBody('Still typing');
  app.server.respondTo(/./, buildErrorResponse(401, 'invalid_token'));
  await act(() => Promise.allSettled([app.getSession().sync.pull()]));
  await advanceTime(0);
  screen.unmount();
  app.server.respondTo(/./, createDeferredResponse().respond);

  await signInTestUser(app);

  const note = await getNote(app.getSession().database.reader, 'note-1');
  expect(note?.bodyHtml).toBe('Still typing');
});

it('keeps a title over the limit in the field, with a counter', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(121));

  expect(screen.getByText('121 / 120')).toBeOnTheScreen();
});

it('asks before leaving with a title over the limit', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(121));

  await goBack();

  expect(screen.getByText('Shorten the title?')).toBeOnTheScreen();
});

it('still saves the body while the title is over the limit', async () => {
  const app = await openEditor();
  fireEvent.changeText(screen.getByLabelText('Title'), '🙂'.repeat(121));
  typeBody('Text');

  await advanceTime(1_000);

  expect(app.server.findRequests(/^PUT/)[0]?.body).toMatchObject({
    title: '🙂'.repeat(120),
    bodyHtml: 'Text',
  });
});

it('loads the edit of another device while the user has typed nothing', async () => {
  const app = await openEditor('note-1');

  await act(() => app.receive({ notes: [buildNote({ version: 2, bodyHtml: 'From the tablet' })] }));

  expect(await screen.findByDisplayValue('From the tablet')).toBeOnTheScreen();
});

it('bases the next save on the edit that it loaded from another device', async () => {
  const app = await openEditor('note-1');
  await act(() => app.receive({ notes: [buildNote({ version: 2, bodyHtml: 'From the tablet' })] }));
  await screen.findByDisplayValue('From the tablet');
  typeBody('From both');

  await advanceTime(1_000);

  expect(app.server.findRequests(/^PUT/)[0]?.body).toMatchObject({ baseVersion: 2 });
});

it('keeps typed text when another device edits the note', async () => {
  const app = await openEditor('note-1');
  typeBody('Still typing');

  await act(() => app.receive({ notes: [buildNote({ version: 2, bodyHtml: 'From the tablet' })] }));
  await advanceTime(500);

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Still typing');
});

it('says when another device deletes a note that the user has not changed', async () => {
  const app = await openEditor('note-1');

  await act(() => app.receive({ deletions: [{ resource: 'notes', id: 'note-1', version: 2 }] }));

  expect(await screen.findByText('Note not found')).toBeOnTheScreen();
});

it('keeps the editor open when another device deletes the note', async () => {
  const app = await openEditor('note-1');
  typeBody('Still typing');

  await act(() => app.receive({ deletions: [{ resource: 'notes', id: 'note-1', version: 2 }] }));
  await advanceTime(0);

  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Still typing');
});

it('removes the conflict notice on Keep', async () => {
  await openEditor('copy');
  await advanceTime(0);

  fireEvent.press(screen.getByRole('button', { name: 'Keep' }));
  await advanceTime(0);

  expect(screen.queryByText(/saved as a copy/)).toBeNull();
});

it('says when the note does not exist', async () => {
  await openEditor('missing');

  expect(screen.getByText('Note not found')).toBeOnTheScreen();
});
