import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';

import { sanitizeRichText } from '@/utils/richText';

import { buildEditorCss } from '../editorCss';
import { RICH_TEXT_FORMATS, type RichTextEditorProps } from '../types';
import { buildTextScaleCss } from './textScale';
import { useFontFaceCss } from './useFontFaceCss';

// pell passes every navigation to Linking.openURL, so no link in the editor may navigate.
const DISABLE_LINKS_CSS = '.pell-content a { pointer-events: none; }';

function buildLabelScript(label: string): string {
  return `Object.assign($('#content'), {
    role: 'textbox', ariaMultiLine: 'true', ariaLabel: ${JSON.stringify(label)} });`;
}

export function RichTextEditor({ ref, colors, ...props }: RichTextEditorProps) {
  const editorRef = useRef<RichEditor>(null);
  // pell drops commands until its page has loaded, and then reads `initialContentHTML`.
  const [loadedHtml, setLoadedHtml] = useState(() => sanitizeRichText(props.initialHtml));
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
      const sanitizedHtml = sanitizeRichText(html);
      setLoadedHtml(sanitizedHtml);
      editorRef.current?.setContentHTML(sanitizedHtml);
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
    editorRef.current?.commandDOM(buildLabelScript(props.accessibilityLabel));
    editorRef.current?.registerToolbar((activeItems) =>
      props.onActiveFormatsChange?.(
        RICH_TEXT_FORMATS.filter((format) => activeItems.includes(format)),
      ),
    );
  }

  if (fontFaceCss === null) {
    return <View style={{ height: props.minHeight }} />;
  }
  return (
    <RichEditor
      ref={editorRef}
      initialContentHTML={loadedHtml}
      initialHeight={props.minHeight}
      initialFocus={props.autoFocus}
      placeholder={props.placeholder}
      editorStyle={editorStyle}
      style={{ backgroundColor: colors.background }}
      autoCapitalize="sentences"
      autoCorrect
      pasteAsPlainText
      editorInitializedCallback={handleInitialized}
      onChange={(html) => props.onChange(sanitizeRichText(html))}
      onCursorPosition={(offsetY) => props.onCaretMove?.(offsetY)}
      onFocus={props.onFocus}
      onBlur={props.onBlur}
    />
  );
}
