import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, type IconName, ListGroup, ListRow, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useTheme } from '@/hooks/useTheme';
import { usePlatform } from '@/platform/PlatformContext';
import { formatDateTime } from '@/utils/dates';
import {
  type SnoozePresetLabel,
  getTomorrowMorning,
  listSnoozePresets,
} from '@/utils/mail/snoozePresets';

const PRESET_ICONS: Record<SnoozePresetLabel, IconName> = {
  'Later today': 'time-outline',
  'This evening': 'moon-outline',
  Tomorrow: 'sunny-outline',
  'This weekend': 'cafe-outline',
  'Next week': 'briefcase-outline',
};

interface SnoozeChoiceProps {
  onSnooze: (until: Date) => void;
}

interface SnoozeSheetProps extends SnoozeChoiceProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SnoozeSheet({ isVisible, onClose, onSnooze }: SnoozeSheetProps) {
  function snooze(until: Date) {
    onClose();
    onSnooze(until);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Snooze"
      subtitle="A new reply brings it back sooner."
    >
      <SnoozeChoices onSnooze={snooze} />
    </Sheet>
  );
}

function SnoozeChoices({ onSnooze }: SnoozeChoiceProps) {
  const now = useCurrentMinute();
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) return <CustomTimeForm now={now} onSnooze={onSnooze} />;

  return (
    <ListGroup>
      {listSnoozePresets(now).map(({ label, until }) => (
        <ListRow
          key={label}
          icon={PRESET_ICONS[label]}
          title={label}
          subtitle={formatDateTime(until, now)}
          hasChevron={false}
          onPress={() => onSnooze(until)}
        />
      ))}
      <ListRow icon="calendar-outline" title="Pick a time" onPress={() => setIsCustom(true)} />
    </ListGroup>
  );
}

function CustomTimeForm({ now, onSnooze }: SnoozeChoiceProps & { now: Date }) {
  const { DateTimePicker } = usePlatform();
  const { colorScheme } = useTheme();
  const [until, setUntil] = useState(() => getTomorrowMorning(now));
  const isPast = until <= now;

  return (
    <View style={styles.form}>
      <DateTimePicker
        value={until}
        minimumDate={now}
        colorScheme={colorScheme}
        renderButton={(action) => <Button {...action} variant="secondary" style={styles.field} />}
        onChange={setUntil}
      />
      {isPast && <Banner isInset tone="error" message="Pick a time in the future." />}
      <Button
        label={`Snooze until ${formatDateTime(until, now)}`}
        isDisabled={isPast}
        onPress={() => onSnooze(until)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  field: { flex: 1 },
});
