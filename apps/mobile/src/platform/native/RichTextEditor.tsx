import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';

import { sanitizeRichText } from '@/utils/richText';

import { buildEditorCss } from '../editorCss';
import { RICH_TEXT_FORMATS, type RichTextEditorProps } from '../types';
import { CARET_MESSAGE_TYPE, buildEditorScript } from './editorScript';
import { buildTextScaleCss } from './textScale';
import { useFontFaceCss } from './useFontFaceCss';
import { useWebViewRecovery } from './useWebViewRecovery';

// pell passes every navigation to Linking.openURL, so no link in the editor may navigate.
const DISABLE_LINKS_CSS = '.pell-content a { pointer-events: none; }';

export function RichTextEditor({ ref, colors, ...props }: RichTextEditorProps) {
  const editorRef = useRef<RichEditor>(null);
  // pell drops commands until its page has loaded, and then reads `initialContentHTML`.
  const [loadedHtml, setLoadedHtml] = useState(() => sanitizeRichText(props.initialHtml));
  const currentHtml = useRef(loadedHtml);
  const { webViewKey, recoveryProps } = useWebViewRecovery(() =>
    setLoadedHtml(currentHtml.current),
  );
  const fontFaceCss = useFontFaceCss();
  const { fontScale } = useWindowDimensions();

  const editorStyle = useMemo(
    () => ({
      backgroundColor: colors.background,
      color: colors.text,
      caretColor: colors.link,
      placeholderColor: colors.placeholder,
      cssText:
        fontFaceCss +
        buildEditorCss('.pell-content', colors) +
        buildTextScaleCss(fontScale) +
        DISABLE_LINKS_CSS,
    }),
    [colors, fontFaceCss, fontScale],
  );

  useImperativeHandle(ref, () => ({
    focus: () => editorRef.current?.focusContentEditor(),
    blur: () => editorRef.current?.blurContentEditor(),
    setHtml(html) {
      currentHtml.current = sanitizeRichText(html);
      setLoadedHtml(currentHtml.current);
      editorRef.current?.setContentHTML(currentHtml.current);
    },
    toggleFormat(format) {
      editorRef.current?.focusContentEditor();
      editorRef.current?.sendAction(format, 'result');
    },
    insertLink(url) {
      editorRef.current?.focusContentEditor();
      editorRef.current?.command(`$.execCommand('createLink', false, ${JSON.stringify(url)})`);
    },
  }));

  function handleInitialized() {
    editorRef.current?.command(buildEditorScript(props.accessibilityLabel));
    editorRef.current?.registerToolbar((activeItems) =>
      props.onActiveFormatsChange?.(
        RICH_TEXT_FORMATS.filter((format) => activeItems.includes(format)),
      ),
    );
  }

  function handleChange(html: string) {
    currentHtml.current = sanitizeRichText(html);
    props.onChange(currentHtml.current);
  }

  function handleMessage({ type, data }: { type: string; data?: unknown }) {
    if (type === CARET_MESSAGE_TYPE) props.onCaretMove?.(Number(data));
  }

  if (fontFaceCss === null) {
    return <View style={{ height: props.minHeight }} />;
  }
  return (
    <RichEditor
      key={webViewKey}
      ref={editorRef}
      {...recoveryProps}
      initialContentHTML={loadedHtml}
      initialHeight={props.minHeight}
      initialFocus={props.autoFocus}
      placeholder={props.placeholder}
      editorStyle={editorStyle}
      style={{ backgroundColor: colors.background }}
      autoCapitalize="sentences"
      autoCorrect
      pasteAsPlainText
      overScrollMode="never"
      editorInitializedCallback={handleInitialized}
      onChange={handleChange}
      onMessage={handleMessage}
      onFocus={props.onFocus}
      onBlur={props.onBlur}
    />
  );
}
