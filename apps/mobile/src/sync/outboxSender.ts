import type { Transaction } from '@/database/localDatabase';
import {
  incrementAttemptCounts,
  listOutboxWrites,
  updateOutboxWrite,
  type OutboxWrite,
} from '@/database/outbox';
import { ApiError, getErrorCode } from '@/services/apiError';
import { getBackoffDelayMs } from '@/utils/backoff';
import { coalesceRuns } from './coalesceRuns';
import type { Operation, SyncContext } from './operation';
import { acknowledgeWrite } from './outbox';
import { getDueTime, selectUnblockedWrites } from './outboxSchedule';

const MAX_CONCURRENT_WRITES = 8;

interface OutboxSenderOptions {
  operations: Operation<unknown>[];
  /** Nothing is attempted offline, so that a queued write can still be canceled. */
  isOnline: () => boolean;
  onAcknowledged: () => void;
}

export interface OutboxSender {
  /** Sends the due writes, and those that they unblock. Resolves when none is in flight. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

function getFailureFields(write: OutboxWrite, error: unknown): Partial<OutboxWrite> {
  if (error instanceof ApiError && error.isRetryable) {
    const backoffMs = getBackoffDelayMs(write.attemptCount + 1);
    return { retryAt: Date.now() + Math.max(backoffMs, error.retryAfterMs) };
  }
  return { rejectionCode: getErrorCode(error) };
}

export function createOutboxSender(
  context: SyncContext,
  { operations, isOnline, onAcknowledged }: OutboxSenderOptions,
): OutboxSender {
  const { database } = context;
  const attempts = new Map<number, Promise<void>>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendWrite(write: OutboxWrite): Promise<void> {
    const operation = operations.find(({ type }) => type === write.operationType);
    if (!operation) throw new Error(`Unknown operationType: ${write.operationType}`);

    const response = await operation.send(context, write.payload);
    await database.write(async (transaction) => {
      await acknowledgeWrite(transaction, write.id, operation.getServerChanges?.(response) ?? {});
      await operation.handleAcknowledgement?.(transaction, write.payload, response);
    });
    onAcknowledged();
  }

  /** Counting the attempt in this transaction makes it atomic with `cancelWrite`. */
  async function claimDueWrites(transaction: Transaction): Promise<OutboxWrite[]> {
    const now = Date.now();
    const writes = selectUnblockedWrites(await listOutboxWrites(transaction)).filter(
      (write) => !attempts.has(write.id),
    );
    const futureDueTimes = writes.map(getDueTime).filter((dueTime) => dueTime > now);
    clearTimeout(timer);
    if (futureDueTimes.length > 0) {
      timer = setTimeout(() => void flush(), Math.min(...futureDueTimes) - now);
    }

    const dueWrites = writes
      .filter((write) => getDueTime(write) <= now)
      .slice(0, MAX_CONCURRENT_WRITES - attempts.size);
    const dueIds = dueWrites.map((write) => write.id);
    if (dueIds.length > 0) await incrementAttemptCounts(transaction, dueIds);
    return dueWrites;
  }

  async function attemptWrite(write: OutboxWrite): Promise<void> {
    try {
      await sendWrite(write);
    } catch (error) {
      const fields = getFailureFields(write, error);
      await database.write((transaction) => updateOutboxWrite(transaction, write.id, fields));
    } finally {
      attempts.delete(write.id);
    }
    await startDueWrites();
  }

  const startDueWrites = coalesceRuns(async () => {
    if (isStopped || !isOnline()) return;
    for (const write of await database.write(claimDueWrites)) {
      attempts.set(write.id, attemptWrite(write));
    }
  });

  async function flush(): Promise<void> {
    await startDueWrites();
    while (attempts.size > 0) {
      await Promise.all(attempts.values());
      await startDueWrites();
    }
  }

  return {
    flush,
    async stop() {
      isStopped = true;
      await flush();
      clearTimeout(timer);
    },
  };
}
