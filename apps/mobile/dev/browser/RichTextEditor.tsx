import { once } from 'es-toolkit';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

import { buildEditorCss } from '@/platform/editorCss';
import { RICH_TEXT_FORMATS, type RichTextEditorProps, type RichTextFormat } from '@/platform/types';
import { sanitizeRichText } from '@/utils/richText';

import { installFonts } from './fontFaceCss';

const FORMAT_COMMANDS: Record<RichTextFormat, string> = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  unorderedList: 'insertUnorderedList',
};

const installPageFonts = once(() => installFonts(document));

/** An editable element driven by `execCommand`, as pell's is inside its web view. */
export function RichTextEditor({ ref, colors, ...props }: RichTextEditorProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const selectionRef = useRef<Range>(null);
  const [initialProps] = useState(props);

  function setHtml(html: string) {
    if (elementRef.current) {
      elementRef.current.innerHTML = sanitizeRichText(html);
      selectionRef.current = null;
    }
  }

  function handleSelectionChange() {
    const selection = getSelection();
    selectionRef.current = selection?.rangeCount ? selection.getRangeAt(0).cloneRange() : null;
    props.onActiveFormatsChange?.(
      RICH_TEXT_FORMATS.filter((format) => document.queryCommandState(FORMAT_COMMANDS[format])),
    );
  }

  function runCommand(command: string, value?: string) {
    const range = selectionRef.current;
    elementRef.current?.focus();
    if (range) {
      getSelection()?.removeAllRanges();
      getSelection()?.addRange(range);
    }
    document.execCommand(command, false, value);
    handleSelectionChange();
  }

  useLayoutEffect(() => {
    void installPageFonts();
    setHtml(initialProps.initialHtml);
    if (initialProps.autoFocus) {
      elementRef.current?.focus({ preventScroll: true });
    }
  }, [initialProps]);

  useImperativeHandle(ref, () => ({
    focus: () => elementRef.current?.focus(),
    blur: () => elementRef.current?.blur(),
    setHtml,
    toggleFormat: (format) => runCommand(FORMAT_COMMANDS[format]),
    insertLink: (url) => runCommand('createLink', url),
  }));

  return (
    <>
      <style>{`${buildEditorCss('.editor', colors)}
        .editor:empty::before { content: attr(aria-placeholder); color: ${colors.placeholder}; }`}</style>
      <div
        ref={elementRef}
        className="editor"
        contentEditable
        role="textbox"
        aria-multiline
        aria-label={props.accessibilityLabel}
        aria-placeholder={props.placeholder}
        style={{ minHeight: props.minHeight }}
        onInput={({ currentTarget }) => props.onChange(sanitizeRichText(currentTarget.innerHTML))}
        onSelect={handleSelectionChange}
        onFocus={props.onFocus}
        onBlur={props.onBlur}
      />
    </>
  );
}
