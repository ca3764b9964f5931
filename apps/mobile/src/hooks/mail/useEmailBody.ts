import { useGetEmailBodyQuery } from '@/store/mailApi';
import { useCacheEmailBodyQuery } from '@/store/mailServerApi';

/** Reads the cached HTML, and downloads it if it is missing. `body` is null until then. */
export function useEmailBody(emailId: string) {
  const { currentData: body = null } = useGetEmailBodyQuery(emailId);
  const { isError, refetch } = useCacheEmailBodyQuery(emailId);
  return { body, hasFailed: isError && body === null, retry: () => void refetch() };
}
