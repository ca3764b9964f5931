import type { OutboxWrite } from '@/database/outbox';

/** The writes that no earlier write of the same entity holds back, without the rejected ones. */
export function selectUnblockedWrites(writes: OutboxWrite[]): OutboxWrite[] {
  const busyKeys = new Set<string>();
  return writes.filter((write) => {
    const isBlocked = write.entityKeys.some((key) => busyKeys.has(key));
    write.entityKeys.forEach((key) => busyKeys.add(key));
    return !isBlocked && write.rejectionCode === null;
  });
}

export function getDueTime(write: OutboxWrite): number {
  return Math.max(write.notBefore, write.retryAt);
}
