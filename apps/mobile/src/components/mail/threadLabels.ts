import { differenceInCalendarDays } from 'date-fns';

import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/colors';
import type { Thread } from '@/types/mail';
import { formatDateTime, formatDeadline } from '@/utils/dates';
import { TRIAGE_LABELS, isSnoozed, isWaiting } from '@/utils/mail/threads';
import { formatCount } from '@/utils/text';

export interface ThreadLabel {
  label: string;
  tone: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function describeWaitingTime({ latestSent }: Thread, now: Date): string {
  const dayCount = differenceInCalendarDays(now, latestSent?.receivedAt ?? now);
  return dayCount > 0 ? `No reply for ${formatCount(dayCount, 'day')}` : 'No reply yet';
}

function getStateLabel(thread: Thread, now: Date): ThreadLabel {
  if (thread.triage) {
    const tone = thread.triage === 'needs_action' ? 'primary' : 'neutral';
    return { label: TRIAGE_LABELS[thread.triage], tone };
  }
  if (isWaiting(thread, now)) {
    return { label: describeWaitingTime(thread, now), tone: 'warning', icon: 'hourglass-outline' };
  }
  return thread.latest.isSent
    ? { label: 'Sent', tone: 'neutral', icon: 'paper-plane-outline' }
    : { label: 'Done', tone: 'success', icon: 'checkmark-done' };
}

/** The chips of a thread's row, which its accessibility label also reads out. */
export function listThreadLabels(thread: Thread, now: Date): ThreadLabel[] {
  const { dueAt, snoozedUntil, attachmentCount } = thread;
  const labels = [getStateLabel(thread, now)];
  if (thread.triage && thread.isAnswered) {
    labels.push({ label: 'Replied', tone: 'success', icon: 'arrow-undo-outline' });
  }
  if (snoozedUntil) {
    const label = isSnoozed(thread, now)
      ? `Until ${formatDateTime(snoozedUntil, now)}`
      : 'Back from snooze';
    labels.push({ label, tone: 'neutral', icon: 'alarm-outline' });
  }
  if (dueAt) {
    labels.push({ label: formatDeadline(dueAt, now), tone: 'warning', icon: 'time-outline' });
  }
  if (attachmentCount > 0) {
    labels.push({
      label: String(attachmentCount),
      accessibilityLabel: formatCount(attachmentCount, 'attachment'),
      tone: 'neutral',
      icon: 'attach',
    });
  }
  return labels;
}
