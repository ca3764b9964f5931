import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import { WebView } from 'react-native-webview';

import type { RichTextEditorHandle } from '../types';
import { CARET_MESSAGE_TYPE } from './editorScript';
import { RichTextEditor } from './RichTextEditor';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('./useFontFaceCss', () => ({ useFontFaceCss: () => '' }));

const COLORS = { background: 'white', text: 'black', placeholder: 'gray', link: 'blue' };
const UNSAFE_HTML = '<p>Hi<img src="x" onerror="run()"></p>';

function renderEditor(initialHtml = '') {
  const ref = createRef<RichTextEditorHandle>();
  const onChange = jest.fn();
  const onCaretMove = jest.fn();
  render(
    <RichTextEditor
      ref={ref}
      initialHtml={initialHtml}
      placeholder="Write"
      accessibilityLabel="Message"
      colors={COLORS}
      minHeight={100}
      onChange={onChange}
      onCaretMove={onCaretMove}
    />,
  );
  return {
    ref,
    onChange,
    onCaretMove,
    getPellProps: () => screen.UNSAFE_getByType(RichEditor).props,
  };
}

describe('RichTextEditor', () => {
  it('sanitizes the initial HTML', () => {
    const { getPellProps } = renderEditor(UNSAFE_HTML);

    expect(getPellProps().initialContentHTML).toBe('<p>Hi</p>');
  });

  it('sanitizes edited HTML', () => {
    const { getPellProps, onChange } = renderEditor();

    getPellProps().onChange(UNSAFE_HTML);

    expect(onChange).toHaveBeenCalledWith('<p>Hi</p>');
  });

  it('reports the caret position that its script posts', () => {
    const { onCaretMove } = renderEditor();
    const data = JSON.stringify({ type: CARET_MESSAGE_TYPE, data: 480 });

    screen.UNSAFE_getByType(WebView).props.onMessage({ nativeEvent: { data } });

    expect(onCaretMove).toHaveBeenCalledWith(480);
  });

  it('restores the edited text after the system ends its process', () => {
    const { getPellProps } = renderEditor('<p>Draft</p>');
    getPellProps().onChange('<p>Edited</p>');

    act(() => screen.UNSAFE_getByType(WebView).props.onContentProcessDidTerminate());

    expect(getPellProps().initialContentHTML).toBe('<p>Edited</p>');
  });

  it('keeps HTML that was set before its page loaded', () => {
    const { getPellProps, ref } = renderEditor();

    act(() => ref.current?.setHtml('<p>Draft</p>'));

    expect(getPellProps().initialContentHTML).toBe('<p>Draft</p>');
  });
});
