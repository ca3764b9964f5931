import { IconButton } from '@/components/common';
import type { UpdateContent } from '@/hooks/compose/useDraftContent';
import type { DraftContent, EditableDraft } from '@/types/compose';
import { isReply } from '@/utils/compose/draftContent';
import { listOtherParticipants, toggleReplyAll } from '@/utils/compose/replies';

interface ReplyAllToggleProps extends Pick<EditableDraft, 'original' | 'userAddress'> {
  content: DraftContent;
  updateContent: UpdateContent;
}

/** Renders only in a reply to group mail. */
export function ReplyAllToggle({
  content,
  original,
  userAddress,
  updateContent,
}: ReplyAllToggleProps) {
  const otherParticipants = original ? listOtherParticipants(original, userAddress) : [];
  if (!isReply(content) || otherParticipants.length === 0) return null;
  const isReplyAll = content.mode === 'replyAll';

  return (
    <IconButton
      icon={isReplyAll ? 'person-outline' : 'people-outline'}
      label={isReplyAll ? 'Answer the sender only' : 'Answer everyone'}
      onPress={() => updateContent((current) => toggleReplyAll(current, otherParticipants))}
    />
  );
}
