export type MailParamList = {
  Thread: { threadId: string };
  Agenda: undefined;
  MailSearch: undefined;
  Mailbox: { list: 'sent' | 'snoozed' | 'waiting' };
  SenderRules: undefined;
};

export function renderMailScreens() {
  return null;
}
