import { getDraft } from '@/database/drafts';
import { getEmail } from '@/database/emails';
import type { Reader } from '@/database/localDatabase';
import { getLocalDraft, listEditableDrafts } from '@/database/localDrafts';
import { getProfile } from '@/database/profiles';
import type { ComposeParams, DraftContent, OpenedDraft } from '@/types/compose';
import { createDraftContent } from '@/utils/compose/draftContent';

import { getDraftContent } from './outgoingDrafts';

export interface OpenDraftOptions extends ComposeParams {
  /** The id that a new draft gets, unless `draftId` is given. */
  newDraftId: string;
}

/** A second Reply to one message continues the first, unless the assistant supplies the text. */
async function findLocalContent(
  reader: Reader,
  { draftId, emailId, mode = 'reply', prefill }: ComposeParams,
): Promise<DraftContent | undefined> {
  if (draftId) return (await getLocalDraft(reader, draftId))?.content;
  if (!emailId || prefill) return undefined;
  const contents = (await listEditableDrafts(reader)).map(({ content }) => content);
  return contents.find((content) => content.originalEmailId === emailId && content.mode === mode);
}

export async function openDraft(reader: Reader, options: OpenDraftOptions): Promise<OpenedDraft> {
  const { draftId, newDraftId, emailId } = options;
  const profile = await getProfile(reader);
  if (!profile) throw new Error('The profile of the signed-in user is not cached.');

  const draft = draftId ? await getDraft(reader, draftId) : null;
  if (draft?.status === 'sent') return { status: 'sent' };
  if (draft?.status === 'sending' || draft?.status === 'unconfirmed') return { status: 'outgoing' };

  const isInOutbox = draft?.status === 'failed' || draft?.status === 'held';
  const storedContent = isInOutbox
    ? await getDraftContent(reader, draft)
    : await findLocalContent(reader, options);
  const originalId = storedContent ? storedContent.originalEmailId : emailId;
  const original = originalId ? await getEmail(reader, originalId) : null;
  if (!storedContent && originalId && !original) return { status: 'originalMissing' };

  // The server never sends a discarded id again.
  const id = draftId && !draft ? draftId : newDraftId;
  return {
    status: 'editable',
    content: storedContent ?? createDraftContent(id, options, profile, original),
    original,
    userAddress: profile.email,
    isStored: storedContent !== undefined,
    isInOutbox,
  };
}
