import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('./useFontFaceCss', () => ({ useFontFaceCss: () => '' }));

function renderHtmlView() {
  const onLinkPress = jest.fn();
  render(
    <HtmlView
      html="<p>Hi</p>"
      css=""
      allowsRemoteImages={false}
      accessibilityLabel="Message"
      onLinkPress={onLinkPress}
    />,
  );
  return { onLinkPress, getWebView: () => screen.getByLabelText('Message') };
}

describe('HtmlView', () => {
  it('loads a document whose policy allows no script or remote image', () => {
    const { getWebView } = renderHtmlView();

    expect(getWebView().props.source.html).toContain(
      "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:;",
    );
  });

  it('passes a link to the app instead of loading it', () => {
    const { getWebView, onLinkPress } = renderHtmlView();

    const shouldLoad = getWebView().props.onShouldStartLoadWithRequest({
      url: 'https://a.example/',
    });

    expect(shouldLoad).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith('https://a.example/');
  });

  it('passes a click that its script reports to the app', () => {
    const { getWebView, onLinkPress } = renderHtmlView();

    fireEvent(getWebView(), 'message', { nativeEvent: { data: '{"linkUrl":"tel:123"}' } });

    expect(onLinkPress).toHaveBeenCalledWith('tel:123');
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', (eventName) => {
    const { getWebView } = renderHtmlView();
    const blankWebView = getWebView();

    fireEvent(blankWebView, eventName);

    expect(blankWebView).not.toBeOnTheScreen();
  });

  it('takes the height that its content reports', () => {
    const { getWebView } = renderHtmlView();

    fireEvent(getWebView(), 'message', { nativeEvent: { data: '{"height":640}' } });

    expect(getWebView().props.containerStyle).toContainEqual({ height: 640 });
  });
});
