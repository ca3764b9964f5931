const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** "2,000" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 note", "12 notes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "84 KB", "2.4 MB" */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_KILOBYTE) return `${byteCount} B`;
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.round(byteCount / BYTES_PER_KILOBYTE)} KB`;
  return `${formatNumber(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

/** Counts code points, as the server's length limits do; `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Splits "Sam Lee", "Lee, Sam (Legal)" or "sam.lee@example.com" into words, given name first. */
function splitName(name: string): string[] {
  const nameWithoutSuffixes = name.replace(/@\S*|\([^)]*\)/g, '');
  const givenNameFirst = nameWithoutSuffixes.split(',').reverse().join(' ');
  return givenNameFirst.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’-]*/gu) ?? [];
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

export function getInitials(name: string): string {
  const initials = splitName(name).map((word) => Array.from(word)[0]);
  const firstAndLast = initials.length > 2 ? [initials[0], initials.at(-1)] : initials;
  return firstAndLast.join('').toUpperCase() || '?';
}
