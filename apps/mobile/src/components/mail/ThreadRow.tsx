import { memo } from 'react';

import { type SwipeAction, SwipeableRow } from '@/components/common';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { usePrefetchThread } from '@/hooks/mail/useThread';
import type { Thread, ThreadListItem, ThreadListName, TriageGroup } from '@/types/mail';
import { formatListTime } from '@/utils/dates';
import { TRIAGE_LABELS, getCompletableEmailIds, getOtherGroup } from '@/utils/mail/threads';

import { listThreadLabels } from './threadLabels';
import { ThreadRowContent } from './ThreadRowContent';

export interface ThreadRowProps {
  thread: ThreadListItem;
  list: ThreadListName | 'search';
  now: Date;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  onPress: (thread: Thread) => void;
  onLongPress?: (thread: Thread) => void;
  onMoved?: (thread: Thread, group: TriageGroup) => void;
}

function useSwipeActions({ thread, list, onMoved }: ThreadRowProps) {
  const { markThreadsDone, moveThreads, stopWaiting, unsnoozeThread } = useMailActions();
  const isGroupList = list === 'needs_action' || list === 'fyi';
  const otherGroup = getOtherGroup(thread);

  const done: SwipeAction = {
    label: 'Done',
    icon: 'checkmark-done',
    tone: 'done',
    removesRow: isGroupList || list === 'snoozed' || list === 'waiting',
    onTrigger: () => void (list === 'waiting' ? stopWaiting(thread) : markThreadsDone([thread])),
  };
  const move: SwipeAction = {
    label: `Move to ${TRIAGE_LABELS[otherGroup]}`,
    icon: 'swap-horizontal',
    tone: 'primary',
    removesRow: isGroupList,
    onTrigger: () =>
      void moveThreads([thread], otherGroup).then(() => onMoved?.(thread, otherGroup)),
  };
  const unsnooze: SwipeAction = {
    label: 'Unsnooze',
    icon: 'alarm-outline',
    tone: 'primary',
    removesRow: true,
    onTrigger: () => void unsnoozeThread(thread),
  };

  if (list === 'sent') return {};
  if (list === 'waiting') return { leftAction: done };
  if (list === 'snoozed') return { leftAction: done, rightAction: unsnooze };
  return {
    leftAction: getCompletableEmailIds(thread).length > 0 ? done : undefined,
    rightAction: thread.latestReceived ? move : undefined,
  };
}

export const ThreadRow = memo(function ThreadRow(props: ThreadRowProps) {
  const { thread, now, isChecked, onPress, onLongPress } = props;
  const swipeActions = useSwipeActions(props);
  const prefetchThread = usePrefetchThread();
  const { contact, isSent, preview, receivedAt } = thread.shown;
  const title = isSent ? `To ${contact.name}` : contact.name;
  const time = formatListTime(receivedAt, now);
  const labels = listThreadLabels(thread, now);
  const accessibilityLabel = [
    ...(thread.unreadEmailIds.length > 0 ? ['Unread'] : []),
    title,
    thread.subject,
    ...labels.map((label) => label.accessibilityLabel ?? label.label),
    time,
    preview,
  ].join(', ');

  return (
    <SwipeableRow
      itemId={thread.id}
      accessibilityLabel={accessibilityLabel}
      isChecked={isChecked}
      onPressIn={() => prefetchThread(thread.id)}
      onPress={() => onPress(thread)}
      onLongPress={() => onLongPress?.(thread)}
      {...(isChecked === undefined && swipeActions)}
    >
      <ThreadRowContent
        thread={thread}
        title={title}
        time={time}
        labels={labels}
        isChecked={isChecked}
      />
    </SwipeableRow>
  );
});
