// File systems allow 255 bytes, and a character takes up to 4.
const MAX_CHARACTER_COUNT = 60;

/** Returns one path segment. A long name keeps its end, which holds the extension. */
export function toSafeFileName(name: string): string {
  const characters = Array.from(name, (character) =>
    character < ' ' || '/\\:*?"<>|%#'.includes(character) ? '_' : character,
  );
  const safeName = characters
    .slice(-MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[.\s]+/, '');
  return safeName.trim() || 'attachment';
}
