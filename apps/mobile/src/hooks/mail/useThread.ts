import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useRef } from 'react';

import { useProfile } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppStore';
import { mailApi, useGetNextThreadIdQuery, useListThreadEmailsQuery } from '@/store/mailApi';
import type { Thread, TriageGroup } from '@/types/mail';
import { createThread } from '@/utils/mail/threads';

import { useMailActions } from './useMailActions';

/** `thread` is undefined while it loads, and null if the cache does not contain it. */
export function useThread(threadId: string) {
  const { currentData: emails, isError, refetch } = useListThreadEmailsQuery(threadId);
  // Replies depend on the user's own address, so a thread is ready only with the profile.
  const profile = useProfile();
  const thread = useMemo(() => profile && emails && createThread(emails), [profile, emails]);
  return { thread, emails: emails ?? [], isError, retry: () => void refetch() };
}

export function usePrefetchThread(): (threadId: string) => void {
  return mailApi.usePrefetch('listThreadEmails');
}

/** Marks each message read once, so that "Mark unread" is not reverted. */
export function useMarkReadOnView({ unreadEmailIds }: Thread): void {
  const { setEmailsRead } = useMailActions();
  const isFocused = useIsFocused();
  const markedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused) return;
    const newIds = unreadEmailIds.filter((id) => !markedIds.current.has(id));
    newIds.forEach((id) => markedIds.current.add(id));
    void setEmailsRead(newIds, true);
  }, [isFocused, unreadEmailIds, setEmailsRead]);
}

/** Returns a function that finds the next thread, which is preloaded to show without a skeleton. */
export function useGetNextThreadId(threadId: string, group: TriageGroup | undefined) {
  const dispatch = useAppDispatch();
  const { currentData: nextThreadId } = useGetNextThreadIdQuery(
    group ? { threadId, group } : skipToken,
  );
  mailApi.endpoints.listThreadEmails.useQuerySubscription(nextThreadId ?? skipToken);

  return async (): Promise<string | null> => {
    if (!group) return null;
    if (nextThreadId !== undefined) return nextThreadId;
    // A quick tap can precede the query's first result.
    const { data } = await dispatch(
      mailApi.endpoints.getNextThreadId.initiate({ threadId, group }, { subscribe: false }),
    );
    return data ?? null;
  };
}
