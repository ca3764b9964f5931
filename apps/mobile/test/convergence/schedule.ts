import fc from 'fast-check';

import { PACKET_OUTCOMES } from './network';

const ACTION_WEIGHTS = {
  typeInNote: 14,
  openNote: 5,
  startNote: 2,
  deleteNote: 2,
  undoDeletion: 1,
  updateEmail: 3,
  editMemory: 3,
  changeSignature: 1,
  pull: 5,
  disconnect: 2,
  reconnect: 4,
  restart: 2,
};

export type DeviceAction = keyof typeof ACTION_WEIGHTS;

/** Selects among whatever exists when the step runs: notes, messages or requests in flight. */
const choice = fc.nat({ max: 59 });

const deviceStep = fc.record({
  type: fc.constant('device' as const),
  deviceIndex: fc.constantFrom(0 as const, 1 as const),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as DeviceAction),
      weight,
    })),
  ),
  choice,
});

const packetStep = fc.record({
  type: fc.constant('packet' as const),
  outcome: fc.constantFrom('deliver' as const, 'deliver' as const, ...PACKET_OUTCOMES),
  choice,
});

const step = fc.oneof(
  { weight: 10, arbitrary: deviceStep },
  { weight: 8, arbitrary: packetStep },
  { weight: 1, arbitrary: fc.constant({ type: 'deliverAll' as const }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('wait' as const),
      durationMs: fc.constantFrom(1_000, 6_000),
    }),
  },
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const schedule = fc.array(step, { maxLength: 120, size: 'max' });
