import { rankContacts, suggestContacts } from './contacts';

const TOMAS = { name: 'Tomás Reis', address: 't.reis@vendor.example' };
const MAYA = { name: 'Maya Okafor', address: 'maya@contoso.example' };

describe('rankContacts', () => {
  test('ranks someone whom the user wrote to above a more frequent sender', () => {
    const received = { isSent: false, sender: TOMAS, recipients: [] };
    const sent = { isSent: true, sender: TOMAS, recipients: [MAYA] };

    expect(rankContacts([received, received, sent])).toEqual([MAYA, TOMAS]);
  });

  test('omits a no-reply address', () => {
    const sender = { name: 'Build', address: 'No-Reply@ci.example' };

    expect(rankContacts([{ isSent: false, sender, recipients: [] }])).toEqual([]);
  });
});

describe('suggestContacts', () => {
  test.each(['tomas', 'REIS, to', 'vendor', 't.reis@v'])('finds Tomás by "%s"', (text) => {
    expect(suggestContacts([MAYA, TOMAS], text, [])).toEqual([TOMAS]);
  });

  test('omits someone who is already a recipient', () => {
    expect(suggestContacts([MAYA], 'maya', ['Maya@contoso.example'])).toEqual([]);
  });
});
