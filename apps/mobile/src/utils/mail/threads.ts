import { minBy, sumBy } from 'es-toolkit';

import type { EmailItem } from '@/types/feed';
import type { EmailPreview, Thread, Triage, TriageGroup } from '@/types/mail';
import { isSameAddress, listAddresses } from '@/utils/compose/recipients';

export const TRIAGE_LABELS: Record<Triage, string> = {
  needs_action: 'Needs Action',
  fyi: 'FYI',
  pending: 'Sorting',
};

/** The server stores the same text for a message without a subject. */
export const NO_SUBJECT_LABEL = '(No subject)';

const TRIAGE_PRIORITY: Triage[] = ['needs_action', 'fyi', 'pending'];

export function isSentEmail(email: EmailItem): boolean {
  return email.folder === 'sentitems';
}

export function isOpenEmail(email: EmailItem): boolean {
  return !isSentEmail(email) && !email.handled;
}

export function getSenderName(email: EmailItem): string {
  return email.fromName || email.from || 'Unknown sender';
}

export function createEmailPreview(email: EmailItem): EmailPreview {
  const [recipient] = [...email.to, ...email.cc];
  const isSent = isSentEmail(email);
  return {
    emailId: email.id,
    isSent,
    contact: isSent
      ? {
          name: recipient ? recipient.name || recipient.address : 'Undisclosed recipients',
          address: recipient?.address ?? '',
        }
      : { name: getSenderName(email), address: email.from },
    preview: email.preview || '(No text)',
    receivedAt: email.receivedAt,
  };
}

function findEarliest(timestamps: (string | null)[]): string | null {
  return (
    minBy(
      timestamps.filter((timestamp) => timestamp !== null),
      Date.parse,
    ) ?? null
  );
}

/** False for a forward, which goes to someone other than the author. */
function isReplyTo(email: EmailItem, original: EmailItem): boolean {
  const authorAddresses = [original.from, ...listAddresses(original.replyTo)];
  return (
    isSentEmail(email) &&
    email.to.some(({ address }) => authorAddresses.some((author) => isSameAddress(author, address)))
  );
}

/** `emails` are the messages of one thread, oldest first. Returns null if there are none. */
export function createThread(emails: EmailItem[]): Thread | null {
  const latest = emails.at(-1);
  if (!latest) return null;
  const sentEmails = emails.filter(isSentEmail);
  const receivedEmails = emails.filter((email) => !isSentEmail(email));
  const openEmails = emails.filter(isOpenEmail);
  const waitingEmails = sentEmails.filter((email) => !email.handled && email.followUpAt);
  const latestReceived = receivedEmails.at(-1);
  const latestSent = sentEmails.at(-1);

  return {
    id: latest.threadId,
    subject: emails.find((email) => email.subject)?.subject ?? NO_SUBJECT_LABEL,
    triage:
      TRIAGE_PRIORITY.find((triage) => openEmails.some((email) => email.triage === triage)) ?? null,
    latest: createEmailPreview(latest),
    latestReceived: latestReceived ? createEmailPreview(latestReceived) : null,
    latestSent: latestSent ? createEmailPreview(latestSent) : null,
    isAnswered: latestReceived !== undefined && isReplyTo(latest, latestReceived),
    messageCount: emails.length,
    pendingMessageCount: openEmails.filter((email) => email.triage === 'pending').length,
    attachmentCount: sumBy(emails, (email) => email.attachments.length),
    dueAt: findEarliest(
      openEmails.map((email) => (email.triage === 'needs_action' ? email.dueAt : null)),
    ),
    snoozedUntil: openEmails.every((email) => email.snoozedUntil)
      ? findEarliest(openEmails.map((email) => email.snoozedUntil))
      : null,
    followUpAt: waitingEmails.at(-1)?.followUpAt ?? null,
    openEmailIds: openEmails.map((email) => email.id),
    unreadEmailIds: receivedEmails.filter((email) => !email.isRead).map((email) => email.id),
    waitingEmailIds: waitingEmails.map((email) => email.id),
  };
}

export function isSnoozed({ snoozedUntil }: Thread, now = new Date()): boolean {
  return snoozedUntil !== null && new Date(snoozedUntil) > now;
}

export function isWaiting({ followUpAt }: Thread, now = new Date()): boolean {
  return followUpAt !== null && new Date(followUpAt) <= now;
}

export function getOtherGroup({ triage }: Pick<Thread, 'triage'>): TriageGroup {
  return triage === 'needs_action' ? 'fyi' : 'needs_action';
}

/** Move and Snooze apply to the open messages, or reopen the newest one of a done thread. */
export function getActionableEmailIds({ openEmailIds, latestReceived }: Thread): string[] {
  if (openEmailIds.length > 0) return openEmailIds;
  return latestReceived ? [latestReceived.emailId] : [];
}

/** Done clears what is open. With nothing open, it stops waiting for an answer. */
export function getCompletableEmailIds(thread: Thread): string[] {
  if (thread.openEmailIds.length > 0) return thread.openEmailIds;
  return isWaiting(thread) ? thread.waitingEmailIds : [];
}

/** The newest message whose triage explains the thread's group, or its last one once done. */
export function findTriagedEmail(thread: Thread, emails: EmailItem[]): EmailItem | undefined {
  return emails.findLast((email) =>
    thread.triage ? isOpenEmail(email) && email.triage === thread.triage : !isSentEmail(email),
  );
}

export function getReplyEmailId({ latestReceived, latest }: Thread): string {
  return (latestReceived ?? latest).emailId;
}
