import type { Operation } from '../operation';
import {
  deleteConversationOperation,
  renameConversationOperation,
  sendMessageOperation,
} from './chat';
import { createMemoryOperation, deleteMemoryOperation, updateMemoryOperation } from './memories';
import { acceptProposalOperation } from './proposals';

export const assistantOperations: Operation<unknown>[] = [
  sendMessageOperation,
  renameConversationOperation,
  deleteConversationOperation,
  acceptProposalOperation,
  createMemoryOperation,
  updateMemoryOperation,
  deleteMemoryOperation,
];
