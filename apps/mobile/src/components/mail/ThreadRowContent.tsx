import { StyleSheet, View } from 'react-native';

import { Avatar, Chip, Icon, Text } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { ThreadListItem } from '@/types/mail';

import type { ThreadLabel } from './threadLabels';

const AVATAR_SIZE = 40;
const DOT_SIZE = 8;

interface ThreadRowContentProps {
  thread: ThreadListItem;
  title: string;
  time: string;
  labels: ThreadLabel[];
  isChecked?: boolean;
}

export function ThreadRowContent({
  thread,
  title,
  time,
  labels,
  isChecked,
}: ThreadRowContentProps) {
  const { colors } = useTheme();
  const isUnread = thread.unreadEmailIds.length > 0;

  return (
    <View style={styles.row}>
      {isUnread && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      {isChecked === undefined ? (
        <Avatar name={thread.shown.contact.name} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            color={isChecked ? 'primary' : 'inactiveControl'}
            size={30}
          />
        </View>
      )}
      <View style={[styles.details, { borderBottomColor: colors.border }]}>
        <View style={styles.heading}>
          <Text weight={isUnread ? 'semibold' : 'medium'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {thread.messageCount > 1 && (
            <Text variant="caption" color="mutedText">
              {thread.messageCount}
            </Text>
          )}
          <Text
            variant="caption"
            color={isUnread ? 'primaryText' : 'mutedText'}
            style={styles.time}
          >
            {time}
          </Text>
        </View>
        <Text weight={isUnread ? 'medium' : 'regular'} numberOfLines={1}>
          {thread.subject}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {thread.shown.preview}
        </Text>
        <View style={styles.labels}>
          {labels.map((label) => (
            <Chip key={label.icon ?? 'triage'} {...label} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  dot: {
    position: 'absolute',
    left: (spacing.xl - DOT_SIZE) / 2,
    top: spacing.md + (AVATAR_SIZE - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
  },
  checkbox: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1, paddingBottom: spacing.md, borderBottomWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  time: { marginLeft: 'auto', flexShrink: 0 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
});
