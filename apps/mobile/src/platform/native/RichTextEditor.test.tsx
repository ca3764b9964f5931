import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import type { RichTextEditorHandle } from '../types';
import { RichTextEditor } from './RichTextEditor';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('./useFontFaceCss', () => ({ useFontFaceCss: () => '' }));

const COLORS = { background: 'white', text: 'black', placeholder: 'gray', link: 'blue' };
const UNSAFE_HTML = '<p>Hi<img src="x" onerror="run()"></p>';

function renderEditor(initialHtml = '') {
  const ref = createRef<RichTextEditorHandle>();
  const onChange = jest.fn();
  render(
    <RichTextEditor
      ref={ref}
      initialHtml={initialHtml}
      placeholder="Write"
      accessibilityLabel="Message"
      colors={COLORS}
      minHeight={100}
      onChange={onChange}
    />,
  );
  return { ref, onChange, getPellProps: () => screen.UNSAFE_getByType(RichEditor).props };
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

  it('keeps HTML that was set before its page loaded', () => {
    const { getPellProps, ref } = renderEditor();

    act(() => ref.current?.setHtml('<p>Draft</p>'));

    expect(getPellProps().initialContentHTML).toBe('<p>Draft</p>');
  });
});
