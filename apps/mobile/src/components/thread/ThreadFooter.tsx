import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useProfile } from '@/hooks/useAccount';
import { useRootNavigation } from '@/navigation/navigators';
import { usePlatform } from '@/platform/PlatformContext';
import type { EmailItem } from '@/types/feed';
import type { Thread } from '@/types/mail';
import { getCompletableEmailIds, getReplyEmailId } from '@/utils/mail/threads';

const MIN_WIDTH_FOR_ICONS = 375;

interface ThreadFooterProps {
  thread: Thread;
  emails: EmailItem[];
  onCleared: () => void;
}

export function ThreadFooter({ thread, emails, onCleared }: ThreadFooterProps) {
  const navigation = useRootNavigation();
  const profile = useProfile();
  const { haptics } = usePlatform();
  const { markThreadsDone } = useMailActions();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const emailId = getReplyEmailId(thread);
  const email = emails.find(({ id }) => id === emailId);
  const recipients = email ? [...email.to, ...email.cc] : [];
  // A Bcc recipient who replied to all would reveal themselves.
  const isInGroupMail =
    recipients.length > 1 &&
    recipients.some(({ address }) => address.toLowerCase() === profile?.email);

  function startAiReply() {
    const mode = isInGroupMail ? 'replyAll' : 'reply';
    navigation.navigate('Compose', { mode, emailId, startWithAi: true });
  }

  function markDone() {
    haptics.signalSuccess();
    onCleared();
    void markThreadsDone([thread]);
  }

  return (
    <View style={styles.buttons}>
      <Button
        label="Reply"
        icon={hasIcons ? 'arrow-undo-outline' : undefined}
        variant="secondary"
        onPress={() => navigation.navigate('Compose', { mode: 'reply', emailId })}
        style={styles.secondary}
      />
      <Button
        label="Reply with AI"
        icon={hasIcons ? 'sparkles' : undefined}
        onPress={startAiReply}
        style={styles.primary}
      />
      {getCompletableEmailIds(thread).length > 0 && (
        <Button
          label="Done"
          accessibilityLabel="Mark done"
          icon={hasIcons ? 'checkmark-done' : undefined}
          variant="secondary"
          onPress={markDone}
          style={styles.secondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  primary: { flex: 1, paddingHorizontal: spacing.sm },
  secondary: { paddingHorizontal: spacing.md },
});
