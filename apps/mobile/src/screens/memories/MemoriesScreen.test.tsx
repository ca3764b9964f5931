import { buildMemory } from '@test/assistantRecords';
import { buildConversation } from '@test/records';
import { renderMemories } from '@test/renderAssistantScreen';
import { startTestApp } from '@test/testApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const FACT = 'Manages the Lisbon rollout';

async function openMemories() {
  const app = await startTestApp({
    conversations: [buildConversation()],
    memories: [
      buildMemory({ fact: FACT, sourceConversationId: 'conversation-1' }),
      buildMemory({ id: 'memory-2', fact: 'Works with Tomás' }),
    ],
  });
  const navigationRef = await renderMemories(app);
  await screen.findByText(FACT);
  return { app, navigationRef };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function saveText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Memory'), text);
  pressButton('Save');
}

it('searches without case or accents', async () => {
  await openMemories();

  fireEvent.changeText(screen.getByLabelText('Search memories'), 'TOMAS');

  await waitFor(() => expect(screen.queryByText(FACT)).not.toBeOnTheScreen());
  expect(screen.getByText('Works with Tomás')).toBeOnTheScreen();
});

it('adds a pasted fact as one line', async () => {
  const { app } = await openMemories();
  pressButton('Add memory');

  saveText(' Prefers\n short emails ');

  await waitFor(() =>
    expect(app.server.findRequests('POST /memories')[0]?.body.fact).toBe('Prefers short emails'),
  );
});

it('stops a fact of 301 characters in the field', async () => {
  await openMemories();
  pressButton('Add memory');

  saveText('a'.repeat(301));

  expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
});

it('shows an edit while offline', async () => {
  const { app } = await openMemories();
  act(() => app.platform.setOnline(false));
  pressButton(`Edit: ${FACT}`);

  saveText('Manages the Porto rollout');

  expect(await screen.findByText('Manages the Porto rollout')).toBeOnTheScreen();
});

it('restores a deleted fact on Undo', async () => {
  await openMemories();
  pressButton(`Delete: ${FACT}`);
  await waitFor(() => expect(screen.queryByText(FACT)).not.toBeOnTheScreen());

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText(FACT)).toBeOnTheScreen();
});

it('pauses memory building', async () => {
  const { app } = await openMemories();

  fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() =>
    expect(app.server.findRequests('PATCH /me').at(-1)?.body).toEqual({ memoryEnabled: false }),
  );
});

it('opens the source conversation', async () => {
  const { navigationRef } = await openMemories();

  fireEvent.press(screen.getByRole('link', { name: /^From Lisbon status update/ }));

  await screen.findByRole('heading', { name: 'Lisbon status update' });
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ conversationId: 'conversation-1' });
});
