import type { Recipient } from '@/types/compose';

import { listAllRecipients } from './recipients';
import { getForwardSubject, getReplyRecipients, getReplySubject } from './replies';

const USER_ADDRESS = 'alex@example.com';

function createRecipients(...localParts: string[]): Recipient[] {
  return localParts.map((localPart) => ({ name: '', address: `${localPart}@example.com` }));
}

const ORIGINAL = {
  from: 'a@example.com',
  fromName: '',
  replyTo: createRecipients('desk'),
  to: createRecipients('Alex', 'b'),
  cc: createRecipients('B', 'c'),
};

describe('getReplyRecipients', () => {
  test('addresses Reply-To and every other recipient once in a reply to all', () => {
    const lists = getReplyRecipients(ORIGINAL, 'replyAll', USER_ADDRESS);

    expect(listAllRecipients(lists)).toEqual(createRecipients('desk', 'b', 'c'));
  });

  test('addresses only the sender in a reply to a message without Reply-To', () => {
    const lists = getReplyRecipients({ ...ORIGINAL, replyTo: [] }, 'reply', USER_ADDRESS);

    expect(listAllRecipients(lists)).toEqual(createRecipients('a'));
  });

  test('addresses the original recipients in a reply to the user’s own message', () => {
    const ownMessage = { ...ORIGINAL, from: USER_ADDRESS, to: createRecipients('b') };

    const lists = getReplyRecipients(ownMessage, 'reply', USER_ADDRESS);

    expect(lists.to).toEqual(createRecipients('b'));
  });

  test('addresses nobody in a reply to a message without a sender', () => {
    const lists = getReplyRecipients({ ...ORIGINAL, from: '', replyTo: [] }, 'reply', USER_ADDRESS);

    expect(lists.to).toEqual([]);
  });
});

test.each([
  ['Budget', 'Re: Budget'],
  ['RE: Budget', 'RE: Budget'],
])('the subject of a reply to "%s" is "%s"', (subject, expectedSubject) => {
  expect(getReplySubject(subject)).toBe(expectedSubject);
});

test.each([
  ['Re: Budget', 'Fw: Re: Budget'],
  ['Fwd: Budget', 'Fwd: Budget'],
])('the subject of a forward of "%s" is "%s"', (subject, expectedSubject) => {
  expect(getForwardSubject(subject)).toBe(expectedSubject);
});
