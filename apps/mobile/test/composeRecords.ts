import type { DraftContent } from '@/types/compose';
import type { Draft } from '@/types/feed';

export function buildDraft(fields: Partial<Draft> = {}): Draft {
  return {
    id: 'draft-1',
    version: 1,
    replyToEmailId: null,
    forwardEmailId: null,
    to: ['maya@contoso.example'],
    cc: [],
    bcc: [],
    subject: 'Site survey',
    bodyHtml: '<p>The 21st works.</p>',
    uploadIds: [],
    excludedAttachmentIds: [],
    aiAssisted: false,
    status: 'sending',
    failure: null,
    attempt: 1,
    updatedAt: '2027-01-11T09:00:00Z',
    ...fields,
  };
}

export function buildDraftContent(fields: Partial<DraftContent> = {}): DraftContent {
  return {
    id: 'draft-1',
    mode: 'new',
    originalEmailId: null,
    threadId: null,
    recipients: { to: [{ name: '', address: 'maya@contoso.example' }], cc: [], bcc: [] },
    recipientInputs: { to: '', cc: '', bcc: '' },
    subject: 'Site survey',
    bodyHtml: '<p>The 21st works.</p>',
    signature: '',
    attachments: [],
    excludedAttachmentIds: [],
    aiAssisted: false,
    ...fields,
  };
}
