import type { Operation } from '../operation';
import { createMemoryOperation, deleteMemoryOperation, updateMemoryOperation } from './memories';

export const assistantOperations: Operation<unknown>[] = [
  createMemoryOperation,
  updateMemoryOperation,
  deleteMemoryOperation,
];
