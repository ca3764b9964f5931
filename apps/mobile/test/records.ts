import type { Conversation, EmailItem, MailConnection, Note, Profile } from '@/types/feed';

const TIMESTAMP = '2027-01-11T09:00:00Z';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    version: 1,
    orgId: 'organization-1',
    email: 'alex@contoso.example',
    displayName: 'Alex Marin',
    role: 'member',
    status: 'active',
    memoryEnabled: true,
    timezone: 'UTC',
    signature: '',
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildMailConnection(fields: Partial<MailConnection> = {}): MailConnection {
  return { id: 'user-1', version: 1, status: 'connected', lastSyncAt: TIMESTAMP, ...fields };
}

export function buildEmail(fields: Partial<EmailItem> = {}): EmailItem {
  return {
    id: 'email-1',
    version: 1,
    threadId: 'thread-1',
    folder: 'inbox',
    from: 'maya@contoso.example',
    fromName: 'Maya Okafor',
    to: [{ name: 'Alex Marin', address: 'alex@contoso.example' }],
    cc: [],
    bcc: [],
    replyTo: [],
    attachments: [],
    subject: 'Budget sign-off',
    preview: 'Can you approve the total?',
    uniqueBodyText: 'Can you approve the total?',
    receivedAt: TIMESTAMP,
    isRead: false,
    handled: false,
    snoozedUntil: null,
    followUpAt: null,
    triage: 'needs_action',
    triageSource: 'ai',
    triageReason: 'Maya asks for an approval.',
    triageMemoryIds: [],
    dueAt: null,
    ...fields,
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    version: 1,
    title: 'Lisbon status update',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note-1',
    version: 1,
    conversationId: null,
    title: 'Rollout plan',
    bodyHtml: '<p>Phase one covers two floors.</p>',
    isConflictCopy: false,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}
