import {
  convertPlainTextToRichText,
  convertRichTextToPlainText,
  sanitizeRichText,
} from './richText';

describe('sanitizeRichText', () => {
  it('keeps formatting and web links', () => {
    const html = '<p><b>Plan</b> <a href="https://example.com/?a=1&amp;b=2">here</a></p>';

    expect(sanitizeRichText(html)).toBe(html);
  });

  it.each([
    ['a script', '<script>run()</script>Hi', 'Hi'],
    ['an image', '<img src="https://example.com/a.png" onerror="run()">Hi', 'Hi'],
    ['an event handler', '<p onclick="run()">Hi</p>', '<p>Hi</p>'],
    ['a javascript URL', '<a href="javascript:run()">Hi</a>', '<a>Hi</a>'],
  ])('removes %s', (_description, html, expectedHtml) => {
    expect(sanitizeRichText(html)).toBe(expectedHtml);
  });
});

describe('convertRichTextToPlainText', () => {
  it('puts each block on its own line', () => {
    expect(convertRichTextToPlainText('One<div>Two</div><ul><li>Three</li></ul>')).toBe(
      'One\nTwo\nThree',
    );
  });

  it('decodes entities', () => {
    expect(convertRichTextToPlainText('<p>R&amp;D&nbsp;&lt;draft&gt;</p>')).toBe('R&D <draft>');
  });
});

describe('convertPlainTextToRichText', () => {
  it('escapes markup', () => {
    expect(convertPlainTextToRichText('a <b> c')).toBe('<p>a &lt;b&gt; c</p>');
  });
});
