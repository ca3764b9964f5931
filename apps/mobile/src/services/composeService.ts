import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { Draft } from '@/types/feed';

// A reply that may be held waits for a mailbox sync.
const SEND_TIMEOUT_MS = 60_000;
const AI_DRAFT_TIMEOUT_MS = 90_000;
// Enough for 25 MB at 250 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

export async function postSend(http: AxiosInstance, request: Schemas['DraftSend']): Promise<Draft> {
  const response = await http.post<Draft>('/mail/send', request, { timeout: SEND_TIMEOUT_MS });
  return response.data;
}

export async function postDiscard(http: AxiosInstance, draftId: string): Promise<Draft> {
  const response = await http.post<Draft>(`/drafts/${draftId}/discard`);
  return response.data;
}

export async function putUpload(
  http: AxiosInstance,
  uploadId: string,
  form: FormData,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await http.put(`/uploads/${uploadId}`, form, {
    // Without it, axios labels a form as URL-encoded on React Native, which Android refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export async function postAiDraft(
  http: AxiosInstance,
  request: Schemas['AiDraftCreate'],
): Promise<Schemas['AiDraftPublic']> {
  const response = await http.post<Schemas['AiDraftPublic']>('/drafts/ai', request, {
    timeout: AI_DRAFT_TIMEOUT_MS,
  });
  return response.data;
}
