import { createFakePlatform } from '@test/fakePlatform';
import {
  buildErrorResponse,
  createDeferredResponse,
  installFakeServer,
  NO_RESPONSE,
} from '@test/fakeServer';
import { buildNote } from '@test/records';
import { waitFor } from '@testing-library/react-native';

import { openLocalDatabase } from '@/database/localDatabase';
import { getNote } from '@/database/notes';
import { endUndoWindows, summarizeOutbox } from '@/database/outbox';
import { createApiClient } from '@/services/apiClient';
import type { Note } from '@/types/feed';

import { pullChanges } from './changeFeed';
import type { Operation } from './operation';
import { cancelWrite, discardRejectedWrite, enqueueWrite, retryRejectedWrite } from './outbox';
import { createOutboxSender, type OutboxSender } from './outboxSender';

const renameOperation: Operation<{ id: string; title: string }, Note | undefined> = {
  type: 'rename',
  describe: ({ title }) => `Rename to ${title}`,
  getEntityKeys: ({ id }) => [id],
  getLocalChanges: ({ id, title }) => [
    { resource: 'notes', id, type: 'update', fields: { title } },
  ],
  send: async ({ http }, { id, title }) =>
    (await http.put<Note | undefined>(`/${id}`, { title })).data,
  getServerChanges: (note) => ({ notes: note ? [note] : [] }),
};

let sender: OutboxSender;

async function createOutbox() {
  const server = installFakeServer();
  const platform = createFakePlatform();
  const database = await openLocalDatabase(platform.databaseFiles, 'user-1');
  const context = { database, platform, http: createApiClient(platform) };
  const network = { isOnline: true };
  sender = createOutboxSender(context, {
    operations: [renameOperation],
    isOnline: () => network.isOnline,
    onAcknowledged: jest.fn(),
  });
  server.respondTo(/^PUT/, { status: 204 });
  server.publish({ notes: [buildNote({ id: 'a', title: 'Original' })] });
  await pullChanges(context);

  return {
    server,
    database,
    network,
    pull: () => pullChanges(context),
    rename: (id: string, title: string, undoWindowMs = 0) =>
      database.write((transaction) =>
        enqueueWrite(transaction, renameOperation, { id, title }, { undoWindowMs }),
      ),
    cancel: (writeId: number) => database.write((transaction) => cancelWrite(transaction, writeId)),
    listSentTitles: () => server.findRequests(/^PUT/).map(({ body }) => body.title),
    readTitle: async () => (await getNote(database.reader, 'a'))?.title,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await sender.stop();
  jest.useRealTimers();
});

describe('local changes', () => {
  it('show before anything is sent', async () => {
    const outbox = await createOutbox();

    await outbox.rename('a', 'Renamed');

    expect(await outbox.readTitle()).toBe('Renamed');
  });

  it('are rolled back with the transaction that queued them', async () => {
    const outbox = await createOutbox();

    await Promise.allSettled([
      outbox.database.write(async (transaction) => {
        await enqueueWrite(transaction, renameOperation, { id: 'a', title: 'Renamed' });
        throw new Error('A later statement failed.');
      }),
    ]);

    expect(await outbox.readTitle()).toBe('Original');
  });

  it('give way to the record in the response', async () => {
    const outbox = await createOutbox();
    outbox.server.respondTo('PUT /a', {
      data: buildNote({ id: 'a', version: 2, title: 'Trimmed' }),
    });
    await outbox.rename('a', ' Trimmed ');

    await sender.flush();

    expect(await outbox.readTitle()).toBe('Trimmed');
  });

  it('remain after a response without the record', async () => {
    const outbox = await createOutbox();
    await outbox.rename('a', 'Renamed');

    await sender.flush();

    expect(await outbox.readTitle()).toBe('Renamed');
  });

  it('give way to a feed read that starts after the acknowledgement', async () => {
    const outbox = await createOutbox();
    await outbox.rename('a', 'Renamed');
    await sender.flush();
    outbox.server.publish({
      notes: [buildNote({ id: 'a', version: 3, title: 'From the tablet' })],
    });

    await outbox.pull();

    expect(await outbox.readTitle()).toBe('From the tablet');
  });

  it('outlast a feed read that started before the acknowledgement', async () => {
    const outbox = await createOutbox();
    const feedResponse = createDeferredResponse();
    outbox.server.respondTo('GET /changes', feedResponse.respond);
    const earlyPull = outbox.pull();
    await outbox.rename('a', 'Renamed');
    await sender.flush();

    feedResponse.resolve({ data: { nextCursor: '1', hasMore: false } });
    await earlyPull;

    expect(await outbox.readTitle()).toBe('Renamed');
  });
});

