const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)\S/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/;
const HOST_PATTERN = /^[^\s@/:.]+(\.[^\s@/:.]+)+(:\d+)?([/?#]\S*)?$/;

/** Any other scheme could run a script or start an arbitrary app. */
export function isAllowedUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}

/** Completes a typed link, such as `example.com/plan`. Returns null if `input` is not a link. */
export function parseLinkInput(input: string): string | null {
  const text = input.trim();
  if (isAllowedUrl(text)) {
    return text.replace(/\s/g, '%20');
  }
  if (EMAIL_PATTERN.test(text)) {
    return `mailto:${text}`;
  }
  return HOST_PATTERN.test(text) ? `https://${text}` : null;
}

/** Reads the recipients and subject only, so that a link cannot add a hidden Bcc. */
export function parseMailtoUrl(url: string): { to: string[]; subject: string } | null {
  const [, recipients, query] = /^mailto:([^?]*)\??(.*)$/i.exec(url) ?? [];
  if (recipients === undefined) return null;
  // Unlike in a form, a plus sign in a mailto URL is literal.
  const fields = new URLSearchParams(`to=${recipients}&${query}`.replaceAll('+', '%2B'));
  return {
    to: (fields.get('to') ?? '').split(',').filter(Boolean),
    subject: fields.get('subject') ?? '',
  };
}
