import { foldSearchText, splitSearchTerms } from '@/utils/searchText';

import { convertMarkdownToPlainText } from './markdown';

const PREVIEW_SOURCE_LENGTH = 400;
const PREVIEW_WORD_COUNT = 24;
const LEADING_WORD_COUNT = 3;

/** One line of a message: its start, or in a search the words around the first match. */
export function formatPreview(markdown: string, searchText: string): string {
  const terms = splitSearchTerms(searchText);
  const source = terms.length > 0 ? markdown : markdown.slice(0, PREVIEW_SOURCE_LENGTH);
  const words = convertMarkdownToPlainText(source)
    .split(/\s+/)
    .filter((word) => word !== '•');
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => foldSearchText(word).includes(term)),
  );
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const preview = words.slice(startIndex, startIndex + PREVIEW_WORD_COUNT).join(' ');
  return startIndex > 0 ? `…${preview}` : preview;
}
