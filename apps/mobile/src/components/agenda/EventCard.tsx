import { upperFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, Icon, type IconName, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useOpenLink } from '@/hooks/mail/useOpenLink';
import { useRootNavigation } from '@/navigation/navigators';
import type { CalendarEvent } from '@/types/feed';
import {
  formatCountdown,
  formatEventRange,
  getEventTitle,
  hasEventEnded,
} from '@/utils/mail/agenda';
import { formatCount } from '@/utils/text';

const MAX_NAMED_ATTENDEES = 4;

function formatAttendees({ attendees }: CalendarEvent): string {
  const names = attendees.slice(0, MAX_NAMED_ATTENDEES).map(({ name, address }) => name || address);
  const otherCount = attendees.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '');
}

export function EventCard({ event, now }: { event: CalendarEvent; now: Date }) {
  const navigation = useRootNavigation();
  const openLink = useOpenLink();
  const title = getEventTitle(event);
  const countdown = formatCountdown(event, now);
  const hasEnded = hasEventEnded(event, now);
  const { joinUrl } = event;

  function startPreparation() {
    navigation.navigate('Conversation', {
      initialPrompt: `Prepare me for ${title}`,
      eventId: event.id,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.timeRow}>
        <Text weight="medium" color={hasEnded ? 'mutedText' : 'primaryText'}>
          {formatEventRange(event, now)}
        </Text>
        {countdown && <Chip label={upperFirst(countdown)} tone="success" />}
        {hasEnded && <Chip label="Ended" tone="neutral" />}
      </View>
      <Text role="heading" variant="heading" color={hasEnded ? 'mutedText' : 'text'}>
        {title}
      </Text>
      {event.location ? <EventDetail icon="location-outline" text={event.location} /> : null}
      {event.attendees.length > 0 && (
        <EventDetail icon="people-outline" text={formatAttendees(event)} />
      )}
      {!hasEnded && !event.isAllDay && (
        <View style={styles.actions}>
          {joinUrl ? (
            <Button
              label="Join"
              accessibilityLabel={`Join ${title}`}
              icon="videocam-outline"
              size="small"
              onPress={() => void openLink(joinUrl)}
            />
          ) : null}
          <Button
            label="Prepare me"
            accessibilityLabel={`Prepare me for ${title}`}
            icon="sparkles"
            variant="tinted"
            size="small"
            onPress={startPreparation}
          />
        </View>
      )}
    </Card>
  );
}

function EventDetail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={18} color="mutedText" />
      <Text color="mutedText" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  timeRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  detail: { flexDirection: 'row', gap: spacing.sm },
  detailText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
