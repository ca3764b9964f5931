import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { DraftContent } from '@/types/compose';
import { summarizeContent } from '@/utils/compose/draftContent';
import { type DateInput, formatListTime } from '@/utils/dates';

interface DraftSummaryProps {
  content: DraftContent;
  updatedAt: DateInput;
}

export function DraftSummary({ content, updatedAt }: DraftSummaryProps) {
  const { recipients, subject, preview } = summarizeContent(content);

  return (
    <View style={styles.summary}>
      <View style={styles.firstLine}>
        <Text weight="semibold" numberOfLines={1} style={styles.recipients}>
          {recipients}
        </Text>
        {content.attachments.length > 0 && <Icon name="attach" size={16} color="mutedText" />}
        <Text variant="caption" color="mutedText">
          {formatListTime(updatedAt)}
        </Text>
      </View>
      <Text numberOfLines={1}>{subject}</Text>
      {preview !== '' && (
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {preview}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  recipients: { flex: 1 },
});
