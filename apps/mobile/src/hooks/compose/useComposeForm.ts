import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/hooks/useToast';
import { useRootNavigation } from '@/navigation/navigators';
import type { DraftContent, EditableDraft } from '@/types/compose';
import {
  commitRecipientInputs,
  hasBodyText,
  isContentEmpty,
  isReply,
} from '@/utils/compose/draftContent';
import { getDraftErrors } from '@/utils/compose/draftValidation';

import { useDraftActions } from './useDraftActions';
import { useDraftContent } from './useDraftContent';

export type SendConfirmation = 'suggestion' | 'emptySubject' | 'emptyReply';

function getRequiredConfirmation(content: DraftContent): SendConfirmation | null {
  if (content.subject.trim() === '') return 'emptySubject';
  const isEmptyReply =
    isReply(content) && !hasBodyText(content) && content.attachments.length === 0;
  return isEmptyReply ? 'emptyReply' : null;
}

/** The content of Compose, and the two ways out of it: Send and Close. */
export function useComposeForm({ content: initialContent, isStored, isInOutbox }: EditableDraft) {
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { sendDraft, discardDraft } = useDraftActions();
  const draft = useDraftContent(initialContent, isStored);
  const { content, updateContent, isEdited, flushSave } = draft;
  const [isSendRequested, setIsSendRequested] = useState(false);
  const [confirmation, setConfirmation] = useState<SendConfirmation | null>(null);
  const isSending = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        flushSave();
        if (isSending.current || isInOutbox || !(isEdited || isStored)) return;
        const discard = () => void discardDraft(content.id);
        if (isContentEmpty(content)) discard();
        else
          showToast({ message: 'Saved to Drafts', action: { label: 'Discard', onPress: discard } });
      }),
    [navigation, content, isEdited, isStored, isInOutbox, flushSave, discardDraft, showToast],
  );

  async function send(finalContent: DraftContent): Promise<void> {
    setConfirmation(null);
    if (isSending.current) return;
    isSending.current = true;
    flushSave();
    if (await sendDraft(finalContent, { undoOpensCompose: true })) navigation.goBack();
    else isSending.current = false;
  }

  /** Returns false if a field has an error. */
  function requestSend(requestedContent: DraftContent, hasOpenSuggestion: boolean): boolean {
    const finalContent = commitRecipientInputs(requestedContent);
    updateContent(() => finalContent);
    setIsSendRequested(true);
    if (Object.keys(getDraftErrors(finalContent, true)).length > 0) return false;

    const nextConfirmation = hasOpenSuggestion
      ? 'suggestion'
      : getRequiredConfirmation(finalContent);
    if (nextConfirmation) setConfirmation(nextConfirmation);
    else void send(finalContent);
    return true;
  }

  return {
    ...draft,
    errors: getDraftErrors(content, isSendRequested),
    confirmation,
    requestSend,
    confirmSend: () => void send(content),
    cancelSend: () => setConfirmation(null),
  };
}
