import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { Profile } from '@/types/feed';

const REVOCATION_TIMEOUT_MS = 5_000;

export async function patchProfile(
  http: AxiosInstance,
  update: Schemas['ProfileUpdate'],
): Promise<Profile> {
  const response = await http.patch<Profile>('/me', update);
  return response.data;
}

export async function revokeToken(http: AxiosInstance): Promise<void> {
  await http.post('/auth/sign-out', undefined, { timeout: REVOCATION_TIMEOUT_MS });
}
