const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const MAX_TERM_COUNT = 32;

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents. Apply it to stored text and to what the user types. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Match each term with SQLite's `instr`, which unlike `like` has no wildcards. */
export function splitSearchTerms(text: string): string[] {
  return foldSearchText(text).split(/\s+/).filter(Boolean).slice(0, MAX_TERM_COUNT);
}
