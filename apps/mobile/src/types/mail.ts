import type { Schemas } from './api';
import type { EmailItem } from './feed';

export type Triage = EmailItem['triage'];
export type TriageGroup = Exclude<Triage, 'pending'>;
export type EmailAttachment = EmailItem['attachments'][number];
export type EmailBody = Pick<
  Schemas['EmailDetail'],
  'bodyHtml' | 'quotedHtml' | 'hasRemoteImages' | 'isComplete'
>;
export type EmailFields = Partial<Pick<EmailItem, 'isRead' | 'handled' | 'snoozedUntil'>> & {
  triage?: TriageGroup;
};

export type InboxSegment = TriageGroup | 'all';
export type MailboxList = 'sent' | 'snoozed' | 'waiting';
export type ThreadListName = InboxSegment | MailboxList;

/** What a list row shows of one message. */
export interface EmailPreview {
  emailId: string;
  isSent: boolean;
  /** The sender of received mail, or the first recipient of sent mail. */
  contact: { name: string; address: string };
  preview: string;
  receivedAt: string;
}

/** A thread as the lists show it. An open message is received and not yet handled. */
export interface Thread {
  id: string;
  subject: string;
  /** Null when no message is open. */
  triage: Triage | null;
  latest: EmailPreview;
  latestReceived: EmailPreview | null;
  latestSent: EmailPreview | null;
  /** The newest message is the user's reply. */
  isAnswered: boolean;
  messageCount: number;
  pendingMessageCount: number;
  attachmentCount: number;
  dueAt: string | null;
  /** Set while every open message has a snooze time, which may be in the past. */
  snoozedUntil: string | null;
  /** When the newest sent request without an answer enters the Waiting list. */
  followUpAt: string | null;
  openEmailIds: string[];
  unreadEmailIds: string[];
  waitingEmailIds: string[];
}

/** A thread with the message that represents it in one list. */
export interface ThreadListItem extends Thread {
  shown: EmailPreview;
}

export interface MailCounts {
  needsActionCount: number;
  fyiCount: number;
  pendingMessageCount: number;
  snoozedCount: number;
  waitingCount: number;
}

export interface EmailUpdate {
  emailIds: string[];
  fields: EmailFields;
}
