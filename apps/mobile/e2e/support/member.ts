import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { Options as MailOptions } from 'nodemailer/lib/mailer';

export type { MailOptions };

export interface DeliveredMail {
  id: string;
  /** Pass it as `references` of another mail to continue the thread. */
  messageId: string;
}

interface EventOptions {
  subject: string;
  start: Date;
  end: Date;
  isAllDay?: boolean;
  location?: string;
  attendees?: string[];
  joinUrl?: string;
}

/** A signed-in member with a connected mailbox, in the real backend and its fakes. */
export class Member {
  constructor(
    readonly email: string,
    readonly token: string,
    /** Calls the API as this member. */
    readonly api: APIRequestContext,
    private readonly control: APIRequestContext,
  ) {}

  /** Puts a message into the fake mailbox, received at `options.date` or now. It reaches the server at the next sync. */
  async deliverMail(options: MailOptions, mailFolderId = 'inbox'): Promise<DeliveredMail> {
    const receivedAt = new Date(options.date ?? Date.now()).toISOString();
    const messageId = `<${randomUUID()}@mail.example>`;
    const message = new MailComposer({
      from: 'Maya Okafor <maya@partner.example>',
      to: this.email,
      messageId,
      ...options,
    });
    const response = await this.control.post(`/control/mailboxes/${this.email}/messages`, {
      params: { mailFolderId, receivedAt },
      headers: { 'Content-Type': 'message/rfc822' },
      data: await message.compile().build(),
    });
    await expect(response).toBeOK();
    const { id } = (await response.json()) as { id: string };
    return { id, messageId };
  }

  /** Syncs the mailbox on the server and waits until triage has finished. */
  async syncMail(): Promise<void> {
    await expect(await this.api.post('/mail/sync')).toBeOK();
    await expect
      .poll(async () => {
        const mail = await this.getJson<{ items: { folder: string; triage: string }[] }>(
          '/mail?segment=all',
        );
        return mail.items.some(({ folder, triage }) => folder === 'inbox' && triage === 'pending');
      })
      .toBe(false);
  }

  /** The raw MIME of every message that the provider delivered for this member. */
  async listDeliveries(): Promise<string[]> {
    const response = await this.control.get(`/control/mailboxes/${this.email}/deliveries`);
    const { items } = (await response.json()) as { items: { rawMime: string }[] };
    return items.map((item) => item.rawMime);
  }

  async changeInOutlook(emailId: string, change: { isRead?: boolean; mailFolderId?: string }) {
    const path = `/control/mailboxes/${this.email}/messages/${encodeURIComponent(emailId)}`;
    await expect(await this.control.patch(path, { data: change })).toBeOK();
  }

  async replyInOutlook(emailId: string, text: string): Promise<void> {
    const path = `/control/mailboxes/${this.email}/messages/${encodeURIComponent(emailId)}/reply`;
    await expect(await this.control.post(path, { data: { text } })).toBeOK();
  }

  async addEvent(event: EventOptions): Promise<void> {
    const path = `/control/mailboxes/${this.email}/events`;
    await expect(await this.control.post(path, { data: event })).toBeOK();
  }

  async armFault(fault: string, failureCount = 1): Promise<void> {
    const data = { email: this.email, fault, failureCount };
    await expect(await this.control.post('/control/faults', { data })).toBeOK();
  }

  async getJson<Body>(path: string): Promise<Body> {
    const response = await this.api.get(path);
    await expect(response).toBeOK();
    return (await response.json()) as Body;
  }
}
