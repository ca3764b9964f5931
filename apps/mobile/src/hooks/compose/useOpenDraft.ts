import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOpenDraftQuery } from '@/store/composeApi';
import type { ComposeParams } from '@/types/compose';

export function useOpenDraft(params: ComposeParams) {
  const [options] = useState(() => ({ ...params, newDraftId: randomUUID() }));
  const { data: openedDraft, isError, refetch } = useOpenDraftQuery(options);
  return { openedDraft, isError, retry: () => void refetch() };
}
