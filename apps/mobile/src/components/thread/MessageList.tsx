import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Divider, Icon, Text, Touchable } from '@/components/common';
import { MIN_TARGET_SIZE, spacing } from '@/constants/layout';
import type { EmailItem } from '@/types/feed';
import { formatListTime } from '@/utils/dates';
import { getSenderName, isSentEmail } from '@/utils/mail/threads';
import { formatCount, getFirstName } from '@/utils/text';

import { MessageCard } from './MessageCard';

// Each expanded message is a web view, which is expensive on a phone.
const MAX_INITIALLY_EXPANDED = 3;
const MIN_HIDDEN_COUNT = 2;
const REVEAL_COUNT = 30;

interface MessageListProps {
  /** Oldest first. */
  emails: EmailItem[];
  unreadEmailIds: string[];
}

/** Expands the newest and the unread messages, and folds the earlier ones behind the first. */
export function MessageList({ emails, unreadEmailIds }: MessageListProps) {
  const [collapsedIds, setCollapsedIds] = useState(() => {
    const expandedIds = unreadEmailIds.slice(-MAX_INITIALLY_EXPANDED);
    return emails
      .slice(0, -1)
      .map((email) => email.id)
      .filter((id) => !expandedIds.includes(id));
  });
  const [foldedCount, setFoldedCount] = useState(() => {
    const count = emails.findIndex((email) => !collapsedIds.includes(email.id)) - 1;
    return count >= MIN_HIDDEN_COUNT ? count : 0;
  });
  // The first and the newest message stay visible even after others are deleted.
  const hiddenCount = Math.max(0, Math.min(foldedCount, emails.length - 2));

  function renderMessage(email: EmailItem) {
    return collapsedIds.includes(email.id) && email !== emails.at(-1) ? (
      <CollapsedMessage
        key={email.id}
        email={email}
        onPress={() => setCollapsedIds(collapsedIds.filter((id) => id !== email.id))}
      />
    ) : (
      <MessageCard key={email.id} email={email} />
    );
  }

  return (
    <>
      {emails.slice(0, 1).map(renderMessage)}
      {hiddenCount > 0 && (
        <Touchable
          onPress={() => setFoldedCount(hiddenCount - REVEAL_COUNT)}
          style={[styles.row, styles.fold]}
        >
          <Divider style={styles.fill} />
          <Text variant="caption" color="mutedText">
            {formatCount(hiddenCount, 'earlier message')}
          </Text>
          <Divider style={styles.fill} />
        </Touchable>
      )}
      {emails.slice(1 + hiddenCount).map(renderMessage)}
    </>
  );
}

function CollapsedMessage({ email, onPress }: { email: EmailItem; onPress: () => void }) {
  const senderName = getSenderName(email);

  return (
    <Touchable aria-expanded={false} onPress={onPress} style={[styles.row, styles.collapsed]}>
      <Avatar name={senderName} size={32} />
      <Text color="mutedText" numberOfLines={1} style={styles.fill}>
        <Text weight="medium">{isSentEmail(email) ? 'You' : getFirstName(senderName)}</Text>{' '}
        {email.preview}
      </Text>
      {email.attachments.length > 0 && <Icon name="attach" size={16} color="mutedText" />}
      <Text variant="caption" color="mutedText">
        {formatListTime(email.receivedAt)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE },
  // The negative margins keep full-size targets without loosening the layout.
  collapsed: { marginVertical: -6 },
  fold: { marginVertical: -spacing.md },
  fill: { flex: 1 },
});
