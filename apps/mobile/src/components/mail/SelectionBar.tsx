import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/common';
import { radii } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTheme } from '@/hooks/useTheme';
import type { Thread } from '@/types/mail';
import { TRIAGE_LABELS, getCompletableEmailIds } from '@/utils/mail/threads';

import { SnoozeSheet } from './SnoozeSheet';
import { TODAY_STRIP_HEIGHT } from './TodayStrip';

interface SelectionBarProps {
  threads: Thread[];
  onFinished: () => void;
}

export function SelectionBar({ threads, onFinished }: SelectionBarProps) {
  const { colors } = useTheme();
  const actions = useMailActions();
  const [isSnoozing, setIsSnoozing] = useState(false);
  useBackHandler(useIsFocused(), onFinished);
  const completableThreads = threads.filter((thread) => getCompletableEmailIds(thread).length > 0);
  const receivedThreads = threads.filter((thread) => thread.latestReceived);
  const unreadEmailIds = threads.flatMap((thread) => thread.unreadEmailIds);
  const latestEmailIds = threads.flatMap((thread) => thread.latestReceived?.emailId ?? []);
  const hasUnread = unreadEmailIds.length > 0;
  const group = threads.every((thread) => thread.triage === 'needs_action')
    ? 'fyi'
    : 'needs_action';
  const finishAfter = (action: Promise<void>) => void action.then(onFinished);

  return (
    <View
      role="toolbar"
      aria-label="Selected threads"
      style={[styles.bar, { backgroundColor: colors.primaryTint }]}
    >
      <BarButton
        label="Done"
        icon="checkmark-done"
        isDisabled={completableThreads.length === 0}
        onPress={() => finishAfter(actions.markThreadsDone(completableThreads))}
      />
      <BarButton
        label="Move"
        accessibilityLabel={`Move to ${TRIAGE_LABELS[group]}`}
        icon="swap-horizontal"
        isDisabled={receivedThreads.length === 0}
        onPress={() => finishAfter(actions.moveThreads(receivedThreads, group))}
      />
      <BarButton
        label="Snooze"
        icon="time-outline"
        isDisabled={receivedThreads.length === 0}
        onPress={() => setIsSnoozing(true)}
      />
      <BarButton
        label={hasUnread ? 'Read' : 'Unread'}
        accessibilityLabel={hasUnread ? 'Mark read' : 'Mark unread'}
        icon={hasUnread ? 'mail-open-outline' : 'mail-unread-outline'}
        isDisabled={receivedThreads.length === 0}
        onPress={() =>
          finishAfter(actions.setEmailsRead(hasUnread ? unreadEmailIds : latestEmailIds, hasUnread))
        }
      />
      <SnoozeSheet
        isVisible={isSnoozing}
        onClose={() => setIsSnoozing(false)}
        onSnooze={(until) => finishAfter(actions.snoozeThreads(receivedThreads, until))}
      />
    </View>
  );
}

interface BarButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function BarButton({
  label,
  accessibilityLabel = label,
  icon,
  isDisabled,
  onPress,
}: BarButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={22} color="primaryText" />
      <Text variant="caption" weight="medium" color="primaryText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The bar replaces the Today strip; the same height keeps the rows from moving.
  bar: { flexDirection: 'row', minHeight: TODAY_STRIP_HEIGHT, borderRadius: radii.gradientCard },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
