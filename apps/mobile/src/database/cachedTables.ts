import type { FeedRecord, Resource } from '@/types/feed';

import type { CachedTable } from './cachedTable';
import { cachedConversations } from './conversations';
import { cachedDrafts } from './drafts';
import { cachedEmails } from './emails';
import { cachedEvents } from './events';
import { cachedMailConnections } from './mailConnections';
import { cachedMemories } from './memories';
import { cachedMessages } from './messages';
import { cachedNotes } from './notes';
import { cachedProfiles } from './profiles';
import { cachedSenderRules } from './senderRules';
import { cachedThreadSummaries } from './threadSummaries';

export const cachedTables: { [Kind in Resource]: CachedTable<FeedRecord<Kind>> } = {
  conversations: cachedConversations,
  drafts: cachedDrafts,
  emails: cachedEmails,
  events: cachedEvents,
  mailConnections: cachedMailConnections,
  memories: cachedMemories,
  messages: cachedMessages,
  notes: cachedNotes,
  profiles: cachedProfiles,
  senderRules: cachedSenderRules,
  threadSummaries: cachedThreadSummaries,
};
