import { SEND_ROUTE, buildDelta, buildReply } from '@test/assistantRecords';
import { buildErrorResponse, createDeferredResponse } from '@test/fakeServer';
import { FakeSocket } from '@test/fakeSocket';
import { openReply } from '@test/renderAssistantScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ReplyDeltaEvent } from '@/types/socket';

const REPLY_ROUTE = 'GET /chats/conversation-1/messages/message-1/reply';
const STOP_ROUTE = 'POST /chats/conversation-1/messages/message-1/reply/stop';
const UNFINISHED = { status: 'sending', content: '' } as const;
const STOPPED_REPLY = buildReply({ version: 2, content: 'One', isStopped: true });

function emitDelta(fields: Partial<ReplyDeltaEvent>) {
  return act(async () => FakeSocket.getLatest().emit(buildDelta(fields)));
}

it('shows the typing state before the first delta', async () => {
  await openReply(UNFINISHED);

  expect(screen.getByLabelText('Your assistant is typing')).toBeOnTheScreen();
});

it('shows what the assistant is doing', async () => {
  await openReply(UNFINISHED);

  await emitDelta({ activities: ['search_mail', 'search_notes'] });

  expect(screen.getByText('Searching your notes…')).toBeOnTheScreen();
});

it('refetches the reply after a gap in the deltas', async () => {
  const { app } = await openReply(UNFINISHED);
  app.server.respondTo(REPLY_ROUTE, { data: buildReply({ ...UNFINISHED, content: 'One two' }) });
  await emitDelta({ offset: 0, text: 'One' });

  await emitDelta({ offset: 7, text: ' three' });

  expect(await screen.findByText('One two three')).toBeOnTheScreen();
  expect(app.server.findRequests(REPLY_ROUTE)).toHaveLength(1);
});

it('ignores a delta that arrives after the whole reply', async () => {
  await openReply({ content: 'One two' });

  await emitDelta({ offset: 0, text: 'One' });

  expect(screen.getByText('One two')).toBeOnTheScreen();
});

it('stops a reply while its request is still in the outbox', async () => {
  const { app } = await openReply({ status: 'failed' });
  app.server.respondTo(SEND_ROUTE, createDeferredResponse().respond);
  app.server.respondTo(STOP_ROUTE, { data: { ...STOPPED_REPLY, attempt: 2 } });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Stop' }));

  expect(await screen.findByText('You stopped this reply.')).toBeOnTheScreen();
});

it('repeats a Stop that arrived before its message', async () => {
  const { app } = await openReply(UNFINISHED);
  app.server.respondTo(STOP_ROUTE, () =>
    app.server.findRequests(STOP_ROUTE).length === 1
      ? buildErrorResponse(404, 'not_found')
      : { data: STOPPED_REPLY },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(await screen.findByText('You stopped this reply.')).toBeOnTheScreen();
});

it('reports a Stop that failed', async () => {
  const { app } = await openReply(UNFINISHED);
  app.server.respondTo(STOP_ROUTE, buildErrorResponse(500, 'internal_error'));

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(await screen.findByText(/Couldn’t stop the reply/)).toBeOnTheScreen();
});
