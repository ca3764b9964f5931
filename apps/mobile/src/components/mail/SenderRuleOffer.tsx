import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, IconTile, Text, Touchable } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useSenderRules } from '@/hooks/mail/useSenderRules';
import { useThread } from '@/hooks/mail/useThread';
import { useTheme } from '@/hooks/useTheme';
import type { TriageGroup } from '@/types/mail';
import { isSameAddress } from '@/utils/compose/recipients';
import { TRIAGE_LABELS } from '@/utils/mail/threads';

import { TODAY_STRIP_HEIGHT } from './TodayStrip';

export interface ThreadMove {
  threadId: string;
  group: TriageGroup;
}

interface SenderRuleOfferProps {
  move: ThreadMove;
  /** Rendered instead once the move is undone or the rule exists. */
  fallback?: ReactNode;
  onDismiss: () => void;
}

export function SenderRuleOffer({
  move: { threadId, group },
  fallback,
  onDismiss,
}: SenderRuleOfferProps) {
  const { colors } = useTheme();
  const { thread } = useThread(threadId);
  const { rules, saveRule } = useSenderRules();
  const sender = thread?.triage === group ? thread.latestReceived?.contact : undefined;
  if (!sender?.address || !rules) return fallback;
  if (rules.some(({ id, triage }) => isSameAddress(id, sender.address) && triage === group)) {
    return fallback;
  }

  return (
    <View style={[styles.offer, { backgroundColor: colors.card, borderColor: colors.primary }]}>
      <Touchable
        aria-label="Always for this sender"
        accessibilityHint={`Puts future mail from ${sender.name} in ${TRIAGE_LABELS[group]}`}
        onPress={() => void saveRule(sender, group).then(onDismiss)}
        style={styles.action}
      >
        <IconTile icon="funnel-outline" />
        <View style={styles.shrink}>
          <Text weight="semibold" color="primaryText">
            Always for this sender
          </Text>
          <View style={styles.rule}>
            <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.shrink}>
              {sender.name}
            </Text>
            <Icon name="arrow-forward" size={12} color="mutedText" />
            <Text variant="caption" color="mutedText" style={styles.group}>
              {TRIAGE_LABELS[group]}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton icon="close" label="Just this once" variant="muted" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  // In the Inbox the offer replaces the Today strip; the same height keeps the rows from moving.
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TODAY_STRIP_HEIGHT,
    borderWidth: 1,
    borderRadius: radii.gradientCard,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  group: { flexShrink: 0 },
});
