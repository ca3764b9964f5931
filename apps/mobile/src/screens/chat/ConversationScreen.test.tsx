import { SEND_ROUTE, answerMessage } from '@test/assistantRecords';
import { NO_RESPONSE, buildErrorResponse } from '@test/fakeServer';
import { buildProfile } from '@test/records';
import { openReply, renderConversation } from '@test/renderAssistantScreen';
import { type TestApp, startTestApp } from '@test/testApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listOutboxWrites } from '@/database/outbox';
import type { ServerChanges } from '@/types/feed';

async function openNewChat(records: ServerChanges = {}) {
  const app = await startTestApp(records);
  app.server.respondTo(SEND_ROUTE, answerMessage);
  const navigationRef = await renderConversation(app);
  return { app, navigationRef };
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ask anything'), text);
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function sendMessage(text: string) {
  typeMessage(text);
  await pressButton('Send');
}

function listSentBodies(app: TestApp) {
  return app.server.findRequests(SEND_ROUTE).map((request) => request.body);
}

it('sends a starter prompt with one tap', async () => {
  const { app } = await openNewChat();

  await pressButton('Draft a status update');

  await screen.findByText('Noted.');
  expect(listSentBodies(app)).toMatchObject([{ content: 'Draft a status update' }]);
});

it('sends a starter prompt once after a double tap', async () => {
  const { app } = await openNewChat();
  act(() => app.platform.setOnline(false));
  const prompt = await screen.findByRole('button', { name: 'Draft a status update' });

  fireEvent.press(prompt);
  fireEvent.press(prompt);

  await screen.findAllByText('Sends when you’re online');
  expect(await listOutboxWrites(app.getSession().database.reader)).toHaveLength(1);
});

it('hides the starter prompts once the user has typed', async () => {
  await openNewChat();

  await act(async () => typeMessage('Half a thought'));

  expect(screen.queryByRole('button', { name: 'Draft a status update' })).toBeNull();
});

it('sends the initial prompt once, with its meeting', async () => {
  const app = await startTestApp();
  app.server.respondTo(SEND_ROUTE, answerMessage);

  await renderConversation(app, { initialPrompt: 'Prepare me', eventId: 'event-1' });

  await screen.findByText('Noted.');
  expect(listSentBodies(app)).toMatchObject([{ content: 'Prepare me', eventId: 'event-1' }]);
});

it('marks a message that was written while memory building was paused', async () => {
  const { app } = await openNewChat({ profiles: [buildProfile({ memoryEnabled: false })] });

  await sendMessage('I manage Lisbon');

  await screen.findByText('Noted.');
  expect(listSentBodies(app)).toMatchObject([{ isMemoryPaused: true }]);
});

it('does not send blank text', async () => {
  await openNewChat();

  typeMessage(' \n ');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

it('stops a message of 8,001 characters in the field, with a counter', async () => {
  await openNewChat();
  const text = 'a'.repeat(8_001);

  typeMessage(text);

  expect(await screen.findByText('8,001 / 8,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue(text);
});

it('accepts 8,000 emoji', async () => {
  await openNewChat();

  typeMessage('👋'.repeat(8_000));

  expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
});

it('restores the unsent text of a new chat', async () => {
  const { navigationRef } = await openNewChat();
  typeMessage('Half a thought');

  await act(async () => navigationRef.goBack());
  await act(async () => navigationRef.navigate('Conversation'));

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('sends messages that were written offline in order', async () => {
  const { app } = await openNewChat();
  act(() => app.platform.setOnline(false));
  await sendMessage('First');
  await sendMessage('Second');
  await waitFor(() => expect(screen.getAllByText('Sends when you’re online').length).toBe(2));

  act(() => app.platform.setOnline(true));

  await waitFor(() => expect(screen.getAllByText('Noted.').length).toBe(2));
  expect(listSentBodies(app)).toMatchObject([{ content: 'First' }, { content: 'Second' }]);
});

it('repeats the same message and attempt after a lost response', async () => {
  const { app } = await openNewChat();
  app.server.respondTo(SEND_ROUTE, (request) =>
    listSentBodies(app).length === 1 ? NO_RESPONSE : answerMessage(request),
  );

  await sendMessage('Hello');

  await screen.findByText('Noted.');
  const [firstBody, secondBody] = listSentBodies(app);
  expect(secondBody).toEqual(firstBody);
});

it('keeps a rejected message on screen, with Retry', async () => {
  const { app } = await openNewChat();
  app.server.respondTo(SEND_ROUTE, buildErrorResponse(422, 'validation_failed'));
  await sendMessage('Hello');
  await screen.findByText('This message wasn’t sent.');
  app.server.respondTo(SEND_ROUTE, answerMessage);

  await pressButton('Retry');

  expect(await screen.findByText('Noted.')).toBeOnTheScreen();
});

it('shows a message as waiting while an earlier one is rejected', async () => {
  const { app } = await openNewChat();
  app.server.respondTo(SEND_ROUTE, buildErrorResponse(422, 'validation_failed'));
  await sendMessage('First');
  await screen.findByText('This message wasn’t sent.');

  await sendMessage('Second');

  expect(await screen.findByText('Waiting for an earlier message')).toBeOnTheScreen();
});

it.each([
  ['model_timeout', /took too long/],
  ['model_rate_limited', /is busy/],
  ['model_content_filtered', /content filter/],
  ['model_output_truncated', /cut off/],
  ['model_output_invalid', /couldn’t answer/],
])('explains the failure %s', async (errorCode, expectedMessage) => {
  await openReply({ status: 'failed', errorCode });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('retries a failed reply as the next attempt of the same message', async () => {
  const { app } = await openReply({ status: 'failed', errorCode: 'model_timeout' });
  app.server.respondTo(SEND_ROUTE, answerMessage);

  await pressButton('Retry');

  await screen.findByText('Noted.');
  expect(listSentBodies(app)).toMatchObject([{ id: 'message-1', attempt: 2 }]);
});

it('shows a new title while offline', async () => {
  const { app } = await openReply({});
  act(() => app.platform.setOnline(false));
  await pressButton('More actions');
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), ' Budget ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
});

it('stops a title of 121 characters in the field', async () => {
  await openReply({});
  await pressButton('More actions');
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(121));
  await pressButton('Save');

  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
});

it('says so when another device deletes the conversation', async () => {
  const { app } = await openReply({});

  await act(() =>
    app.receive({ deletions: [{ resource: 'conversations', id: 'conversation-1', version: 2 }] }),
  );

  expect(await screen.findByText('This conversation was deleted')).toBeOnTheScreen();
});

it('says so when a conversation that began with an initial prompt is deleted', async () => {
  const app = await startTestApp();
  app.server.respondTo(SEND_ROUTE, answerMessage);
  await renderConversation(app, { initialPrompt: 'Plan my day' });
  await screen.findByText('Noted.');
  const [, , id = ''] = app.server.findRequests(SEND_ROUTE)[0]?.route.split('/') ?? [];

  await act(() => app.receive({ deletions: [{ resource: 'conversations', id, version: 101 }] }));

  expect(await screen.findByText('This conversation was deleted')).toBeOnTheScreen();
});
