import { useGetThreadSummaryQuery } from '@/store/mailApi';
import { useSummarizeThreadMutation } from '@/store/mailServerApi';
import type { Thread } from '@/types/mail';

import { useFailureToast } from './useFailureToast';

export function useThreadSummary(thread: Thread) {
  const { currentData: cachedSummary } = useGetThreadSummaryQuery(thread.id);
  const [summarizeThread, { isLoading }] = useSummarizeThreadMutation();
  const showFailure = useFailureToast();
  const isCurrent =
    cachedSummary?.lastEmailId === thread.latest.emailId &&
    cachedSummary.messageCount === thread.messageCount;

  async function summarize() {
    const { error } = await summarizeThread(thread.id);
    if (error) showFailure(error, 'Couldn’t summarize this thread.');
  }

  return {
    /** Null until requested, and again once the thread has changed. */
    summary: isCurrent ? cachedSummary.summary : null,
    isLoading,
    summarize: () => void summarize(),
  };
}
