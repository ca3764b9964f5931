import { type Locator, type Page, expect } from '@playwright/test';
import { subDays } from 'date-fns';

import type { MailOptions, Member } from './member';

export const BUDGET_REQUEST = {
  from: 'Maya Okafor <maya@partner.example>',
  subject: 'Budget sign-off',
  text: 'Can you approve the revised total?',
} satisfies MailOptions;

export const SURVEY_REQUEST = {
  from: 'Tomás Reis <tomas@partner.example>',
  subject: 'Site survey dates',
  text: 'Could you pick a date for the café survey?',
} satisfies MailOptions;

export const OFFICE_UPDATE = {
  from: 'Facilities <facilities@partner.example>',
  subject: 'Office closure',
  text: 'The office is closed on Friday.',
} satisfies MailOptions;

/** A time zone where it is between 9:00 and 10:00 now, so that "today" has room for meetings. */
export function getMorningTimeZone(): string {
  const offsetHours = ((9 - new Date().getUTCHours() + 35) % 24) - 11;
  // The sign of an Etc zone is the inverse of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Delivers `mails`, newest first, and waits until the server has sorted them. */
export async function seedMailbox(member: Member, mails: MailOptions[]): Promise<void> {
  for (const [index, mail] of mails.entries()) {
    await member.deliverMail({ date: new Date(Date.now() - (index + 1) * 60_000), ...mail });
  }
  await member.syncMail();
}

/** Adds a question that the member sent a week ago, so that it is listed in Waiting. */
export async function deliverUnansweredQuestion(member: Member, subject: string): Promise<void> {
  const { from: to, text } = SURVEY_REQUEST;
  const question = { from: member.email, to, subject, text, date: subDays(new Date(), 7) };
  await member.deliverMail(question, 'sentitems');
}

/** Call it before the app opens. The wait includes the launch, so only the test's timeout applies. */
export function waitForMailSync(page: Page): Promise<unknown> {
  return page.waitForResponse('**/mail/sync', { timeout: 0 });
}

export function getThreadRow(page: Page, subject: string): Locator {
  const name = `, ${subject}, `;
  return page.getByRole('button', { name }).or(page.getByRole('checkbox', { name }));
}

export function getMessageBody(page: Page): Locator {
  return page.frameLocator('iframe[title^="Message from"]').locator('body');
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function selectSegment(page: Page, name: 'Needs Action' | 'FYI' | 'All') {
  await page.getByRole('tab', { name }).click();
}

export async function chooseMailboxAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Mailbox');
  const menu = page.getByRole('dialog', { name: 'Mailbox' });
  await menu.getByRole('button', { name: label }).click();
  await expect(menu).toBeHidden();
}

export async function listServerSubjects(member: Member, segment: string): Promise<string[]> {
  const { items } = await member.getJson<{ items: { subject: string }[] }>(
    `/mail?segment=${segment}`,
  );
  return items.map((item) => item.subject);
}
