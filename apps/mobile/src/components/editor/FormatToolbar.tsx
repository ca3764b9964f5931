import { type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/common';
import { PromptDialog } from '@/components/forms';
import { MIN_TARGET_SIZE, radii } from '@/constants/layout';
import { ITALIC_FONT_FAMILY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import {
  RICH_TEXT_FORMATS,
  type RichTextEditorHandle,
  type RichTextFormat,
} from '@/platform/types';
import { parseLinkInput } from '@/utils/urls';

// Ionicons has no glyph for bold, italic or underline, so those buttons show a styled letter.
const FORMAT_BUTTONS: Record<
  RichTextFormat,
  { label: string; letter?: string; style?: TextStyle }
> = {
  bold: { label: 'Bold', letter: 'B' },
  italic: { label: 'Italic', letter: 'I', style: { fontFamily: ITALIC_FONT_FAMILY } },
  underline: { label: 'Underline', letter: 'U', style: { textDecorationLine: 'underline' } },
  unorderedList: { label: 'Bulleted list' },
};

interface FormatToolbarProps {
  editorRef: RefObject<RichTextEditorHandle | null>;
  activeFormats: RichTextFormat[];
  /** Further buttons at the trailing edge. */
  children?: ReactNode;
}

export function FormatToolbar({ editorRef, activeFormats, children }: FormatToolbarProps) {
  const { colors } = useTheme();
  const [isLinkDialogVisible, setIsLinkDialogVisible] = useState(false);

  function insertLink(input: string) {
    const url = parseLinkInput(input);
    setIsLinkDialogVisible(false);
    if (url) editorRef.current?.insertLink(url);
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {RICH_TEXT_FORMATS.map((format) => {
        const { label, letter, style } = FORMAT_BUTTONS[format];
        const isActive = activeFormats.includes(format);
        const color = isActive ? 'primaryText' : 'mutedText';
        return (
          <Touchable
            key={format}
            role="switch"
            aria-label={label}
            aria-checked={isActive}
            onPress={() => editorRef.current?.toggleFormat(format)}
            style={[styles.button, isActive && { backgroundColor: colors.primaryTint }]}
          >
            {letter ? (
              <Text
                variant="body"
                weight={format === 'bold' ? 'bold' : 'regular'}
                color={color}
                style={style}
              >
                {letter}
              </Text>
            ) : (
              <Icon name="list" color={color} />
            )}
          </Touchable>
        );
      })}
      <IconButton
        icon="link-outline"
        label="Add link"
        variant="muted"
        onPress={() => setIsLinkDialogVisible(true)}
      />
      {children}
      <PromptDialog
        isVisible={isLinkDialogVisible}
        title="Add link"
        label="Link address"
        placeholder="example.com/plan"
        inputMode="url"
        confirmLabel="Add"
        validate={(text) => (parseLinkInput(text) ? undefined : 'Enter a web or email address.')}
        onSubmit={insertLink}
        onCancel={() => setIsLinkDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
