import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';

import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: 'subject' | 'body' | 'row';
}

/** A themed input with no frame. `TextField` adds the label, frame, error and counter. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = textStyles[variant];

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // Android draws the selection opaque, whereas iOS also uses this colour for the caret.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
      style={[styles.input, { color: colors.text, fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
