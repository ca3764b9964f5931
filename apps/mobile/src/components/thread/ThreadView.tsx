import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, Text } from '@/components/common';
import { SenderRuleOffer } from '@/components/mail/SenderRuleOffer';
import { spacing } from '@/constants/layout';
import { useMarkReadOnView } from '@/hooks/mail/useThread';
import type { EmailItem } from '@/types/feed';
import type { Thread, TriageGroup } from '@/types/mail';
import { isWaiting } from '@/utils/mail/threads';

import { MessageList } from './MessageList';
import { ThreadDrafts } from './ThreadDrafts';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { TriageCard } from './TriageCard';
import { WaitingCard } from './WaitingCard';

const LONG_SUBJECT_LENGTH = 70;

interface ThreadViewProps {
  thread: Thread;
  emails: EmailItem[];
  /** Called after Done or Snooze has removed the thread from its list. */
  onCleared: () => void;
  /** Called when the user undoes that. */
  onRestored: () => void;
}

export function ThreadView({ thread, emails, ...callbacks }: ThreadViewProps) {
  const [movedGroup, setMovedGroup] = useState<TriageGroup | null>(null);
  useMarkReadOnView(thread);

  return (
    <Screen
      isScrollable
      header={<ThreadHeader thread={thread} onMoved={setMovedGroup} {...callbacks} />}
      footer={<ThreadFooter thread={thread} emails={emails} {...callbacks} />}
    >
      <Text
        role="heading"
        variant={thread.subject.length > LONG_SUBJECT_LENGTH ? 'heading' : 'subject'}
        selectable
        style={styles.subject}
      >
        {thread.subject}
      </Text>
      {isWaiting(thread) && <WaitingCard thread={thread} />}
      <TriageCard thread={thread} emails={emails} />
      {movedGroup && (
        <SenderRuleOffer
          move={{ threadId: thread.id, group: movedGroup }}
          onDismiss={() => setMovedGroup(null)}
        />
      )}
      <ThreadDrafts threadId={thread.id} />
      <MessageList emails={emails} unreadEmailIds={thread.unreadEmailIds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { marginTop: spacing.sm },
});
