import { ListGroup, ListRow } from '@/components/common';

export function MailPermissions() {
  return (
    <ListGroup>
      <ListRow
        icon="file-tray-outline"
        title="Read and update your mail"
        subtitle="To sort the last 30 days and mark mail read."
      />
      <ListRow
        icon="paper-plane-outline"
        title="Send mail as you"
        subtitle="Only when you tap Send."
      />
      <ListRow
        icon="calendar-outline"
        title="Read your calendar"
        subtitle="To show today’s meetings and plan your day."
      />
    </ListGroup>
  );
}
