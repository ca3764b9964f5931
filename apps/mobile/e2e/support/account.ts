import { type APIRequestContext, expect, type Page } from '@playwright/test';

import { signInThroughBrowser } from './signIn';

interface UsageDay {
  daysAgo: number;
  conversationCount?: number;
  userMessageCount?: number;
  triagedEmailCount?: number;
  aiDraftCount?: number;
  noteCount?: number;
}

interface InviteeOptions {
  email: string;
  requiresAdminConsent?: boolean;
}

/** Stores backdated activity for the member `email`. */
export async function recordUsage(
  control: APIRequestContext,
  email: string,
  days: UsageDay[],
): Promise<void> {
  await expect(await control.post(`/control/members/${email}/usage`, { data: { days } })).toBeOK();
}

/** Invites a new account and signs it in, which leads to Mail Connect. */
export async function signInAsInvitee(
  page: Page,
  control: APIRequestContext,
  invitee: InviteeOptions,
): Promise<void> {
  await expect(await control.post('/control/invites', { data: invitee })).toBeOK();
  await page.goto('/');
  await signInThroughBrowser(page, invitee.email);
  await expect(page.getByRole('heading', { name: 'Connect your mail' })).toBeVisible();
}

/** Starts from the Settings tab. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function pressInDialog(
  page: Page,
  title: string | RegExp,
  buttonName: string,
): Promise<void> {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

/** Starts from Team. */
export async function submitInvite(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Send invite', exact: true }).click();
}
