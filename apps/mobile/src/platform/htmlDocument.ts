import type { HtmlViewProps } from './types';
import { WEB_FONT_FAMILY } from './webFonts';

export const CONTENT_ELEMENT_ID = 'clearday-content';

// Content wider than the view scrolls horizontally. `contain` also confines positioned elements.
const BASE_CSS = `
  html, body { margin: 0; overflow: hidden; -webkit-text-size-adjust: 100%; }
  #${CONTENT_ELEMENT_ID} {
    display: flow-root; overflow-x: auto; overflow-y: hidden; contain: paint;
    overflow-wrap: break-word; font-family: ${WEB_FONT_FAMILY};
  }
  #${CONTENT_ELEMENT_ID} > :first-child { margin-top: 0; }`;

type DocumentOptions = Pick<HtmlViewProps, 'html' | 'css' | 'allowsRemoteImages'>;

/** The policy blocks scripts, frames, forms and requests even if the sanitizer misses one. */
export function buildHtmlDocument({ html, css, allowsRemoteImages }: DocumentOptions): string {
  const policy = [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'font-src data:',
    `img-src data:${allowsRemoteImages ? ' https: http:' : ''}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Message</title>
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${BASE_CSS}${css}</style></head>
<body><div id="${CONTENT_ELEMENT_ID}">${html}</div></body></html>`;
}
