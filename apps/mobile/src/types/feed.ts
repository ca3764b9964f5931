import type { Schemas } from './api';

export type ChangePage = Schemas['ChangePage'];

/** A kind of record that the app caches. */
export type Resource = Schemas['FeedResource'];

export type FeedRecord<Kind extends Resource = Resource> = ChangePage[Kind][number];

export type CalendarEvent = FeedRecord<'events'>;
export type ChatMessage = FeedRecord<'messages'>;
export type Conversation = FeedRecord<'conversations'>;
export type Draft = FeedRecord<'drafts'>;
export type EmailItem = FeedRecord<'emails'>;
export type MailConnection = FeedRecord<'mailConnections'>;
export type Memory = FeedRecord<'memories'>;
export type Note = FeedRecord<'notes'>;
export type Profile = FeedRecord<'profiles'>;
export type SenderRule = FeedRecord<'senderRules'>;
export type ThreadSummary = FeedRecord<'threadSummaries'>;

/** Records and deletions that came from the server, for example `{ notes: [note] }`. */
export type ServerChanges = Partial<Pick<ChangePage, Resource | 'deletions'>>;

export interface RecordKey {
  resource: Resource;
  id: string;
}

/**
 * The effect of an unsent write on one record. `insert` applies only while the record is absent,
 * and `update` overlays only its `fields`, so newer server values of the others still show.
 */
export type LocalChange = {
  [Kind in Resource]: { resource: Kind; id: string } & (
    | { type: 'insert'; record: FeedRecord<Kind> }
    | { type: 'update'; fields: Partial<FeedRecord<Kind>> }
    | { type: 'delete' }
  );
}[Resource];
