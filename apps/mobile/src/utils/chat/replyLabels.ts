import type { MessageWriteStatus, ReplyActivity } from '@/types/chat';
import type { ChatMessage } from '@/types/feed';

const ONGOING_ACTIVITY_LABELS: Record<ReplyActivity, string> = {
  search_mail: 'Searching your mail…',
  read_thread: 'Reading a thread…',
  search_notes: 'Searching your notes…',
  list_events: 'Checking your calendar…',
};

const FAILURE_MESSAGES: Record<string, string> = {
  model_unavailable: 'Your assistant is unavailable.',
  model_timeout: 'Your assistant took too long to answer.',
  model_rate_limited: 'Your assistant is busy. Try again in a moment.',
  model_content_filtered: 'A content filter blocked this reply. Rewording may help.',
  model_context_overflow:
    'This is more than your assistant can read at once. Try a shorter message.',
  model_output_truncated: 'The reply was cut off.',
  reply_interrupted: 'The reply was interrupted.',
};

/** Why a message has not been sent, or null if nothing prevents it. */
export function formatQueuedMessage(
  status: MessageWriteStatus | undefined,
  isOnline: boolean,
): string | null {
  if (!isOnline) return 'Sends when you’re online';
  if (status === 'delayed') return 'Not sent yet. Trying again…';
  return status === 'blocked' ? 'Waiting for an earlier message' : null;
}

export function formatOngoingActivity(activities: ReplyActivity[], hasText: boolean): string {
  if (hasText) return 'Writing…';
  const latestActivity = activities.at(-1);
  return latestActivity ? ONGOING_ACTIVITY_LABELS[latestActivity] : 'Thinking…';
}

/** "Searched your mail and notes". A citation counts, since the server searches before any tool. */
export function formatFinishedActivity({ activities, citations }: ChatMessage): string {
  const citedTypes = citations.map((citation) => citation.type);
  const hasReadMail = activities.includes('search_mail') || activities.includes('read_thread');
  const sources = [
    (hasReadMail || citedTypes.includes('email')) && 'mail',
    (activities.includes('search_notes') || citedTypes.includes('note')) && 'notes',
    activities.includes('list_events') && 'calendar',
  ].filter((source) => source !== false);

  const lastSource = sources.pop();
  if (!lastSource) return 'Assistant';
  return `Searched your ${sources.length > 0 ? `${sources.join(', ')} and ` : ''}${lastSource}`;
}

export function formatReplyFailure(errorCode: string | null): string {
  return FAILURE_MESSAGES[errorCode ?? ''] ?? 'Your assistant couldn’t answer.';
}
