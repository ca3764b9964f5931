import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useRef } from 'react';

import { useProfile } from '@/hooks/useAccount';
import { useGetNextThreadIdQuery, useListThreadEmailsQuery } from '@/store/mailApi';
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

export function useNextThreadId(threadId: string, group: TriageGroup | undefined): string | null {
  return useGetNextThreadIdQuery(group ? { threadId, group } : skipToken).currentData ?? null;
}
