const MAX_AUTOMATIC_TITLE_LENGTH = 60;

/** The first line of `text`, shortened. A conversation shows it until the server has named it. */
export function buildTitle(text: string): string {
  const [firstLine = ''] = text.trim().split('\n');
  const characters = Array.from(firstLine.replace(/\s+/g, ' ').trim());
  if (characters.length <= MAX_AUTOMATIC_TITLE_LENGTH) return characters.join('');
  const prefix = characters.slice(0, MAX_AUTOMATIC_TITLE_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}
