import { buildInvite } from '@test/accountRecords';

import { describeInvite } from './team';

const NOW = new Date('2027-01-11T12:00:00Z');

it.each([
  [{}, 'Member · expires in 5 days'],
  [{ expiresAt: '2027-01-11T15:00:00Z' }, 'Member · expires within a day'],
  [{ deliveryStatus: 'queued' }, 'Member · sending…'],
  [{ deliveryStatus: 'failed' }, 'Member · email not delivered'],
  [{ status: 'expired', role: 'admin' }, 'Admin · expired'],
] as const)('describes an invite with %j as "%s"', (fields, expected) => {
  expect(describeInvite(buildInvite(fields), NOW)).toBe(expected);
});
