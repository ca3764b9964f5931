import { StyleSheet, View } from 'react-native';

import { GradientCard, Icon, Skeleton, Text, Touchable } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTodayEvents } from '@/hooks/mail/useTodayEvents';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { useRootNavigation } from '@/navigation/navigators';
import {
  formatCountdown,
  formatEventStart,
  getEventTitle,
  selectNextEvents,
} from '@/utils/mail/agenda';

export const TODAY_STRIP_HEIGHT = 58;

const EVENT_COUNT = 3;

export function TodayStrip() {
  const navigation = useRootNavigation();
  const events = useTodayEvents();
  const now = useCurrentMinute();
  const eventCount = useIsTextEnlarged() ? 1 : EVENT_COUNT;
  if (!events) return <Skeleton height={TODAY_STRIP_HEIGHT} radius={radii.gradientCard} />;

  const slots = selectNextEvents(events, now, eventCount).map((event, index) => ({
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
      <GradientCard style={styles.card}>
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
    minHeight: TODAY_STRIP_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  noEvents: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slot: { flexGrow: 1, flexShrink: 1, gap: 2 },
  firstSlot: { minWidth: 104 },
  laterSlot: {
    minWidth: 68,
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: 'rgba(255, 255, 255, 0.3)',
  },
});
