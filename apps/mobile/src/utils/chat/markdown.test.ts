import { convertMarkdownToPlainText, convertMarkdownToRichText } from './markdown';

describe('convertMarkdownToPlainText', () => {
  it.each([
    ['emphasis', '**Approve** the *budget*', 'Approve the budget'],
    ['a citation marker', 'Due by noon [^1] [^2].', 'Due by noon.'],
    ['a line that looks like a footnote', '[^1]: Maya', ': Maya'],
    ['a nested list', '1. One\n   - Two\n2. Three', '1. One\n  • Two\n2. Three'],
    ['a task list', '- [x] Order cable', '[x] Order cable'],
    ['a table', '| A | B |\n| - | - |\n| 1 | 2 |', 'A · B\n1 · 2'],
    ['a labelled link', '[Plan](https://a.example/p)', 'Plan (https://a.example/p)'],
    ['a bare link', 'https://a.example/p', 'https://a.example/p'],
    ['special characters', 'R&D <team> 2 \\* 3 &amp; 4', 'R&D <team> 2 * 3 & 4'],
  ])('converts %s', (_description, markdown, expectedText) => {
    expect(convertMarkdownToPlainText(markdown)).toBe(expectedText);
  });
});

describe('convertMarkdownToRichText', () => {
  it.each([
    ['keeps emphasis', '**Approve**', '<p><strong>Approve</strong></p>'],
    ['removes citation markers', 'By noon [^1].', '<p>By noon.</p>'],
    ['replaces an image with its text', '![Chart](https://a.example/c.png)', '<p>Chart</p>'],
    ['escapes HTML', '<img src=x> a', '<p>&lt;img src=x&gt; a</p>'],
    ['removes an unsafe link target', '[Open](javascript:run())', '<p><a>Open</a></p>'],
    ['separates table cells', '| A | B |\n| - | - |\n| 1 | 2 |', '<p>A · B<br>1 · 2</p>'],
  ])('%s', (_description, markdown, expectedHtml) => {
    expect(convertMarkdownToRichText(markdown)).toBe(expectedHtml);
  });
});
