import { StyleSheet, View } from 'react-native';

import { Button, GradientCard, Icon, Text } from '@/components/common';
import { PLAN_MY_DAY_PROMPT } from '@/constants/assistant';
import { spacing } from '@/constants/layout';
import { useYourDay } from '@/hooks/chat/useYourDay';
import { useRootNavigation } from '@/navigation/navigators';

export function YourDayCard({ now }: { now: Date }) {
  const navigation = useRootNavigation();
  const day = useYourDay(now);
  if (!day) return null;

  return (
    <GradientCard style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="sunny" size={16} color="onPrimary" />
        <Text role="heading" variant="caption" weight="medium" color="onPrimary">
          Your day
        </Text>
      </View>
      <Text variant="subject" color="onPrimary">
        {day.headline}
      </Text>
      <Text color="onPrimary">{day.details}</Text>
      <Button
        label={PLAN_MY_DAY_PROMPT}
        icon="sparkles"
        variant="inverse"
        size="small"
        onPress={() => navigation.navigate('Conversation', { initialPrompt: PLAN_MY_DAY_PROMPT })}
        style={styles.button}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 6 },
  button: { alignSelf: 'flex-start', marginTop: spacing.md },
});
