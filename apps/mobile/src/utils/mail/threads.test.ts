import { buildEmail } from '@test/records';

import { createThread } from './threads';

const FUTURE = '2999-01-01T08:00:00Z';

describe('createThread', () => {
  it('stays in Needs Action when a later message is FYI', () => {
    const emails = [buildEmail(), buildEmail({ id: 'email-2', triage: 'fyi' })];

    expect(createThread(emails)?.triage).toBe('needs_action');
  });

  it('has no group once every received message is handled', () => {
    const emails = [buildEmail({ handled: true }), buildEmail({ id: 'sent', folder: 'sentitems' })];

    expect(createThread(emails)?.triage).toBeNull();
  });

  it('is not snoozed when a newer message is not', () => {
    const emails = [buildEmail({ snoozedUntil: FUTURE }), buildEmail({ id: 'email-2' })];

    expect(createThread(emails)?.snoozedUntil).toBeNull();
  });

  it('drops the deadline of a handled message', () => {
    const emails = [buildEmail({ handled: true, dueAt: FUTURE }), buildEmail({ id: 'email-2' })];

    expect(createThread(emails)?.dueAt).toBeNull();
  });

  it.each([
    ['a reply to the sender', 'Maya@contoso.example', true],
    ['a forward to someone else', 'jonas@contoso.example', false],
  ])('after %s (%s), isAnswered is %s', (_description, address, expectedValue) => {
    const sentEmail = buildEmail({ id: 'sent', folder: 'sentitems', to: [{ name: '', address }] });

    expect(createThread([buildEmail(), sentEmail])?.isAnswered).toBe(expectedValue);
  });

  it('shows placeholders for a message without sender, subject or text', () => {
    const email = buildEmail({ from: '', fromName: '', subject: '', preview: '' });

    expect(createThread([email])).toMatchObject({
      subject: '(No subject)',
      latest: { contact: { name: 'Unknown sender' }, preview: '(No text)' },
    });
  });
});
