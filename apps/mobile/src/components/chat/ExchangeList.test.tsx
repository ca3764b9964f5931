import { buildDelta, buildMessage, buildReply } from '@test/assistantRecords';
import { FakeSocket } from '@test/fakeSocket';
import { openReply } from '@test/renderAssistantScreen';
import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/common/Text';

// Every part of the screen renders a `Text`, so its calls show which parts rendered.
jest.mock('@/components/common/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/common/Text').Text),
}));

const EARLIER_EXCHANGE = [
  buildMessage({ id: 'message-0', createdAt: '2026-01-12T08:00:00.000Z', content: 'Hello' }),
  buildReply({ id: 'reply-0', createdAt: '2026-01-12T08:00:00.001Z', replyToId: 'message-0' }),
];

function emitDelta(offset: number, text: string) {
  return act(async () => FakeSocket.getLatest().emit(buildDelta({ offset, text })));
}

it('renders only the activity line and the last paragraph of its own row for a token', async () => {
  await openReply({ status: 'sending', content: '' }, { messages: EARLIER_EXCHANGE });
  const streamedText = 'First paragraph.\n\nSecond';
  await emitDelta(0, streamedText);
  await screen.findByText('Approve the budget.');
  await screen.findByRole('heading', { name: 'Lisbon status update' });
  jest.mocked(Text).mockClear();

  await emitDelta(streamedText.length, ' paragraph.');

  expect(screen.getByText('Second paragraph.')).toBeOnTheScreen();
  expect(Text).toHaveBeenCalledTimes(2);
});
