import { createDeferredResponse } from '@test/fakeServer';
import { buildMailConnection, buildNote } from '@test/records';
import { startTestApp, type TestApp } from '@test/testApp';
import { waitFor } from '@testing-library/react-native';

import { notesApi } from './notesApi';
import { profileApi } from './profileApi';
import { syncApi } from './syncApi';

const FILTER = { limit: 10 };
const NOTES = ['c', 'b', 'a'].map((id) => buildNote({ id }));

async function subscribeToNotes(app: TestApp) {
  await app.store.dispatch(notesApi.endpoints.listNotes.initiate(FILTER));
  return () => notesApi.endpoints.listNotes.select(FILTER)(app.store.getState());
}

it('reruns a query after a commit to its table', async () => {
  const app = await startTestApp();
  const getQuery = await subscribeToNotes(app);

  await app.receive({ notes: NOTES });

  await waitFor(() => expect(getQuery().data).toHaveLength(3));
});

it('does not rerun a query after a commit to another table', async () => {
  const app = await startTestApp();
  const getQuery = await subscribeToNotes(app);
  const { requestId } = getQuery();

  await app.receive({ mailConnections: [buildMailConnection()] });

  expect(getQuery().requestId).toBe(requestId);
});

it('keeps the identity of the rows below a removed one', async () => {
  const app = await startTestApp({ notes: NOTES });
  const getQuery = await subscribeToNotes(app);
  const lastRow = getQuery().data?.at(-1);

  await app.receive({ deletions: [{ resource: 'notes', id: 'c', version: 2 }] });

  await waitFor(() => expect(getQuery().data).toHaveLength(2));
  expect(getQuery().data?.at(-1)).toBe(lastRow);
});

it('updates local queries while a server request is pending', async () => {
  const app = await startTestApp({ mailConnections: [buildMailConnection()] });
  app.server.respondTo('POST /mail/sync', createDeferredResponse().respond);
  const getQuery = await subscribeToNotes(app);
  void app.store.dispatch(syncApi.endpoints.syncMail.initiate());

  await app.receive({ notes: NOTES });

  await waitFor(() => expect(getQuery().data).toHaveLength(3));
});

it('tells the user when a local write fails', async () => {
  const app = await startTestApp();
  jest.spyOn(app.getSession().database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ signature: 'Alex' }));

  consoleError.mockRestore();
  expect(app.store.getState().toast.current?.tone).toBe('error');
});
