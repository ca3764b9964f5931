import { randomUUID } from 'expo-crypto';

import { countMemories, listMemories } from '@/database/memories';
import { conversations, memories } from '@/database/schema/assistant';
import {
  createMemoryOperation,
  deleteMemoryOperation,
  type MemoryFact,
  updateMemoryOperation,
} from '@/sync/operations/memories';
import { enqueueWrite } from '@/sync/outbox';
import type { MemoryFilter, MemoryListItem } from '@/types/memories';

import { createLocalQuery, localApi, withTransaction } from './baseApi';
import { UNDO_WINDOW_MS } from './toasts';

export const memoriesApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listMemories: build.query<MemoryListItem[], MemoryFilter>(
      createLocalQuery([memories, conversations], listMemories),
    ),
    countMemories: build.query<number, void>(createLocalQuery([memories], countMemories)),
    createMemory: build.mutation<number, string>({
      queryFn: withTransaction((transaction, fact) =>
        enqueueWrite(transaction, createMemoryOperation, {
          id: randomUUID(),
          fact,
          createdAt: new Date().toISOString(),
        }),
      ),
    }),
    updateMemory: build.mutation<number, MemoryFact>({
      queryFn: withTransaction((transaction, memory) =>
        enqueueWrite(transaction, updateMemoryOperation, memory),
      ),
    }),
    deleteMemory: build.mutation<number, MemoryFact>({
      queryFn: withTransaction((transaction, memory) =>
        enqueueWrite(transaction, deleteMemoryOperation, memory, { undoWindowMs: UNDO_WINDOW_MS }),
      ),
    }),
  }),
});

export const {
  useListMemoriesQuery,
  useCountMemoriesQuery,
  useCreateMemoryMutation,
  useUpdateMemoryMutation,
  useDeleteMemoryMutation,
} = memoriesApi;
