import type { AxiosInstance } from 'axios';

import type { AuthBrowser } from '@/platform/types';
import type { Schemas } from '@/types/api';
import type { MailConnection } from '@/types/feed';
import { createCodeChallenge, createCodeVerifier } from '@/utils/pkce';

import { ApiError } from './apiError';

export type MailConsentOutcome =
  | { status: 'connected'; connection: MailConnection }
  | { status: 'dismissed' | 'adminApprovalRequired'; adminConsentUrl: string };

/** Runs the browser part of a flow. `completion` is null if the user closed the browser. */
async function authorizeInBrowser<Links extends { authorizationUrl: string }>(
  http: AxiosInstance,
  browser: AuthBrowser,
  startPath: string,
): Promise<{ links: Links; completion: Schemas['AuthorizationCompletion'] | null }> {
  const codeVerifier = createCodeVerifier();
  const start: Schemas['AuthorizationStart'] = {
    codeChallenge: await createCodeChallenge(codeVerifier),
    redirectUrl: browser.getRedirectUrl(),
  };
  const { data: links } = await http.post<Links>(startPath, start);

  const redirectUrl = await browser.openSession(links.authorizationUrl);
  const code = redirectUrl && new URL(redirectUrl).searchParams.get('code');
  return { links, completion: code ? { code, codeVerifier } : null };
}

/** Resolves to null if the user closed the browser. */
export async function requestSignIn(
  http: AxiosInstance,
  browser: AuthBrowser,
): Promise<Schemas['SignInResult'] | null> {
  const { completion } = await authorizeInBrowser<Schemas['SignInLink']>(
    http,
    browser,
    '/auth/start',
  );
  if (!completion) return null;
  const response = await http.post<Schemas['SignInResult']>('/auth/callback', completion);
  return response.data;
}

export async function requestMailConsent(
  http: AxiosInstance,
  browser: AuthBrowser,
): Promise<MailConsentOutcome> {
  const {
    links: { adminConsentUrl },
    completion,
  } = await authorizeInBrowser<Schemas['MailConsentLinks']>(http, browser, '/mail/connect');
  if (!completion) return { status: 'dismissed', adminConsentUrl };

  try {
    const response = await http.post<MailConnection>('/mail/connect/callback', completion);
    return { status: 'connected', connection: response.data };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'admin_consent_required') {
      return { status: 'adminApprovalRequired', adminConsentUrl };
    }
    throw error;
  }
}

export async function disconnectMail(http: AxiosInstance): Promise<void> {
  await http.delete('/mail/connect');
}
