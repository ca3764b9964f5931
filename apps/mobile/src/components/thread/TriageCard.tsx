import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Chip, Divider, Icon, type IconName, Text, Touchable } from '@/components/common';
import { MemoriesUsedSheet } from '@/components/memories/MemoriesUsedSheet';
import { radii, spacing } from '@/constants/layout';
import { useThreadSummary } from '@/hooks/mail/useThreadSummary';
import { useTheme } from '@/hooks/useTheme';
import type { EmailItem } from '@/types/feed';
import type { Thread } from '@/types/mail';
import { formatDateTime, formatDeadline } from '@/utils/dates';
import { TRIAGE_LABELS, findTriagedEmail, isSnoozed } from '@/utils/mail/threads';
import { formatCount } from '@/utils/text';

const LINK_HIT_SLOP = { top: 14, bottom: 14 };

function getReason({ triage, triageSource, triageReason }: EmailItem): string {
  if (triage === 'pending') return 'Clearday is sorting this message.';
  return triageSource === 'user' ? `You moved this to ${TRIAGE_LABELS[triage]}.` : triageReason;
}

export function TriageCard({ thread, emails }: { thread: Thread; emails: EmailItem[] }) {
  const { colors } = useTheme();
  const { summary, isLoading, summarize } = useThreadSummary(thread);
  const [areMemoriesVisible, setAreMemoriesVisible] = useState(false);
  const email = findTriagedEmail(thread, emails);
  if (!email) return null;
  const memoryIds = email.triageSource === 'ai' ? email.triageMemoryIds : [];
  const reason = thread.triage === null && email.triage === 'pending' ? '' : getReason(email);

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryTint }]}>
      <View style={styles.row}>
        <CardLabel
          icon={thread.triage ? 'sparkles' : 'checkmark-done'}
          text={thread.triage ? TRIAGE_LABELS[thread.triage] : 'Done'}
          weight="semibold"
        />
        {thread.dueAt && (
          <Chip label={formatDeadline(thread.dueAt)} icon="time-outline" tone="warning" />
        )}
      </View>
      {reason ? <Text>{reason}</Text> : null}
      {thread.snoozedUntil && isSnoozed(thread) && (
        <CardLabel
          icon="alarm-outline"
          text={`Snoozed until ${formatDateTime(thread.snoozedUntil)}`}
        />
      )}
      {(memoryIds.length > 0 || !summary) && (
        <View style={styles.row}>
          {memoryIds.length > 0 && (
            <Touchable hitSlop={LINK_HIT_SLOP} onPress={() => setAreMemoriesVisible(true)}>
              <CardLabel
                icon="bulb-outline"
                text={`${formatCount(memoryIds.length, 'memory', 'memories')} used`}
              />
            </Touchable>
          )}
          {!summary && (
            <Touchable
              aria-busy={isLoading}
              hitSlop={LINK_HIT_SLOP}
              onPress={isLoading ? undefined : summarize}
              style={[styles.label, styles.trailing]}
            >
              {isLoading && <ActivityIndicator aria-hidden size={14} color={colors.primaryText} />}
              <CardLabel text={isLoading ? 'Summarizing…' : 'Summarize thread'} />
            </Touchable>
          )}
        </View>
      )}
      {summary && (
        <>
          <Divider style={[styles.divider, { backgroundColor: colors.primaryText }]} />
          <CardLabel icon="reader-outline" text="Summary" weight="semibold" />
          <Text selectable>{summary}</Text>
        </>
      )}
      <MemoriesUsedSheet
        memoryIds={memoryIds}
        subtitle="What your assistant knew when it sorted this."
        isVisible={areMemoriesVisible}
        onClose={() => setAreMemoriesVisible(false)}
      />
    </View>
  );
}

interface CardLabelProps {
  text: string;
  icon?: IconName;
  weight?: 'medium' | 'semibold';
}

function CardLabel({ text, icon, weight = 'medium' }: CardLabelProps) {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={15} color="primaryText" />}
      <Text variant="caption" weight={weight} color="primaryText">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md, borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { marginLeft: 'auto' },
  divider: { marginVertical: spacing.xs, opacity: 0.2 },
});
