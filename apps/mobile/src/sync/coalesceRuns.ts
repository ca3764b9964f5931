import { Mutex } from 'async-mutex';

/** Runs `task` one at a time. All calls made during a run share the single run that follows it. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const lock = new Mutex();
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= lock.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
