import { isAllowedUrl, parseLinkInput, parseMailtoUrl } from './urls';

describe('isAllowedUrl', () => {
  it.each(['javascript:run()', 'file:///notes.txt', 'clearday://inbox', '/relative', ''])(
    'rejects "%s"',
    (url) => {
      expect(isAllowedUrl(url)).toBe(false);
    },
  );
});

describe('parseLinkInput', () => {
  it.each([
    [' example.com/plan ', 'https://example.com/plan'],
    ['HTTP://example.com', 'HTTP://example.com'],
    ['sam@example.com', 'mailto:sam@example.com'],
    ['the plan', null],
    ['javascript:a.b', null],
  ])('parses "%s" as %s', (input, expectedUrl) => {
    expect(parseLinkInput(input)).toBe(expectedUrl);
  });
});

describe('parseMailtoUrl', () => {
  it('reads the recipients and subject, and ignores Bcc', () => {
    const url = 'mailto:sam+q1@example.com,lee@example.com?subject=Q1%20plan&bcc=x@example.com';

    expect(parseMailtoUrl(url)).toEqual({
      to: ['sam+q1@example.com', 'lee@example.com'],
      subject: 'Q1 plan',
    });
  });

  it('returns null for a web address', () => {
    expect(parseMailtoUrl('https://example.com')).toBeNull();
  });
});
