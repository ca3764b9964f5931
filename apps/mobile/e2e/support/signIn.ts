import type { Page } from '@playwright/test';

/** Presses the app's button `buttonName`, and returns the Microsoft page that it opens. */
export async function openMicrosoftPage(page: Page, buttonName: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  return popup;
}

/** Starts from the Sign-in screen. */
export async function signInThroughBrowser(page: Page, email: string): Promise<void> {
  const microsoftPage = await openMicrosoftPage(page, 'Sign in with work account');
  await microsoftPage.getByLabel('Email address').fill(email);
  await microsoftPage.getByRole('button', { name: 'Next' }).click();
}

/** Starts from Mail Connect, and presses `answer` on Microsoft's consent page. */
export async function answerMailConsent(
  page: Page,
  answer: 'Accept' | 'Cancel' | 'Return to the application',
  buttonName = 'Connect Microsoft 365',
): Promise<void> {
  const microsoftPage = await openMicrosoftPage(page, buttonName);
  await microsoftPage.getByRole('button', { name: answer }).click();
}
