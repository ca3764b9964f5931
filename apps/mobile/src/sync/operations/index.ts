import type { Operation } from '../operation';
import { updateProfileOperation } from './profile';

/** Every operation that the outbox can send. */
export const operations: Operation<unknown>[] = [updateProfileOperation];
