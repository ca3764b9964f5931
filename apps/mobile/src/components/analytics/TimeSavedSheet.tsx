import { type IconName, ListGroup, ListRow, Sheet, Text } from '@/components/common';
import type { TimeSavedTerm } from '@/types/account';
import { formatDuration } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

const activities: Record<TimeSavedTerm['type'], { title: string; icon: IconName }> = {
  chat_reply: { title: 'Assistant replies', icon: 'chatbubble-ellipses-outline' },
  email_triaged: { title: 'Emails sorted', icon: 'file-tray-outline' },
  ai_draft_sent: { title: 'AI drafts sent', icon: 'sparkles-outline' },
  note_created: { title: 'Notes created', icon: 'document-text-outline' },
};

interface TimeSavedSheetProps {
  isVisible: boolean;
  onClose: () => void;
  terms: TimeSavedTerm[];
}

export function TimeSavedSheet({ isVisible, onClose, terms }: TimeSavedSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Time saved this week"
      subtitle="An estimate: each task counts for a fixed time."
    >
      <ListGroup>
        {terms.map(({ type, minutesPerEvent, eventCountThisWeek }) => (
          <ListRow
            key={type}
            {...activities[type]}
            subtitle={`${formatNumber(eventCountThisWeek)} × ${formatNumber(minutesPerEvent)} min`}
            value={formatDuration(eventCountThisWeek * minutesPerEvent)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="mutedText">
        The week starts on Monday.
      </Text>
    </Sheet>
  );
}
