import type { Operation } from '../operation';
import { assistantOperations } from './assistant';
import { composeOperations } from './compose';
import { mailOperations } from './mail';
import { notesOperations } from './notes';
import { updateProfileOperation } from './profile';

/** Every operation that the outbox can send. */
export const operations: Operation<unknown>[] = [
  ...assistantOperations,
  ...composeOperations,
  ...mailOperations,
  ...notesOperations,
  updateProfileOperation,
];
