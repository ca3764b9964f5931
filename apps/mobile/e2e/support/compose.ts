import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';
import { chooseMailboxAction, getButton, getThreadRow, selectSegment } from './inbox';
import type { Member } from './member';

/** Covers the 5 s undo window, the job's pick-up and the provider's response. */
export const SEND_TIMEOUT = { timeout: 30_000 };

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openThread(page: Page, subject: string): Promise<void> {
  await selectSegment(page, 'All');
  await getThreadRow(page, subject).click();
}

export async function openMailboxList(page: Page, name: 'Drafts' | 'Outbox'): Promise<void> {
  await chooseMailboxAction(page, name);
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function writeNewMail(
  page: Page,
  { to = 'maya@partner.example', subject = 'Site survey', body = 'The 21st works for us.' } = {},
): Promise<void> {
  await getButton(page, 'New mail').click();
  await getField(page, 'To').fill(to);
  await getField(page, 'Subject').fill(subject);
  await getField(page, 'Message').fill(body);
}

export async function attachFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach files').click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

/** Waits for the member's only delivery, and returns its MIME. */
export async function waitForDelivery(member: Member): Promise<string> {
  await expect.poll(() => member.listDeliveries(), SEND_TIMEOUT).toHaveLength(1);
  const [rawMime = ''] = await member.listDeliveries();
  return rawMime;
}

/** Omits the body, whose quoted history repeats the original's From, To and Cc lines. */
export async function waitForDeliveredHeaders(member: Member): Promise<string> {
  const [headers = ''] = (await waitForDelivery(member)).split('\r\n\r\n');
  return headers;
}
