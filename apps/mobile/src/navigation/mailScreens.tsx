import { AgendaScreen } from '@/screens/mail/AgendaScreen';
import { MailboxScreen } from '@/screens/mail/MailboxScreen';
import { MailSearchScreen } from '@/screens/mail/MailSearchScreen';
import { SenderRulesScreen } from '@/screens/mail/SenderRulesScreen';
import { ThreadScreen } from '@/screens/mail/ThreadScreen';
import type { MailboxList, TriageGroup } from '@/types/mail';

import { Stack } from './navigators';

export type MailParamList = {
  /** With `group`, Done advances to the next thread of that group instead of going back. */
  Thread: { threadId: string; group?: TriageGroup };
  Agenda: undefined;
  MailSearch: undefined;
  Mailbox: { list: MailboxList };
  SenderRules: undefined;
};

export function renderMailScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Agenda" component={AgendaScreen} />
      <Stack.Screen name="MailSearch" component={MailSearchScreen} />
      <Stack.Screen name="Mailbox" component={MailboxScreen} />
      <Stack.Screen name="SenderRules" component={SenderRulesScreen} />
    </Stack.Group>
  );
}
