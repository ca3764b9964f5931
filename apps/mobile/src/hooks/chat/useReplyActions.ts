import { useSaveAsNote } from '@/hooks/notes/useSaveAsNote';
import { useToast } from '@/hooks/useToast';
import { useRootNavigation } from '@/navigation/navigators';
import { usePlatform } from '@/platform/PlatformContext';
import type { ChatMessage } from '@/types/feed';
import { convertMarkdownToPlainText, convertMarkdownToRichText } from '@/utils/chat/markdown';
import { buildTitle } from '@/utils/chat/titles';

export function useReplyActions(question: ChatMessage, { content, conversationId }: ChatMessage) {
  const navigation = useRootNavigation();
  const { clipboard } = usePlatform();
  const { showToast } = useToast();
  const saveAsNote = useSaveAsNote();

  return {
    copyReply() {
      clipboard.copyText(convertMarkdownToPlainText(content));
      showToast({ message: 'Copied' });
    },
    saveReplyAsNote() {
      const bodyHtml = convertMarkdownToRichText(content);
      void saveAsNote({ title: buildTitle(question.content), bodyHtml, conversationId });
    },
    openReplyAsDraft() {
      navigation.navigate('Compose', { prefill: { bodyHtml: convertMarkdownToRichText(content) } });
    },
  };
}
