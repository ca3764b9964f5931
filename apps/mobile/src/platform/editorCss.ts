import type { RichTextEditorProps } from './types';
import { WEB_FONT_FAMILY } from './webFonts';

/** The editor's typography, for the editable element that `selector` matches. */
export function buildEditorCss(selector: string, colors: RichTextEditorProps['colors']): string {
  return `
    ${selector} {
      padding: 0; outline: 0; overflow-wrap: anywhere; color: ${colors.text};
      font: 16px/1.5 ${WEB_FONT_FAMILY};
    }
    ${selector} p, ${selector} ul, ${selector} ol { margin: 0 0 8px; }
    ${selector} ul, ${selector} ol { padding-left: 24px; }
    ${selector} a { color: ${colors.link}; }`;
}
