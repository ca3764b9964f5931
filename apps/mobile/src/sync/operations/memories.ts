import { ignoreNotFound } from '@/services/apiError';
import { deleteMemory, patchMemory, postMemory } from '@/services/memoriesService';
import type { Memory } from '@/types/feed';

import type { Operation } from '../operation';

export type MemoryFact = Pick<Memory, 'id' | 'fact'>;

export const createMemoryOperation: Operation<MemoryFact & { createdAt: string }, Memory | null> = {
  type: 'createMemory',
  describe: ({ fact }) => `Remember “${fact}”`,
  getEntityKeys: ({ id }) => [`memory:${id}`],
  getLocalChanges: ({ id, fact, createdAt }) => [
    {
      resource: 'memories',
      id,
      type: 'insert',
      record: {
        id,
        version: 0,
        fact,
        quotation: null,
        sourceConversationId: null,
        createdAt,
        updatedAt: createdAt,
      },
    },
  ],
  send: ({ http }, { id, fact }) => ignoreNotFound(postMemory(http, { id, fact })),
  getServerChanges: (memory) => ({ memories: memory ? [memory] : [] }),
};

/** A 404 is a rejection, so that an edit to a memory that was deleted elsewhere stays visible. */
export const updateMemoryOperation: Operation<MemoryFact, Memory> = {
  type: 'updateMemory',
  describe: ({ fact }) => `Change a memory to “${fact}”`,
  getEntityKeys: ({ id }) => [`memory:${id}`],
  getLocalChanges: ({ id, fact }) => [
    { resource: 'memories', id, type: 'update', fields: { fact, quotation: null } },
  ],
  send: ({ http }, { id, fact }) => patchMemory(http, id, fact),
  getServerChanges: (memory) => ({ memories: [memory] }),
};

export const deleteMemoryOperation: Operation<MemoryFact> = {
  type: 'deleteMemory',
  describe: ({ fact }) => `Forget “${fact}”`,
  getEntityKeys: ({ id }) => [`memory:${id}`],
  getLocalChanges: ({ id }) => [{ resource: 'memories', id, type: 'delete' }],
  send: ({ http }, { id }) => ignoreNotFound(deleteMemory(http, id)),
};
