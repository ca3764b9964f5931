export const CARET_MESSAGE_TYPE = 'CARET_MOVED';

/**
 * Runs in pell's page. pell does not measure its height again when the font loads, and reports
 * the caret's previous position on a tap, so the script reports both itself.
 */
export function buildEditorScript(accessibilityLabel: string): string {
  return `
    const postMessage = (type, data) =>
      window.ReactNativeWebView.postMessage(JSON.stringify({ type, data }));
    const content = document.getElementById('content');

    content.setAttribute('role', 'textbox');
    content.setAttribute('aria-multiline', 'true');
    content.setAttribute('aria-label', ${JSON.stringify(accessibilityLabel)});

    new ResizeObserver(() => postMessage('OFFSET_HEIGHT', content.scrollHeight)).observe(content);

    function reportCaret() {
      const { focusNode, focusOffset } = getSelection();
      if (document.activeElement !== content || !content.contains(focusNode)) return;
      const range = document.createRange();
      range.setStart(focusNode, focusOffset);
      // On an empty line, the range has no rectangle.
      const element = focusNode instanceof Element ? focusNode : focusNode.parentElement;
      const caret = range.getClientRects()[0] || element.getBoundingClientRect();
      postMessage('${CARET_MESSAGE_TYPE}', caret.bottom - content.getBoundingClientRect().top);
    }
    document.addEventListener('selectionchange', reportCaret);
    content.addEventListener('input', reportCaret);`;
}
