import { listOutboxWrites, type OutboxWrite } from '@/database/outbox';
import { profiles } from '@/database/schema/account';
import { memories } from '@/database/schema/assistant';
import { emails } from '@/database/schema/mail';
import { notes } from '@/database/schema/notes';
import type { AppStore } from '@/store';
import { signIn } from '@/store/session';
import type { OpenedNote } from '@/sync/noteWrites';

import { createFakePlatform, type FakePlatform } from '../fakePlatform';
import { getStoreSession, killApp, launchStore } from '../testApp';
import { API_URL, type Member, type Snapshot, sortById } from './server';

/** One phone: the app's real store, SQLite cache, outbox and change feed. */
export class Device {
  /** The note editor that is open, with its latest text. */
  editor: OpenedNote | null = null;
  /** The deletion that the Undo toast would cancel. */
  undoableDeletion: { writeId: number; words: string[] } | null = null;

  private constructor(
    readonly platform: FakePlatform,
    public store: AppStore,
  ) {}

  static async signIn({ token, profile }: Member): Promise<Device> {
    const platform = createFakePlatform({ apiUrl: API_URL });
    const store = await launchStore(platform);
    await store.dispatch(signIn({ token, user: profile, isFirstSignIn: false }));
    return new Device(platform, store);
  }

  async restart(): Promise<void> {
    await this.kill();
    this.editor = null;
    this.undoableDeletion = null;
    this.store = await launchStore(this.platform);
  }

  kill(): Promise<void> {
    return killApp(this.store);
  }

  /** What a `changes_available` event does. */
  startPull(): void {
    void Promise.allSettled([getStoreSession(this.store).sync.pull()]);
  }

  listOutboxWrites(): Promise<OutboxWrite[]> {
    return listOutboxWrites(getStoreSession(this.store).database.reader);
  }

  /** Reads the tables that the screens read. */
  async readSnapshot(): Promise<Snapshot> {
    const { reader } = getStoreSession(this.store).database;
    const getRecords = <Item extends { id: string }>(rows: { record: Item }[]) =>
      sortById(rows.map((row) => row.record));
    return {
      emails: getRecords(await reader.select().from(emails)),
      memories: getRecords(await reader.select().from(memories)),
      notes: getRecords(await reader.select().from(notes)),
      profiles: getRecords(await reader.select().from(profiles)),
    };
  }
}
