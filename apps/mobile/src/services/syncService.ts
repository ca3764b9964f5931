import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { ChangePage, EmailItem } from '@/types/feed';

/** The server answers only after Microsoft Graph has. */
const MAIL_SYNC_TIMEOUT_MS = 60_000;

export async function fetchChanges(
  http: AxiosInstance,
  cursor: string | null,
): Promise<ChangePage> {
  const response = await http.get<ChangePage>('/changes', { params: { cursor } });
  return response.data;
}

export async function fetchNeedsActionMail(http: AxiosInstance): Promise<EmailItem[]> {
  const response = await http.get<Schemas['Page_EmailItemPublic_']>('/mail', {
    params: { segment: 'needs_action' },
  });
  return response.data.items;
}

export async function requestMailSync(http: AxiosInstance): Promise<void> {
  await http.post('/mail/sync', undefined, { timeout: MAIL_SYNC_TIMEOUT_MS });
}
