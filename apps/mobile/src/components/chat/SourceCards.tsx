import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import { MIN_TARGET_SIZE, spacing } from '@/constants/layout';
import { useOpenCitation } from '@/hooks/chat/useOpenCitation';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import type { Citation } from '@/types/chat';
import { formatDayLabel } from '@/utils/dates';
import { formatNoteTitle } from '@/utils/notes';
import { getFirstName } from '@/utils/text';

export function SourceCards({ citations }: { citations: Citation[] }) {
  const columnCount = useIsTextEnlarged() ? 1 : 2;

  return chunk(citations, columnCount).map((rowCitations, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {rowCitations.map((citation) => (
        <SourceCard key={citation.number} citation={citation} />
      ))}
    </View>
  ));
}

function SourceCard({ citation }: { citation: Citation }) {
  const openCitation = useOpenCitation();
  const isNote = citation.type === 'note';
  const title = isNote ? formatNoteTitle(citation.title) : citation.title;
  const origin = isNote ? 'Note' : getFirstName(citation.senderName ?? 'Mail');
  const time = formatDayLabel(citation.at);

  return (
    <Card
      isPadded={false}
      accessibilityLabel={`Source ${citation.number}: ${title}, ${origin}, ${time}`}
      onPress={() => openCitation(citation)}
      style={styles.card}
    >
      <Icon
        name={isNote ? 'document-text-outline' : 'mail-outline'}
        size={18}
        color="primaryText"
      />
      <View style={styles.labels}>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {`${citation.number}. ${title}`}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {`${origin} · ${time}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
