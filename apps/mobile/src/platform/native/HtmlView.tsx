import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { CONTENT_ELEMENT_ID, buildHtmlDocument } from '../htmlDocument';
import type { HtmlViewProps } from '../types';
import { buildTextScaleCss } from './textScale';
import { useFontFaceCss } from './useFontFaceCss';

const INITIAL_HEIGHT = 24;

// The document's policy blocks its own scripts, but not one that the host injects.
const REPORT_HEIGHT_SCRIPT = `
  new ResizeObserver(([entry]) => {
    window.ReactNativeWebView.postMessage(String(entry.target.offsetHeight));
  }).observe(document.getElementById('${CONTENT_ELEMENT_ID}'));
  true;`;

export function HtmlView(props: HtmlViewProps) {
  const { html, css, allowsRemoteImages, accessibilityLabel, onLinkPress } = props;
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const fontFaceCss = useFontFaceCss();
  const { fontScale } = useWindowDimensions();

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    setHeight(Number(nativeEvent.data) || INITIAL_HEIGHT);
  }

  function handleNavigation({ url }: ShouldStartLoadRequest): boolean {
    if (url.startsWith('about:blank')) {
      return true;
    }
    onLinkPress(url);
    return false;
  }

  if (fontFaceCss === null) {
    return <View style={{ height }} />;
  }
  const documentCss = fontFaceCss + css + buildTextScaleCss(fontScale);
  return (
    <WebView
      source={{ html: buildHtmlDocument({ html, css: documentCss, allowsRemoteImages }) }}
      // Without the wildcard the library itself opens any URL outside the list.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      injectedJavaScript={REPORT_HEIGHT_SCRIPT}
      onMessage={handleMessage}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      incognito
      scrollEnabled={false}
      accessibilityLabel={accessibilityLabel}
      containerStyle={[styles.container, { height }]}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 0 },
  webView: { backgroundColor: 'transparent' },
});
