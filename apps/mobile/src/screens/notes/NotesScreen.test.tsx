import { buildErrorResponse } from '@test/fakeServer';
import { buildConversation, buildNote } from '@test/records';
import { renderWithProviders } from '@test/renderWithProviders';
import { launchTestApp, signInTestUser, startTestApp } from '@test/testApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ToastHost } from '@/components/common/ToastHost';

import { NotesScreen } from './NotesScreen';

const RECORDS = {
  conversations: [buildConversation()],
  notes: [
    buildNote({
      id: 'b',
      title: 'Rollout',
      bodyHtml: '<p>Tomás is 100% sure.</p>',
      conversationId: 'conversation-1',
    }),
    buildNote({ id: 'a', title: 'Offsite', bodyHtml: '<p>Half a day.</p>' }),
  ],
};

async function renderNotes() {
  const app = await startTestApp(RECORDS);
  renderWithProviders(
    <>
      <NotesScreen />
      <ToastHost />
    </>,
    app,
  );
  await screen.findByText('Offsite');
  return app;
}

function waitForTitles(expectedTitles: string[]) {
  return waitFor(() =>
    expect(screen.queryAllByText(/^(Rollout|Offsite)$/).map((text) => text.props.children)).toEqual(
      expectedTitles,
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['TOMAS', ' sure  rollout ', '%'])(
  'finds a note by the search text "%s"',
  async (searchText) => {
    await renderNotes();

    fireEvent.changeText(screen.getByLabelText('Search notes'), searchText);

    await waitForTitles(['Rollout']);
  },
);

it('says when no note matches', async () => {
  await renderNotes();

  fireEvent.changeText(screen.getByLabelText('Search notes'), '<p>');

  expect(await screen.findByText('No matching notes')).toBeOnTheScreen();
});

it('filters by conversation', async () => {
  await renderNotes();

  fireEvent.press(screen.getByRole('radio', { name: 'Lisbon status update' }));

  await waitForTitles(['Rollout']);
});

it('shows all notes again when the selected conversation is deleted', async () => {
  const app = await renderNotes();
  fireEvent.press(screen.getByRole('radio', { name: 'Lisbon status update' }));
  await waitForTitles(['Rollout']);

  await act(() =>
    app.receive({ deletions: [{ resource: 'conversations', id: 'conversation-1', version: 2 }] }),
  );

  await waitForTitles(['Rollout', 'Offsite']);
});

it('restores a deleted note on Undo', async () => {
  await renderNotes();
  fireEvent(screen.getByRole('button', { name: /^Offsite/ }), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await waitForTitles(['Rollout']);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  await waitForTitles(['Rollout', 'Offsite']);
});

it('offers Retry instead of the empty state when the first load fails', async () => {
  const app = await launchTestApp();
  app.server.respondTo('GET /changes', buildErrorResponse(500, 'internal_error'));
  await signInTestUser(app);

  renderWithProviders(<NotesScreen />, app);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
