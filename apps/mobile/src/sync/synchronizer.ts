import { getTableName } from 'drizzle-orm';

import { LAST_MAIL_SYNC_AT } from '@/constants/mailStoredValues';
import { getMailConnection } from '@/database/mailConnections';
import { outbox } from '@/database/schema/sync';
import { setStoredValue } from '@/database/storedValues';
import { connectSocket } from '@/services/socketClient';
import { requestMailSync } from '@/services/syncService';
import type { SocketEvent } from '@/types/socket';
import { getBackoffDelayMs } from '@/utils/backoff';

import { pullChanges } from './changeFeed';
import { coalesceRuns } from './coalesceRuns';
import { createBodyPrefetcher } from './mailBodies';
import type { SyncContext } from './operation';
import { operations } from './operations';
import { createOutboxSender } from './outboxSender';
import { reportTimeZone } from './timeZone';

const MAIL_SYNC_INTERVAL_MS = 15 * 60_000;

export interface SynchronizerOptions {
  token: string;
  isOnline: () => boolean;
  onPullSettled: (outcome: { hasFailed: boolean }) => void;
  onSocketEvent: (event: SocketEvent) => void;
}

export interface Synchronizer {
  /** Reads the change feed to its end. */
  pull(): Promise<void>;
  /** While live, pulls after a backoff, and again after each failure. */
  schedulePull(): void;
  /** Has the server fetch new mail, if a mailbox is connected, then reads the change feed. */
  syncMail(): Promise<void>;
  flushOutbox(): Promise<void>;
  /** Live means in the foreground with a network: the socket is open and mail syncs periodically. */
  setLive(isLive: boolean): void;
  stop(): Promise<void>;
}

export function createSynchronizer(
  context: SyncContext,
  options: SynchronizerOptions,
): Synchronizer {
  const { database, http, platform } = context;
  const { token, isOnline, onPullSettled, onSocketEvent } = options;
  let stopLiveUpdates: (() => void) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const sender = createOutboxSender(context, { operations, isOnline, onAcknowledged: requestPull });
  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.includes(getTableName(outbox))) void sender.flush();
  });

  const prefetchBodies = coalesceRuns(createBodyPrefetcher(context));

  const pull = coalesceRuns(async () => {
    clearTimeout(retryTimer);
    try {
      await pullChanges(context);
      failureCount = 0;
      void Promise.allSettled([prefetchBodies()]);
    } catch (error) {
      failureCount += 1;
      schedulePull();
      throw error;
    } finally {
      onPullSettled({ hasFailed: failureCount > 0 });
    }
  });

  function requestPull(): void {
    void Promise.allSettled([pull()]);
  }

  function schedulePull(): void {
    if (!stopLiveUpdates) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(requestPull, getBackoffDelayMs(Math.max(failureCount, 1)));
  }

  async function syncMail(): Promise<void> {
    const connection = await getMailConnection(database.reader);
    try {
      if (connection?.status === 'connected' || connection?.status === 'error') {
        await requestMailSync(http);
        await database.write((transaction) =>
          setStoredValue(transaction, LAST_MAIL_SYNC_AT, Date.now()),
        );
      }
    } finally {
      await pull();
    }
  }

  /** A failure needs no handling here: the next interval or foregrounding tries again. */
  function refreshAll(): void {
    void Promise.allSettled([pull().then(syncMail), reportTimeZone(context)]);
  }

  function startLiveUpdates(): () => void {
    const disconnect = connectSocket({
      apiUrl: platform.apiUrl,
      token,
      onEvent: (event) => {
        // `ready` also pulls, for the changes announced while the socket was closed.
        if (event.type !== 'reply_delta') requestPull();
        onSocketEvent(event);
      },
      // The pull's outcome tells an unreachable server from a revoked token or a removed member.
      onDisconnect: requestPull,
    });
    const interval = setInterval(refreshAll, MAIL_SYNC_INTERVAL_MS);
    refreshAll();

    return () => {
      disconnect();
      clearInterval(interval);
      clearTimeout(retryTimer);
    };
  }

  function setLive(isLive: boolean): void {
    if (isLive) {
      stopLiveUpdates ??= startLiveUpdates();
    } else {
      stopLiveUpdates?.();
      stopLiveUpdates = null;
    }
  }

  return {
    pull,
    schedulePull,
    syncMail,
    flushOutbox: sender.flush,
    setLive,
    async stop() {
      setLive(false);
      unsubscribe();
      await sender.stop();
    },
  };
}
