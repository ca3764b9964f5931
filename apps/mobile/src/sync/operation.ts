import type { AxiosInstance } from 'axios';

import type { LocalDatabase, Transaction } from '@/database/localDatabase';
import type { PlatformServices } from '@/platform/types';
import type { LocalChange, ServerChanges } from '@/types/feed';

export interface SyncContext {
  database: LocalDatabase;
  http: AxiosInstance;
  platform: PlatformServices;
}

/** One kind of outbox write. `Payload` is stored as JSON, so it must survive an app update. */
export interface Operation<Payload, Response = unknown> {
  /** Unique among the operations of `operations/index.ts`, and stored with each write. */
  type: string;
  /** Names the write for the user if the server rejects it, for example `Save note “Plan”`. */
  describe(payload: Payload): string;
  /** Writes that share a key, such as `note:<id>`, are sent one at a time, in order. */
  getEntityKeys(payload: Payload): string[];
  /** What screens show until the server has applied the write. */
  getLocalChanges(payload: Payload): LocalChange[];
  /** Must be idempotent: it is called again after a lost response or a restart. */
  send(context: SyncContext, payload: Payload): Promise<Response>;
  /** The records in `response`. Without them, the local changes last until the next feed read. */
  getServerChanges?(response: Response): ServerChanges;
  /** Runs in the transaction that removes the write from the outbox. */
  handleAcknowledgement?(
    transaction: Transaction,
    payload: Payload,
    response: Response,
  ): Promise<void>;
}
