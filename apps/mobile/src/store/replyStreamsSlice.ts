import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReplyActivity } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';
import type { ReplyDeltaEvent } from '@/types/socket';

import { signedOut } from './authenticationSlice';
import { socketEventReceived } from './connectivitySlice';

const MAX_STREAM_COUNT = 20;

/** The text of one attempt while it is written. The cached reply takes over once it has ended. */
export interface ReplyStream {
  replyToId: string;
  attempt: number;
  content: string;
  activities: ReplyActivity[];
  /** The deltas after a gap, which apply once the reply has been refetched. */
  bufferedDeltas: ReplyDeltaEvent[];
}

function findStream(streams: ReplyStream[], replyToId: string | null, attempt: number) {
  return streams.find((stream) => stream.replyToId === replyToId && stream.attempt === attempt);
}

function applyDelta(stream: ReplyStream, delta: ReplyDeltaEvent): void {
  if (delta.offset > stream.content.length) {
    stream.bufferedDeltas.push(delta);
    return;
  }
  stream.activities = delta.activities;
  // A refetch can be ahead of the socket, and its text must not be cut back.
  if (!stream.content.startsWith(delta.text, delta.offset)) {
    stream.content = stream.content.slice(0, delta.offset) + delta.text;
  }
}

export const replyStreamsSlice = createSlice({
  name: 'replyStreams',
  initialState: [] as ReplyStream[],
  reducers: {
    replyRefetched(streams, { payload: reply }: PayloadAction<ChatMessage>) {
      const stream = findStream(streams, reply.replyToId, reply.attempt);
      if (!stream) return;
      stream.content = reply.content;
      stream.activities = reply.activities;
      for (const delta of stream.bufferedDeltas.splice(0)) applyDelta(stream, delta);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(socketEventReceived, (streams, { payload: event }) => {
      if (event.type !== 'reply_delta') return;
      const { replyToId, attempt } = event;
      let stream = findStream(streams, replyToId, attempt);
      if (!stream) {
        stream = { replyToId, attempt, content: '', activities: [], bufferedDeltas: [] };
        streams.unshift(stream);
        streams.splice(MAX_STREAM_COUNT);
      }
      applyDelta(stream, event);
    });
    builder.addCase(signedOut, () => []);
  },
  selectors: { selectReplyStream: findStream },
});

export const { replyRefetched } = replyStreamsSlice.actions;
export const { selectReplyStream } = replyStreamsSlice.selectors;
