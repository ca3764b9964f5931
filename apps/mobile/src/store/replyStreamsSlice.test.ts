import type { UnknownAction } from '@reduxjs/toolkit';
import { buildDelta, buildReply } from '@test/assistantRecords';

import { signedOut } from './authenticationSlice';
import { socketEventReceived } from './connectivitySlice';
import { replyRefetched, replyStreamsSlice, selectReplyStream } from './replyStreamsSlice';

function receiveDelta(offset: number, text: string, attempt = 1) {
  return socketEventReceived(buildDelta({ offset, text, attempt }));
}

function getContent(actions: UnknownAction[], attempt = 1): string | undefined {
  const replyStreams = actions.reduce(replyStreamsSlice.reducer, []);
  return selectReplyStream({ replyStreams }, 'message-1', attempt)?.content;
}

it('joins deltas by their offset in UTF-16 code units', () => {
  expect(getContent([receiveDelta(0, 'Hi 👋'), receiveDelta(5, ' all')])).toBe('Hi 👋 all');
});

it('applies a repeated delta once', () => {
  const actions = [receiveDelta(0, 'One'), receiveDelta(3, ' two'), receiveDelta(3, ' two')];

  expect(getContent(actions)).toBe('One two');
});

it('replaces text that the server has rewritten', () => {
  expect(getContent([receiveDelta(0, 'One two'), receiveDelta(0, 'Three')])).toBe('Three');
});

it('shows nothing from after a gap', () => {
  expect(getContent([receiveDelta(0, 'One'), receiveDelta(7, ' three')])).toBe('One');
});

it('applies the deltas that arrived during a refetch', () => {
  const actions = [
    receiveDelta(3, ' two'),
    receiveDelta(7, ' three'),
    replyRefetched(buildReply({ content: 'One two' })),
  ];

  expect(getContent(actions)).toBe('One two three');
});

it('keeps refetched text that is ahead of the socket', () => {
  const actions = [
    receiveDelta(3, ' two'),
    replyRefetched(buildReply({ content: 'One two three four' })),
    receiveDelta(7, ' three'),
  ];

  expect(getContent(actions)).toBe('One two three four');
});

it('keeps a late delta of an earlier attempt out of the retry', () => {
  expect(getContent([receiveDelta(0, 'New', 2), receiveDelta(3, ' old', 1)], 2)).toBe('New');
});

it('forgets the text on sign-out', () => {
  expect(getContent([receiveDelta(0, 'One'), signedOut('requested')])).toBeUndefined();
});
