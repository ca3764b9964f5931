import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, type IconName, IconTile, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useProposal } from '@/hooks/chat/useProposal';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import type { Proposal } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';
import { formatDateTime } from '@/utils/dates';

interface ProposalAppearance {
  icon: IconName;
  actionLabel: string;
  completedLabel: string;
  /** A card that acts at once lists all that it affects, so its text is never truncated. */
  lineCount?: number;
}

const APPEARANCES: Record<Proposal['type'], ProposalAppearance> = {
  reply: { icon: 'create-outline', actionLabel: 'Review', completedLabel: 'Sent', lineCount: 2 },
  email: { icon: 'mail-outline', actionLabel: 'Review', completedLabel: 'Sent', lineCount: 2 },
  note: {
    icon: 'document-text-outline',
    actionLabel: 'Save',
    completedLabel: 'Saved',
    lineCount: 2,
  },
  mark_done: { icon: 'checkmark-done-outline', actionLabel: 'Confirm', completedLabel: 'Done' },
  snooze: { icon: 'time-outline', actionLabel: 'Confirm', completedLabel: 'Snoozed' },
};

export function ProposalCard({ reply, proposal }: { reply: ChatMessage; proposal: Proposal }) {
  const { status, runProposal } = useProposal(reply, proposal);
  const { icon, actionLabel, completedLabel, lineCount } = APPEARANCES[proposal.type];
  const isStacked = useIsTextEnlarged();

  return (
    <Card isPadded={false} style={[styles.card, !isStacked && styles.row]}>
      {!isStacked && <IconTile icon={icon} />}
      <View style={!isStacked && styles.labels}>
        <Text weight="semibold" numberOfLines={lineCount}>
          {proposal.title}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={lineCount}>
          {proposal.preview}
        </Text>
        {proposal.type === 'snooze' && (
          <Text variant="caption" weight="medium">
            {`Until ${formatDateTime(proposal.snoozedUntil)}`}
          </Text>
        )}
      </View>
      {status === 'open' && (
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${proposal.title}`}
          variant="tinted"
          size="small"
          onPress={runProposal}
        />
      )}
      {status === 'sending' && <Chip label="In Outbox" tone="neutral" />}
      {status === 'completed' && <Chip label={completedLabel} icon="checkmark" tone="success" />}
      {status === 'expired' && <Chip label="Expired" tone="neutral" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
