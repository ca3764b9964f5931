import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { NoteSummary } from '@/types/notes';
import { formatListTime } from '@/utils/dates';
import { formatNoteTitle } from '@/utils/notes';

import { CONFLICT_COPY_LABEL, SYNC_STATE_LABELS } from './noteLabels';

interface NoteCardProps {
  note: NoteSummary;
  /** Omits the conversation chip, in a list of one conversation's notes. */
  hidesConversation?: boolean;
  onPress: (noteId: string) => void;
  onLongPress?: (note: NoteSummary) => void;
}

function listChips(
  { syncState, isConflictCopy, conversation }: NoteSummary,
  hidesConversation: boolean,
) {
  return [
    syncState === 'pending' &&
      ({
        label: SYNC_STATE_LABELS.pending,
        icon: 'cloud-upload-outline',
        tone: 'warning',
      } as const),
    syncState === 'rejected' &&
      ({ label: SYNC_STATE_LABELS.rejected, icon: 'alert-circle-outline', tone: 'error' } as const),
    isConflictCopy &&
      ({ label: CONFLICT_COPY_LABEL, icon: 'copy-outline', tone: 'neutral' } as const),
    conversation !== null &&
      !hidesConversation &&
      ({ label: conversation.title, icon: 'chatbubble-outline', tone: 'primary' } as const),
  ].filter((chip) => chip !== false);
}

export const NoteCard = memo(function NoteCard({
  note,
  hidesConversation = false,
  onPress,
  onLongPress,
}: NoteCardProps) {
  const title = formatNoteTitle(note.title);
  const time = formatListTime(new Date(note.updatedAt));
  const chips = listChips(note, hidesConversation);

  return (
    <Card
      accessibilityLabel={[title, time, note.snippet, ...chips.map((chip) => chip.label)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(note.id)}
      onLongPress={onLongPress && (() => onLongPress(note))}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <Text variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="mutedText">
          {time}
        </Text>
      </View>
      {note.snippet !== '' && (
        <Text color="mutedText" numberOfLines={2}>
          {note.snippet}
        </Text>
      )}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map((chip) => (
            <Chip key={chip.icon} {...chip} />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
