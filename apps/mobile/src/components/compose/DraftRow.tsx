import { StyleSheet, View } from 'react-native';

import { Avatar, Divider, SwipeableRow } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { DraftContent } from '@/types/compose';
import { summarizeContent } from '@/utils/compose/draftContent';
import { getRecipientLabel, listAllRecipients } from '@/utils/compose/recipients';

import { DraftSummary } from './DraftSummary';

const AVATAR_SIZE = 40;

interface DraftRowProps {
  content: DraftContent;
  updatedAt: number;
  onPress: () => void;
  onLongPress: () => void;
  onDiscard: () => void;
}

export function DraftRow({ content, updatedAt, onPress, onLongPress, onDiscard }: DraftRowProps) {
  const { recipients, subject } = summarizeContent(content);
  const [firstRecipient] = listAllRecipients(content.recipients);

  return (
    <SwipeableRow
      itemId={content.id}
      accessibilityLabel={`${subject}, ${recipients}`}
      onPress={onPress}
      onLongPress={onLongPress}
      rightAction={{
        label: 'Discard',
        icon: 'trash-outline',
        tone: 'danger',
        onTrigger: onDiscard,
      }}
    >
      <View style={styles.row}>
        <Avatar name={firstRecipient ? getRecipientLabel(firstRecipient) : ''} size={AVATAR_SIZE} />
        <DraftSummary content={content} updatedAt={updatedAt} />
      </View>
      <Divider style={styles.divider} />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { marginLeft: spacing.lg + AVATAR_SIZE + spacing.md, marginRight: spacing.lg },
});
