import { type SyntheticEvent, useState } from 'react';

import { CONTENT_ELEMENT_ID, buildHtmlDocument } from '@/platform/htmlDocument';
import type { HtmlViewProps } from '@/platform/types';

import { installFonts } from './fontFaceCss';

/** Shows the phone's document in a frame that has no permission to run scripts. */
export function HtmlView({ accessibilityLabel, onLinkPress, ...documentOptions }: HtmlViewProps) {
  const [height, setHeight] = useState(24);

  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    const content = currentTarget.contentDocument?.getElementById(CONTENT_ELEMENT_ID);
    if (!content) {
      return;
    }
    void installFonts(content.ownerDocument);
    new ResizeObserver(() => requestAnimationFrame(() => setHeight(content.offsetHeight))).observe(
      content,
    );
    for (const link of content.querySelectorAll('a')) {
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onLinkPress(link.getAttribute('href') ?? '');
      });
    }
  }

  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={buildHtmlDocument(documentOptions)}
      onLoad={handleLoad}
      style={{ border: 0, width: '100%', height }}
    />
  );
}
