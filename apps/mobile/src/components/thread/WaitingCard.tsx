import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/components/common';
import { describeWaitingTime } from '@/components/mail/threadLabels';
import { radii, spacing } from '@/constants/layout';
import { useMailActions } from '@/hooks/mail/useMailActions';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useTheme } from '@/hooks/useTheme';
import { useRootNavigation } from '@/navigation/navigators';
import type { Thread } from '@/types/mail';

export function WaitingCard({ thread }: { thread: Thread }) {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { stopWaiting } = useMailActions();
  const now = useCurrentMinute();

  function draftFollowUp() {
    navigation.navigate('Compose', {
      mode: 'replyAll',
      emailId: thread.waitingEmailIds.at(-1),
      startWithAi: true,
    });
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.warningTint }]}>
      <View style={styles.row}>
        <Icon name="hourglass-outline" size={16} color="warningText" />
        <Text weight="semibold" color="warningText">
          {describeWaitingTime(thread, now)}
        </Text>
      </View>
      <View style={styles.row}>
        <Button label="Draft follow-up" icon="sparkles" size="small" onPress={draftFollowUp} />
        <Button
          label="Stop waiting"
          variant="secondary"
          size="small"
          onPress={() => void stopWaiting(thread)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
