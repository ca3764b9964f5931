import type { ColorScheme, ThemeColors } from '@/constants/colors';

// The server's sanitizer writes every attribute value in double quotes.
const IMAGE_TAG_PATTERN = /<img\b(?:"[^"]*"|[^">])*>/g;
const STYLE_ATTRIBUTE_PATTERN = /\sstyle="[^"]*"/g;

/** The server delivers a remote image without `src`, so that it loads only when asked for. */
export function restoreRemoteImages(html: string): string {
  return html.replace(IMAGE_TAG_PATTERN, (tag) => tag.replace(' data-remote-src="', ' src="'));
}

/** An inline `!important` would outrank the theme's rules. */
export function removeImportantFlags(html: string): string {
  return html.replace(STYLE_ATTRIBUTE_PATTERN, (style) => style.replace(/!\s*important/gi, ''));
}

export function buildBodyCss(colors: ThemeColors, colorScheme: ColorScheme): string {
  const baseCss = `
    :root { color-scheme: ${colorScheme}; }
    body { color: ${colors.text}; background: ${colors.card}; font-size: 16px; line-height: 1.5; }
    p { margin: 0 0 8px; }
    p:last-child { margin-bottom: 0; }
    a { color: ${colors.primaryText}; }
    img { max-width: 100%; height: auto; }
    img:not([src]) { display: none !important; }
    pre { white-space: pre-wrap; font: inherit; margin: 0; }
    hr { border: 0; border-top: 1px solid ${colors.border}; }
    blockquote {
      margin: 8px 0; padding-left: 12px;
      border-left: 2px solid ${colors.border}; color: ${colors.mutedText};
    }`;
  if (colorScheme === 'light') return baseCss;

  // Senders choose colours for a white page, so the dark theme replaces all of them.
  return `${baseCss}
    body * {
      color: inherit !important; background: transparent !important;
      border-color: ${colors.border} !important;
    }
    body a, body a * { color: ${colors.primaryText} !important; }
    body blockquote { color: ${colors.mutedText} !important; }
    body img { background: ${colors.onPrimary} !important; }`;
}
