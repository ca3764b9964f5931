import { delay } from 'es-toolkit';

import { ignoreNotFound } from '@/services/apiError';
import { fetchReply, stopReply } from '@/services/chatService';
import { storeServerChanges } from '@/sync/cache';
import type { ReplyKey } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';

import { serverApi, withSession } from './baseApi';
import { replyRefetched } from './replyStreamsSlice';
import type { Session } from './types';

const MAX_STOP_REQUEST_COUNT = 8;
const STOP_RETRY_DELAY_MS = 250;

interface ReplyAttempt extends ReplyKey {
  attempt: number;
}

/** Stop bypasses the outbox, so it can arrive before the message. Returns whether it took effect. */
async function stopAttempt(
  { http, database }: Session,
  { attempt, ...key }: ReplyAttempt,
): Promise<boolean> {
  for (let requestCount = 0; requestCount < MAX_STOP_REQUEST_COUNT; requestCount += 1) {
    const reply = await ignoreNotFound(stopReply(http, key, attempt));
    if (reply && reply.attempt >= attempt) {
      await database.write((transaction) => storeServerChanges(transaction, { messages: [reply] }));
      return true;
    }
    await delay(STOP_RETRY_DELAY_MS);
  }
  return false;
}

export const chatServerApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    stopReply: build.mutation<boolean, ReplyAttempt>({ queryFn: withSession(stopAttempt) }),
    // `attempt` and `gapOffset` are part of the cache key only, so that each gap is fetched once.
    refetchReply: build.query<ChatMessage, ReplyAttempt & { gapOffset: number }>({
      queryFn: withSession(({ http }, key) => fetchReply(http, key)),
      keepUnusedDataFor: 0,
      async onQueryStarted(_key, { dispatch, queryFulfilled }) {
        // After a failure, the change feed still delivers the whole reply.
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') dispatch(replyRefetched(result.value.data));
      },
    }),
  }),
});

export const { useStopReplyMutation, useRefetchReplyQuery } = chatServerApi;
