import { decode, encode } from 'html-entities';
import { FilterXSS } from 'xss';

import { isAllowedUrl } from './urls';

const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u', 's', 'code', 'br'];
const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote', 'pre', 'h1', 'h2', 'h3'];
const LINE_BREAK_PATTERN = new RegExp(`<br\\s*/?>|(</?(${BLOCK_TAGS.join('|')})>\\s*)+`, 'g');

const richTextFilter = new FilterXSS({
  allowList: {
    ...Object.fromEntries([...INLINE_TAGS, ...BLOCK_TAGS].map((tag) => [tag, []])),
    a: ['href'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
  // An empty string drops the attribute; undefined applies the default escaping.
  onTagAttr: (_tag, name, value) => (name === 'href' && !isAllowedUrl(value) ? '' : undefined),
});

/** Keeps text formatting and links. Removes scripts, styles, images and every other attribute. */
export function sanitizeRichText(html: string): string {
  return richTextFilter.process(html);
}

export function convertRichTextToPlainText(html: string): string {
  const text = sanitizeRichText(html)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(/<[^>]*>/g, '');
  return decode(text).replaceAll('\u00a0', ' ').trim();
}

export function convertPlainTextToRichText(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .filter(Boolean)
    .map((paragraph) => `<p>${encode(paragraph).replace(/\r?\n/g, '<br>')}</p>`)
    .join('');
}
