import { differenceInHours, parseISO } from 'date-fns';

import type { Invite, Role } from '@/types/account';

import { formatShortDate } from './dates';
import { formatCount } from './text';

const HOURS_PER_DAY = 24;

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', member: 'Member' };

export function isInviteOpen({ status }: Invite): boolean {
  return status === 'pending' || status === 'expired';
}

/** True when the invitee has no usable invite: its email failed, or it expired. */
export function needsResend({ status, deliveryStatus }: Invite): boolean {
  return status === 'expired' || (status === 'pending' && deliveryStatus === 'failed');
}

function describeInviteState(invite: Invite, now: Date): string {
  if (!isInviteOpen(invite)) return `invited ${formatShortDate(invite.createdAt, now)}`;
  if (invite.status === 'expired') return 'expired';
  if (invite.deliveryStatus === 'failed') return 'email not delivered';
  if (invite.deliveryStatus === 'queued') return 'sending…';

  const hourCount = differenceInHours(parseISO(invite.expiresAt), now);
  if (hourCount < HOURS_PER_DAY) return 'expires within a day';
  return `expires in ${formatCount(Math.round(hourCount / HOURS_PER_DAY), 'day')}`;
}

/** "Member · expires in 5 days" */
export function describeInvite(invite: Invite, now = new Date()): string {
  return `${ROLE_LABELS[invite.role]} · ${describeInviteState(invite, now)}`;
}
