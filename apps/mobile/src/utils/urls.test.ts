import { isAllowedUrl, parseLinkInput } from './urls';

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
