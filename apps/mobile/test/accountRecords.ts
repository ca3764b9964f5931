import type { Analytics, Invite, Member } from '@/types/account';

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    id: 'user-2',
    email: 'jonas@contoso.example',
    displayName: 'Jonas Weber',
    role: 'member',
    createdAt: '2027-01-04T12:00:00Z',
    ...fields,
  };
}

export function buildInvite(fields: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    email: 'lena@contoso.example',
    role: 'member',
    status: 'pending',
    deliveryStatus: 'sent',
    createdAt: '2027-01-09T12:00:00Z',
    expiresAt: '2027-01-16T12:00:00Z',
    ...fields,
  };
}

export function buildAnalytics(fields: Partial<Analytics> = {}): Analytics {
  return {
    conversationCount: 48,
    messageCount: 612,
    currentStreak: 9,
    bestStreak: 14,
    minutesSavedThisWeek: 204,
    minutesSavedAllTime: 2470,
    timeSaved: [
      { type: 'ai_draft_sent', minutesPerEvent: 4, eventCountThisWeek: 51, eventCountAllTime: 90 },
    ],
    messagesPerDay: [
      { date: '2020-01-05', messageCount: 3 },
      { date: '2020-01-06', messageCount: 20 },
      { date: '2020-01-07', messageCount: 1 },
    ],
    members: [],
    ...fields,
  };
}
