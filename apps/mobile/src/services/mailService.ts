import type { AxiosInstance } from 'axios';
import { pick } from 'es-toolkit';

import type { Schemas } from '@/types/api';
import type { EmailItem, SenderRule, ThreadSummary } from '@/types/feed';
import type { EmailBody, EmailUpdate } from '@/types/mail';

const SUMMARY_TIMEOUT_MS = 120_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

const getEmailPath = (emailId: string) => `/mail/${encodeURIComponent(emailId)}`;
const getRulePath = (address: string) => `/sender-rules/${encodeURIComponent(address)}`;

export async function fetchEmailBody(http: AxiosInstance, emailId: string): Promise<EmailBody> {
  const { data } = await http.get<Schemas['EmailDetail']>(getEmailPath(emailId));
  return pick(data, ['bodyHtml', 'quotedHtml', 'hasRemoteImages', 'isComplete']);
}

export async function patchEmails(
  http: AxiosInstance,
  { emailIds, fields }: EmailUpdate,
): Promise<EmailItem[]> {
  const response = await http.patch<{ items: EmailItem[] }>('/mail', { ids: emailIds, ...fields });
  return response.data.items;
}

export async function downloadAttachment(
  http: AxiosInstance,
  emailId: string,
  attachmentId: string,
): Promise<ArrayBuffer> {
  const response = await http.get<ArrayBuffer>(
    `${getEmailPath(emailId)}/attachments/${encodeURIComponent(attachmentId)}`,
    { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS },
  );
  return response.data;
}

export async function requestThreadSummary(
  http: AxiosInstance,
  threadId: string,
): Promise<ThreadSummary> {
  const response = await http.post<ThreadSummary>(
    `/mail/threads/${encodeURIComponent(threadId)}/summary`,
    undefined,
    { timeout: SUMMARY_TIMEOUT_MS },
  );
  return response.data;
}

export async function putSenderRule(http: AxiosInstance, rule: SenderRule): Promise<SenderRule> {
  const { id, triage, senderName } = rule;
  const response = await http.put<SenderRule>(getRulePath(id), { triage, senderName });
  return response.data;
}

export async function deleteSenderRule(http: AxiosInstance, address: string): Promise<void> {
  await http.delete(getRulePath(address));
}
