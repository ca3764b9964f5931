import { buildErrorResponse, NO_RESPONSE } from '@test/fakeServer';
import { buildEmail, buildNote, buildProfile } from '@test/records';
import { launchTestApp, signInTestUser, startTestApp, type TestApp } from '@test/testApp';

import { getEmail } from '@/database/emails';
import { countNotes, getNote } from '@/database/notes';
import { listOutboxWrites } from '@/database/outbox';
import { getProfile } from '@/database/profiles';
import { getStoredValue } from '@/database/storedValues';
import { profileApi } from '@/store/profileApi';
import type { ServerChanges } from '@/types/feed';

import { storeServerChanges } from './cache';
import { IS_CACHE_LOADED } from './changeFeed';

function readNote(app: TestApp, noteId = 'note-1') {
  return getNote(app.getSession().database.reader, noteId);
}

function storeDirectResponse(app: TestApp, changes: ServerChanges): Promise<void> {
  return app.getSession().database.write((transaction) => storeServerChanges(transaction, changes));
}

async function changeSignatureOffline(app: TestApp): Promise<void> {
  app.platform.setOnline(false);
  await app.store.dispatch(profileApi.endpoints.updateProfile.initiate({ signature: 'Alex' }));
}

/** Refuses the stored cursor, and answers the reload with `changes`. */
function expireCursor(app: TestApp, changes: ServerChanges): void {
  app.server.respondTo('GET /changes', ({ params }) => {
    if (params.cursor === null)
      return { data: { ...changes, nextCursor: 'reloaded', hasMore: false } };
    if (params.cursor === 'reloaded') return { data: { nextCursor: 'reloaded', hasMore: false } };
    return buildErrorResponse(410, 'cursor_expired');
  });
}

describe('storing', () => {
  it('replaces a record with its newer version', async () => {
    const app = await startTestApp({ notes: [buildNote({ version: 1 })] });

    await app.receive({ notes: [buildNote({ version: 2, title: 'Newer' })] });

    expect((await readNote(app))?.title).toBe('Newer');
  });

  it('ignores a late response with an older version', async () => {
    const app = await startTestApp({ notes: [buildNote({ version: 2, title: 'Newer' })] });

    await storeDirectResponse(app, { notes: [buildNote({ version: 1 })] });

    expect((await readNote(app))?.title).toBe('Newer');
  });

  it('does not let a late response restore a deleted record', async () => {
    const app = await startTestApp({ notes: [buildNote({ version: 1 })] });
    await app.receive({ deletions: [{ resource: 'notes', id: 'note-1', version: 3 }] });

    await storeDirectResponse(app, { notes: [buildNote({ version: 2 })] });

    expect(await readNote(app)).toBeNull();
  });

  it.each([2, 3])(
    'keeps a record that was created again at version %i after a deletion at 2',
    async (version) => {
      const app = await startTestApp({ notes: [buildNote({ version: 1 })] });

      await app.receive({
        deletions: [{ resource: 'notes', id: 'note-1', version: 2 }],
        notes: [buildNote({ version })],
      });

      expect((await readNote(app))?.version).toBe(version);
    },
  );

  it('stores a response that is larger than one batch', async () => {
    const app = await startTestApp();
    const notes = Array.from({ length: 1_200 }, (_, index) => buildNote({ id: `note-${index}` }));

    await storeDirectResponse(app, { notes });

    expect(await countNotes(app.getSession().database.reader)).toBe(1_200);
  });

  it('overlays a pending field on a newer server record', async () => {
    const app = await startTestApp();
    await changeSignatureOffline(app);

    await app.receive({
      profiles: [buildProfile({ version: 2, role: 'admin', signature: 'Old' })],
    });

    expect(await getProfile(app.getSession().database.reader)).toMatchObject({
      role: 'admin',
      signature: 'Alex',
    });
  });
});

describe('paging', () => {
  it('reads every page', async () => {
    const app = await startTestApp();
    app.server.publish({ notes: [buildNote({ id: 'first' })] });

    await app.receive({ notes: [buildNote({ id: 'second' })] });

    expect(await countNotes(app.getSession().database.reader)).toBe(2);
  });

  it('resumes from the stored cursor after a restart', async () => {
    const app = await startTestApp();
    app.server.requests.length = 0;

    await (await app.restart()).synchronize();

    expect(app.server.findRequests('GET /changes')[0]?.params).toEqual({ cursor: '1' });
  });
});

describe('a new device', () => {
  async function signInWithoutFeed(): Promise<TestApp> {
    const app = await launchTestApp();
    app.server.respondTo('GET /mail', { data: { items: [buildEmail()], nextCursor: null } });
    app.server.respondTo('GET /changes', NO_RESPONSE);
    await signInTestUser(app);
    await Promise.allSettled([app.getSession().sync.pull()]);
    return app;
  }

  it('has its Needs Action mail before the feed answers', async () => {
    const app = await signInWithoutFeed();

    expect(await getEmail(app.getSession().database.reader, 'email-1')).toMatchObject({
      id: 'email-1',
    });
  });

  it('does not count as loaded before the end of the feed', async () => {
    const app = await signInWithoutFeed();

    expect(await getStoredValue(app.getSession().database.reader, IS_CACHE_LOADED)).toBe(false);
  });
});

describe('an expired cursor', () => {
  it('removes the records that the reload omits', async () => {
    const app = await startTestApp({ notes: [buildNote(), buildNote({ id: 'deleted' })] });
    expireCursor(app, { notes: [buildNote()] });

    await app.getSession().sync.pull();

    expect([await readNote(app), await readNote(app, 'deleted')]).toEqual([buildNote(), null]);
  });

  it('accepts the lower versions of a server restored from a backup', async () => {
    const app = await startTestApp({ notes: [buildNote({ version: 9 })] });
    expireCursor(app, { notes: [buildNote({ version: 4, title: 'Restored' })] });

    await app.getSession().sync.pull();

    expect((await readNote(app))?.title).toBe('Restored');
  });

  it('keeps the outbox', async () => {
    const app = await startTestApp();
    await changeSignatureOffline(app);
    expireCursor(app, { profiles: [buildProfile()] });

    await app.getSession().sync.pull();

    expect(await listOutboxWrites(app.getSession().database.reader)).toHaveLength(1);
  });
});
