import type { Page } from '@playwright/test';

import type { Member } from './member';

/** Stores `member`'s credentials as a completed sign-in does, in the preview's secure store. */
export async function storeSession(page: Page, member: Member): Promise<void> {
  const { id: userId } = await member.getJson<{ id: string }>('/me');
  // Local storage needs a document of the app's origin; an empty one avoids loading the app.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (credentials) => localStorage.setItem('credentials', credentials),
    JSON.stringify({ userId, token: member.token }),
  );
}
