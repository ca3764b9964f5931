import type { Recipient } from '@/types/compose';

import { listAllRecipients } from './recipients';
import {
  getDefaultReplyMode,
  getForwardSubject,
  getReplyRecipients,
  getReplySubject,
  toggleReplyAll,
} from './replies';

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

describe('getDefaultReplyMode', () => {
  test.each([
    ['a visible recipient of group mail', ORIGINAL, 'replyAll'],
    ['the only recipient', { ...ORIGINAL, to: createRecipients('alex'), cc: [] }, 'reply'],
    ['in Bcc', { ...ORIGINAL, to: createRecipients('b') }, 'reply'],
    [
      'the author of group mail',
      { ...ORIGINAL, from: USER_ADDRESS, to: createRecipients('b') },
      'replyAll',
    ],
  ])('when the user is %s', (_description, original, expectedMode) => {
    expect(getDefaultReplyMode(original, USER_ADDRESS)).toBe(expectedMode);
  });
});

describe('toggleReplyAll', () => {
  const otherParticipants = createRecipients('b', 'c');

  test('keeps a Cc that the user added when it removes the other participants', () => {
    const recipients = { to: [], cc: createRecipients('b', 'c', 'added'), bcc: [] };

    const result = toggleReplyAll({ mode: 'replyAll', recipients }, otherParticipants);

    expect(result.recipients.cc).toEqual(createRecipients('added'));
  });

  test('does not copy a participant that the user put in Bcc', () => {
    const recipients = { to: [], cc: [], bcc: createRecipients('b') };

    const result = toggleReplyAll({ mode: 'reply', recipients }, otherParticipants);

    expect(result.recipients.cc).toEqual(createRecipients('c'));
  });
});

test.each([
  ['Budget', 'Re: Budget'],
  ['RE: Budget', 'RE: Budget'],
  ['(No subject)', 'Re:'],
])('the subject of a reply to "%s" is "%s"', (subject, expectedSubject) => {
  expect(getReplySubject(subject)).toBe(expectedSubject);
});

test.each([
  ['Re: Budget', 'Fw: Re: Budget'],
  ['Fwd: Budget', 'Fwd: Budget'],
])('the subject of a forward of "%s" is "%s"', (subject, expectedSubject) => {
  expect(getForwardSubject(subject)).toBe(expectedSubject);
});
