import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useProfile } from '@/hooks/useAccount';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { useRootNavigation } from '@/navigation/navigators';
import { usePlatform } from '@/platform/PlatformContext';
import type { EmailItem } from '@/types/feed';
import type { Thread } from '@/types/mail';
import { getDefaultReplyMode } from '@/utils/compose/replies';
import { getCompletableEmailIds, getReplyEmailId } from '@/utils/mail/threads';

const MIN_WIDTH_FOR_ICONS = 375;

interface ThreadFooterProps {
  thread: Thread;
  emails: EmailItem[];
  onCleared: () => void;
  onRestored: () => void;
}

export function ThreadFooter({ thread, emails, onCleared, onRestored }: ThreadFooterProps) {
  const navigation = useRootNavigation();
  const profile = useProfile();
  const { haptics } = usePlatform();
  const { markThreadsDone } = useMailActions();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const isTextEnlarged = useIsTextEnlarged();
  const emailId = getReplyEmailId(thread);

  function startAiReply() {
    const email = emails.find(({ id }) => id === emailId);
    const mode = email && profile ? getDefaultReplyMode(email, profile.email) : 'reply';
    navigation.navigate('Compose', { mode, emailId, startWithAi: true });
  }

  function markDone() {
    haptics.signalSuccess();
    onCleared();
    void markThreadsDone([thread], onRestored);
  }

  // With enlarged text the three labels do not fit one row, so this button gets its own.
  const aiReplyButton = (
    <Button
      label="Reply with AI"
      icon={hasIcons ? 'sparkles' : undefined}
      onPress={startAiReply}
      style={[styles.primary, isTextEnlarged && styles.fullRow]}
    />
  );
  const secondaryStyle = [styles.secondary, isTextEnlarged && styles.halfRow];

  return (
    <View style={styles.buttons}>
      {isTextEnlarged && aiReplyButton}
      <Button
        label="Reply"
        icon={hasIcons ? 'arrow-undo-outline' : undefined}
        variant="secondary"
        onPress={() => navigation.navigate('Compose', { mode: 'reply', emailId })}
        style={secondaryStyle}
      />
      {!isTextEnlarged && aiReplyButton}
      {getCompletableEmailIds(thread).length > 0 && (
        <Button
          label="Done"
          accessibilityLabel="Mark done"
          icon={hasIcons ? 'checkmark-done' : undefined}
          variant="secondary"
          onPress={markDone}
          style={secondaryStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 1, flexBasis: 0, paddingHorizontal: spacing.sm },
  secondary: { paddingHorizontal: spacing.md },
  fullRow: { flexBasis: '100%' },
  halfRow: { flexGrow: 1 },
});
