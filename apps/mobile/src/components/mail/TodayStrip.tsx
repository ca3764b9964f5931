import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { GradientCard, Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useTodayEvents } from '@/hooks/mail/useTodayEvents';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRootNavigation } from '@/navigation/navigators';
import {
  formatCountdown,
  formatEventStart,
  getEventTitle,
  selectNextEvents,
} from '@/utils/mail/agenda';

const EVENT_COUNT = 3;
const NARROW_WINDOW_WIDTH = 360;

export function TodayStrip() {
  const navigation = useRootNavigation();
  const events = useTodayEvents() ?? [];
  const now = useCurrentMinute();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const slots = selectNextEvents(events, now, EVENT_COUNT).map((event, index) => ({
    id: event.id,
    title: getEventTitle(event),
    time: [formatEventStart(event, now), index === 0 && formatCountdown(event, now)]
      .filter(Boolean)
      .join(' · '),
  }));
  const summary =
    slots.map(({ time, title }) => `${time} ${title}`).join(', ') ||
    (events.length > 0 ? 'No more meetings' : 'No meetings');

  return (
    <Touchable aria-label={`Today: ${summary}`} onPress={() => navigation.navigate('Agenda')}>
      <GradientCard style={[styles.card, isNarrow && styles.narrowCard]}>
        {slots.length === 0 && (
          <View style={styles.noEvents}>
            <Icon name="calendar-clear-outline" size={18} color="onPrimary" />
            <Text weight="medium" color="onPrimary">{`${summary} today`}</Text>
          </View>
        )}
        {slots.map(({ id, time, title }, index) => (
          <View key={id} style={[styles.slot, index === 0 ? styles.firstSlot : styles.laterSlot]}>
            <Text variant="caption" color="onPrimary" numberOfLines={1}>
              {time}
            </Text>
            <Text variant="caption" weight="semibold" color="onPrimary" numberOfLines={1}>
              {title}
            </Text>
          </View>
        ))}
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowCard: { minHeight: 50, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  noEvents: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slot: { gap: 2 },
  firstSlot: { flex: 1.25 },
  laterSlot: {
    flex: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: 'rgba(255, 255, 255, 0.3)',
  },
});
