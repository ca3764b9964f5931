import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { buildHtmlDocument } from '../htmlDocument';
import type { HtmlViewProps } from '../types';
import { MAIL_BODY_SCRIPT, type MailBodyMessage } from './mailBodyScript';
import { buildTextScaleCss } from './textScale';
import { useFontFaceCss } from './useFontFaceCss';
import { useWebViewRecovery } from './useWebViewRecovery';

const INITIAL_HEIGHT = 24;

export function HtmlView(props: HtmlViewProps) {
  const { html, css, allowsRemoteImages, accessibilityLabel, onLinkPress } = props;
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const fontFaceCss = useFontFaceCss();
  const { fontScale } = useWindowDimensions();
  const { webViewKey, recoveryProps } = useWebViewRecovery();

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message = JSON.parse(nativeEvent.data) as MailBodyMessage;
    if ('linkUrl' in message) onLinkPress(message.linkUrl);
    else setHeight(Math.max(message.height, INITIAL_HEIGHT));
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
      key={webViewKey}
      {...recoveryProps}
      source={{ html: buildHtmlDocument({ html, css: documentCss, allowsRemoteImages }) }}
      // Without the wildcard the library itself opens any URL outside the list.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      injectedJavaScript={MAIL_BODY_SCRIPT}
      onMessage={handleMessage}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      incognito
      scrollEnabled={false}
      overScrollMode="never"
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
