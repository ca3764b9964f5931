import { CONTENT_ELEMENT_ID } from '../htmlDocument';

export type MailBodyMessage = { height: number } | { linkUrl: string };

/**
 * Runs in the mail's web view, whose policy blocks its own scripts but not one that the host
 * injects. It cancels link clicks, because Android follows a link when
 * `onShouldStartLoadWithRequest` takes more than 250 ms.
 */
export const MAIL_BODY_SCRIPT = `
  {
    const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
    const content = document.getElementById('${CONTENT_ELEMENT_ID}');

    new ResizeObserver(() => postMessage({ height: content.offsetHeight })).observe(content);
    content.addEventListener('click', (event) => {
      const link = event.target.closest('a[href]');
      if (!link) return;
      event.preventDefault();
      postMessage({ linkUrl: link.getAttribute('href') });
    });
  }
  true;`;
