import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '@/components/common';
import { useReplyActions } from '@/hooks/chat/useReplyActions';
import type { ChatMessage } from '@/types/feed';
import { formatCount } from '@/utils/text';

interface ReplyActionsProps {
  question: ChatMessage;
  reply: ChatMessage;
  onShowMemories: (memoryIds: string[]) => void;
}

export function ReplyActions({ question, reply, onShowMemories }: ReplyActionsProps) {
  const { copyReply, saveReplyAsNote, openReplyAsDraft } = useReplyActions(question, reply);
  const { content, memoryIdsUsed } = reply;

  return (
    <View style={styles.row}>
      {content !== '' && (
        <View style={styles.buttons}>
          <IconButton icon="copy-outline" label="Copy" variant="muted" onPress={copyReply} />
          <IconButton
            icon="bookmark-outline"
            label="Save as note"
            variant="muted"
            onPress={saveReplyAsNote}
          />
          <IconButton
            icon="mail-outline"
            label="Use as email draft"
            variant="muted"
            onPress={openReplyAsDraft}
          />
        </View>
      )}
      {memoryIdsUsed.length > 0 && (
        <Chip
          label={`${formatCount(memoryIdsUsed.length, 'memory', 'memories')} used`}
          icon="bulb-outline"
          tone="success"
          onPress={() => onShowMemories(memoryIdsUsed)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Aligns the first icon, not its target, with the text above.
  buttons: { flexDirection: 'row', marginLeft: -10 },
});
