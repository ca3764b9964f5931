import { decode, encode } from 'html-entities';
import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import { sanitizeRichText } from '@/utils/richText';
import { isAllowedUrl } from '@/utils/urls';

/** The space belongs to the marker, so that removing a marker leaves no gap before a full stop. */
const CITATION_PATTERN = / ?\[\^(\d{1,3})\]/;
const LEADING_CITATION_PATTERN = new RegExp(`^${CITATION_PATTERN.source}`);
const LINK_HOST_PATTERN = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\:]+)/i;
const CELL_SEPARATOR = ' · ';

export interface CitationToken {
  type: 'citation';
  raw: string;
  number: number;
}

export type MarkdownToken = MarkedToken | CitationToken;

const markdown = new Marked({
  breaks: true,
  extensions: [
    {
      name: 'citation',
      level: 'inline',
      start: (source) => CITATION_PATTERN.exec(source)?.index,
      tokenizer(source): CitationToken | undefined {
        const match = LEADING_CITATION_PATTERN.exec(source);
        return match ? { type: 'citation', raw: match[0], number: Number(match[1]) } : undefined;
      },
      renderer: () => '',
    },
  ],
  // Without these, HTML and a line such as "[^1]: note" stay text.
  tokenizer: { html: () => undefined, tag: () => undefined, def: () => undefined },
  // The rich text of notes and mail has no images, tables, checkboxes or small headings.
  renderer: {
    image: ({ text }) => encode(text),
    checkbox: ({ checked }) => `${formatCheckbox(checked)} `,
    heading({ tokens }) {
      return `<p><strong>${this.parser.parseInline(tokens)}</strong></p>`;
    },
    table({ header, rows }) {
      const formatRow = (cells: Tokens.TableCell[]) =>
        cells.map((cell) => this.parser.parseInline(cell.tokens)).join(CELL_SEPARATOR);
      return `<p>${[header, ...rows].map(formatRow).join('<br>')}</p>`;
    },
  },
});

/** Narrows marked's loose token type. Drops blank lines, and checkboxes, which are list markers. */
export function narrowTokens(tokens: Token[] = []): MarkdownToken[] {
  return (tokens as MarkdownToken[]).filter(({ type }) => type !== 'space' && type !== 'checkbox');
}

export function parseMarkdown(text: string): Token[] {
  return markdown.lexer(text);
}

function formatCheckbox(isChecked: boolean): string {
  return isChecked ? '[x]' : '[ ]';
}

export function formatListMarker({ ordered, start, items }: Tokens.List, index: number): string {
  if (items[index]?.task) return formatCheckbox(items[index].checked === true);
  return ordered ? `${Number(start) + index}.` : '•';
}

/** Where a link leads, unless its label is its address. Mail can make a model disguise a link. */
export function formatLinkTarget({ href, text }: Tokens.Link): string {
  const address = href.replace(/^(https?:\/\/|mailto:|tel:)/i, '');
  const target = LINK_HOST_PATTERN.exec(href)?.[1] ?? address;
  const isEvident = (text === href || text === address) && address.split(/[/?#]/)[0] === target;
  return isEvident ? '' : ` (${target})`;
}

function formatTokens(tokens: Token[] | undefined, separator = ''): string {
  return narrowTokens(tokens).map(formatToken).join(separator);
}

function formatListItem(item: Tokens.ListItem, marker: string): string {
  return `${marker} ${formatTokens(item.tokens, '\n').replaceAll('\n', '\n  ')}`;
}

function formatToken(token: MarkdownToken): string {
  switch (token.type) {
    case 'citation':
    case 'hr':
      return '';
    case 'br':
      return '\n';
    case 'code':
    case 'codespan':
    case 'escape':
    case 'image':
      return token.text;
    case 'text':
      return token.tokens ? formatTokens(token.tokens) : decode(token.text);
    case 'link':
      return isAllowedUrl(token.href) && formatLinkTarget(token) !== ''
        ? `${formatTokens(token.tokens)} (${token.href})`
        : formatTokens(token.tokens);
    case 'blockquote':
      return formatTokens(token.tokens, '\n\n');
    case 'list':
      return token.items
        .map((item, index) => formatListItem(item, formatListMarker(token, index)))
        .join('\n');
    case 'table':
      return [token.header, ...token.rows]
        .map((cells) => cells.map((cell) => formatTokens(cell.tokens)).join(CELL_SEPARATOR))
        .join('\n');
    default:
      return 'tokens' in token ? formatTokens(token.tokens) : token.raw;
  }
}

export function convertMarkdownToPlainText(text: string): string {
  return formatTokens(parseMarkdown(text), '\n\n').trim();
}

export function convertMarkdownToRichText(text: string): string {
  return sanitizeRichText(markdown.parse(text, { async: false })).trim();
}