describe('order', () => {
  it('sends the writes of one entity in order', async () => {
    const outbox = await createOutbox();
    await outbox.rename('a', 'First');
    await outbox.rename('a', 'Second');

    await sender.flush();

    expect(outbox.listSentTitles()).toEqual(['First', 'Second']);
  });

  it.each([
    ['failed', NO_RESPONSE],
    ['rejected', buildErrorResponse(422, 'validation_failed')],
  ])('holds back only the entity of a %s write', async (_outcome, response) => {
    const outbox = await createOutbox();
    outbox.server.respondTo('PUT /a', response);
    await outbox.rename('a', 'First');
    await outbox.rename('a', 'Second');
    await outbox.rename('b', 'Other');

    await sender.flush();

    expect(outbox.listSentTitles()).toEqual(['First', 'Other']);
  });

  it('sends another entity while one request is slow', async () => {
    const outbox = await createOutbox();
    const slowResponse = createDeferredResponse();
    outbox.server.respondTo('PUT /a', slowResponse.respond);
    await outbox.rename('a', 'Slow');
    await outbox.rename('b', 'First');
    await outbox.rename('b', 'Second');

    void sender.flush();

    await waitFor(() => expect(outbox.listSentTitles()).toEqual(['Slow', 'First', 'Second']));
    slowResponse.resolve({ status: 204 });
  });
});

describe('retries', () => {
  it.each([NO_RESPONSE, { status: 500 }, { status: 408 }, { status: 429 }])(
    'follow status $status after a backoff',
    async (response) => {
      const outbox = await createOutbox();
      outbox.server.respondTo('PUT /a', response);
      await outbox.rename('a', 'Renamed');
      await sender.flush();
      outbox.server.respondTo('PUT /a', { status: 204 });

      await jest.advanceTimersByTimeAsync(1_000);

      expect(outbox.listSentTitles()).toEqual(['Renamed', 'Renamed']);
    },
  );

  it.each([
    [119_000, 1],
    [120_000, 2],
  ])('with Retry-After 120, by %i ms make %i request(s)', async (elapsedMs, requestCount) => {
    const outbox = await createOutbox();
    outbox.server.respondTo('PUT /a', { status: 429, headers: { 'retry-after': '120' } });
    await outbox.rename('a', 'Renamed');
    await sender.flush();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(outbox.listSentTitles()).toHaveLength(requestCount);
  });
});

describe('undo window', () => {
  it.each([
    [4_999, []],
    [5_000, ['Renamed']],
  ])('of 5 s has sent, after %i ms, %j', async (elapsedMs, expectedTitles) => {
    const outbox = await createOutbox();
    await outbox.rename('a', 'Renamed', 5_000);
    await sender.flush();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(outbox.listSentTitles()).toEqual(expectedTitles);
  });

  it('can be ended early', async () => {
    const outbox = await createOutbox();
    await outbox.rename('a', 'Renamed', 5_000);

    await outbox.database.write(endUndoWindows);
    await sender.flush();

    expect(outbox.listSentTitles()).toEqual(['Renamed']);
  });
});

describe('cancelWrite', () => {
  it('reverts a write that waited offline', async () => {
    const outbox = await createOutbox();
    outbox.network.isOnline = false;
    const writeId = await outbox.rename('a', 'Renamed');
    await sender.flush();

    await outbox.cancel(writeId);

    expect(await outbox.readTitle()).toBe('Original');
  });

  it('refuses a write whose response was lost', async () => {
    const outbox = await createOutbox();
    outbox.server.respondTo('PUT /a', NO_RESPONSE);
    const writeId = await outbox.rename('a', 'Renamed');
    await sender.flush();

    expect(await outbox.cancel(writeId)).toBe(false);
  });

  it('either cancels or sends when both start at once', async () => {
    const outbox = await createOutbox();
    const writeId = await outbox.rename('a', 'Renamed');

    const [, isCanceled] = await Promise.all([sender.flush(), outbox.cancel(writeId)]);

    expect(outbox.listSentTitles()).toEqual(isCanceled ? [] : ['Renamed']);
  });
});

describe('a rejected write', () => {
  async function createOutboxWithRejection() {
    const outbox = await createOutbox();
    outbox.server.respondTo('PUT /a', buildErrorResponse(422, 'validation_failed'));
    const writeId = await outbox.rename('a', 'Renamed');
    await sender.flush();
    outbox.server.respondTo('PUT /a', { status: 204 });
    return { ...outbox, writeId };
  }

  it('is listed with its description and code', async () => {
    const { database, writeId } = await createOutboxWithRejection();

    expect((await summarizeOutbox(database.reader)).rejectedWrites).toEqual([
      { id: writeId, description: 'Rename to Renamed', rejectionCode: 'validation_failed' },
    ]);
  });

  it('keeps its local changes', async () => {
    const outbox = await createOutboxWithRejection();

    expect(await outbox.readTitle()).toBe('Renamed');
  });

  it('is sent again on Retry', async () => {
    const outbox = await createOutboxWithRejection();

    await outbox.database.write((transaction) => retryRejectedWrite(transaction, outbox.writeId));
    await sender.flush();

    expect(outbox.listSentTitles()).toEqual(['Renamed', 'Renamed']);
  });

  it('is reverted on Discard', async () => {
    const outbox = await createOutboxWithRejection();

    await outbox.database.write((transaction) => discardRejectedWrite(transaction, outbox.writeId));

    expect(await outbox.readTitle()).toBe('Original');
  });
});
