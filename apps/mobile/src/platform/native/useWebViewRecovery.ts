import { useState } from 'react';

/** The system ends a web view's process when memory is low. It stays blank until it remounts. */
export function useWebViewRecovery(onBeforeRemount?: () => void) {
  const [webViewKey, setWebViewKey] = useState(0);

  function remountWebView() {
    onBeforeRemount?.();
    setWebViewKey((key) => key + 1);
  }

  return {
    webViewKey,
    recoveryProps: {
      onContentProcessDidTerminate: remountWebView,
      onRenderProcessGone: remountWebView,
    },
  };
}
