import { isEqual, range } from 'es-toolkit';
import fc from 'fast-check';

import { outboxApi } from '@/store/syncApi';
import { updateMemoryOperation } from '@/sync/operations/memories';
import type { Note } from '@/types/feed';

import { DEVICE_ACTIONS, splitWords, TextLog } from './actions';
import { Device } from './device';
import { Network, waitUntilIdle } from './network';
import { schedule, type Step } from './schedule';
import {
  createMember,
  type Member,
  readServerSnapshot,
  resetMember,
  type Snapshot,
} from './server';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 20);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
/** Reducing a failed schedule to a minimal one replays it hundreds of times. */
const SHOULD_SHRINK = process.env.SYNC_SHRINK === '1';
const SCHEDULES_PER_SEED = 10;
const MAX_SETTLE_ROUND_COUNT = 50;
/** Longer than the backoff and the undo window. */
const SETTLE_ROUND_MS = 6_000;

interface World {
  member: Member;
  network: Network;
  devices: [Device, Device];
  log: TextLog;
}

async function createWorld(member: Member): Promise<World> {
  const log = new TextLog();
  await resetMember(member, log.createWord());
  const network = new Network();
  const devices: World['devices'] = [await Device.signIn(member), await Device.signIn(member)];
  await network.deliverAll();
  return { member, network, devices, log };
}

async function runStep({ network, devices, log }: World, step: Step): Promise<void> {
  if (step.type === 'device')
    await DEVICE_ACTIONS[step.action](devices[step.deviceIndex], step.choice, log);
  else if (step.type === 'packet') await network.advanceExchange(step.choice, step.outcome);
  else if (step.type === 'deliverAll') await network.deliverAll();
  else jest.advanceTimersByTime(step.durationMs);
  await waitUntilIdle();
}

async function listUnsentWrites({ devices }: World) {
  return (await Promise.all(devices.map((device) => device.listOutboxWrites()))).flat();
}

/** Editing a memory that the other device deleted is the one rejection by design. */
async function discardEditsOfDeletedMemories(device: Device): Promise<void> {
  for (const { id, operationType, rejectionCode } of await device.listOutboxWrites()) {
    if (operationType === updateMemoryOperation.type && rejectionCode === 'not_found') {
      await device.store.dispatch(outboxApi.endpoints.discardWrite.initiate(id));
    }
  }
}

/** Ends the faults, and returns the server's state once both devices have read all of it. */
async function settleWorld(world: World): Promise<Snapshot> {
  const { member, network, devices } = world;
  devices.forEach((device) => device.platform.setOnline(true));

  for (let roundCount = 0; roundCount < MAX_SETTLE_ROUND_COUNT; roundCount += 1) {
    jest.advanceTimersByTime(SETTLE_ROUND_MS);
    await network.deliverAll();
    await Promise.all(devices.map(discardEditsOfDeletedMemories));
    if ((await listUnsentWrites(world)).length > 0) continue;

    // A server job, such as writing the read state to the mailbox, can still change a row.
    const snapshot = await readServerSnapshot(member);
    devices.forEach((device) => device.startPull());
    await network.deliverAll();
    if (isEqual(snapshot, await readServerSnapshot(member))) return snapshot;
  }
  throw new Error(`Not settled: unsentWrites=${JSON.stringify(await listUnsentWrites(world))}`);
}

function findLostWords({ typedWords, deletions }: TextLog, notes: Note[]): string[] {
  const accountedWords = new Set([
    ...notes.flatMap((note) => splitWords(note.bodyHtml)),
    ...[...deletions].flat(),
  ]);
  return typedWords.filter((word) => !accountedWords.has(word));
}

/** A true conflict gives each note a word of its own, so a note contained in another is redundant. */
function findDuplicateTexts(notes: Note[]): string[] {
  const containsText = (container: Note, note: Note) =>
    container.id !== note.id && `${container.bodyHtml} `.startsWith(`${note.bodyHtml} `);
  return notes
    .filter((note) => notes.some((other) => containsText(other, note)))
    .map((note) => note.bodyHtml);
}

async function checkSchedule(member: Member, steps: Step[]): Promise<void> {
  const world = await createWorld(member);
  try {
    for (const step of steps) await runStep(world, step);
    const server = await settleWorld(world);

    expect({
      devices: await Promise.all(world.devices.map((device) => device.readSnapshot())),
      lostWords: findLostWords(world.log, server.notes),
      duplicateTexts: findDuplicateTexts(server.notes),
    }).toEqual({ devices: [server, server], lostWords: [], duplicateTexts: [] });
  } finally {
    await Promise.all(world.devices.map((device) => device.kill()));
    jest.clearAllTimers();
  }
}

// Without its jitter, a backoff ends at the same step in each run of a seed.
jest.mock('@/utils/backoff', () => ({ getBackoffDelayMs: () => 1_000 }));

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

it.each(range(FIRST_SEED, FIRST_SEED + Math.ceil(SCHEDULE_COUNT / SCHEDULES_PER_SEED)))(
  'two devices converge with the server, with no lost or duplicate note (seed %i)',
  async (seed) => {
    const member = await createMember();

    await fc.assert(
      fc.asyncProperty(schedule, (steps) => checkSchedule(member, steps)),
      {
        seed,
        numRuns: SCHEDULES_PER_SEED,
        includeErrorInReport: true,
        endOnFailure: !SHOULD_SHRINK,
      },
    );
  },
);
