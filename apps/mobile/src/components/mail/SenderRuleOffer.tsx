import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useSenderRules } from '@/hooks/mail/useSenderRules';
import { useThread } from '@/hooks/mail/useThread';
import type { TriageGroup } from '@/types/mail';
import { TRIAGE_LABELS } from '@/utils/mail/threads';

export interface ThreadMove {
  threadId: string;
  group: TriageGroup;
}

interface SenderRuleOfferProps {
  move: ThreadMove;
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing once the move is undone or the rule exists. */
export function SenderRuleOffer({
  move: { threadId, group },
  onDismiss,
  style,
}: SenderRuleOfferProps) {
  const { thread } = useThread(threadId);
  const { rules, saveRule } = useSenderRules();
  const sender = thread?.triage === group ? thread.latestReceived?.contact : undefined;
  if (!sender?.address || !rules) return null;
  if (rules.some(({ id, triage }) => id === sender.address.toLowerCase() && triage === group)) {
    return null;
  }

  return (
    <Card isPadded={false} style={[styles.card, style]}>
      <View style={styles.content}>
        <Text numberOfLines={3}>
          Put future mail from <Text weight="semibold">{sender.name}</Text> in{' '}
          {TRIAGE_LABELS[group]}?
        </Text>
        <Button
          label="Always for this sender"
          icon="funnel-outline"
          variant="tinted"
          size="small"
          onPress={() => void saveRule(sender, group).then(onDismiss)}
        />
      </View>
      <IconButton icon="close" label="Just this once" variant="muted" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, padding: spacing.md },
});
