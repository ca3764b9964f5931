import { format } from 'date-fns';

import { EventCard } from '@/components/agenda/EventCard';
import { EmptyState, Header, ListSkeleton, Screen } from '@/components/common';
import { CacheFallback } from '@/components/sync/CacheFallback';
import { useTodayEvents } from '@/hooks/mail/useTodayEvents';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import type { RootScreenProps } from '@/navigation/types';

export function AgendaScreen({ navigation }: RootScreenProps<'Agenda'>) {
  const events = useTodayEvents();
  const now = useCurrentMinute();

  return (
    <Screen
      header={
        <Header title="Today" subtitle={format(now, 'EEEE d MMMM')} onBack={navigation.goBack} />
      }
      isScrollable={Boolean(events?.length)}
    >
      {!events && <ListSkeleton variant="card" />}
      {events?.length === 0 && (
        <CacheFallback skeleton="card">
          <EmptyState
            illustration="calendar"
            title="A clear day"
            message="Nothing is on your calendar today."
          />
        </CacheFallback>
      )}
      {events?.map((event) => (
        <EventCard key={event.id} event={event} now={now} />
      ))}
    </Screen>
  );
}
