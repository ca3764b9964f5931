import { useToast } from '@/hooks/useToast';
import type { RequestFailure } from '@/services/apiError';

const RECONNECT_MESSAGE = 'Reconnect Microsoft 365, then try again.';
const MICROSOFT_MESSAGE = 'Microsoft 365 isn’t answering. Try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string> = {
  cloud_link_not_downloadable: 'This is a OneDrive link. Open it in Outlook.',
  network_error: 'No connection. Try again when you’re online.',
  mail_connection_expired: RECONNECT_MESSAGE,
  mail_not_connected: RECONNECT_MESSAGE,
  mailbox_not_enabled: 'This account has no Microsoft 365 mailbox.',
  microsoft_throttled: MICROSOFT_MESSAGE,
  microsoft_unavailable: MICROSOFT_MESSAGE,
  model_unavailable: 'Your assistant isn’t available. Try again in a moment.',
  sync_in_progress: 'Still checking for new mail.',
};

/** Returns a function that explains a failed mail request, or shows `fallbackMessage`. */
export function useFailureToast() {
  const { showToast } = useToast();
  return (failure: Partial<Pick<RequestFailure, 'code'>>, fallbackMessage: string) =>
    showToast({ message: MESSAGES_BY_CODE[failure.code ?? ''] ?? fallbackMessage, tone: 'error' });
}
