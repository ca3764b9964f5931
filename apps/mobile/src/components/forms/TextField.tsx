import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextInput, type TextInputProps } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { CharacterCounter } from './CharacterCounter';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, because truncation would lose part of a paste. */
  maxLength?: number;
}

export function TextField({ label, error, hint, maxLength, style, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const footnote = error ?? hint;
  useVoiceOverAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden weight="medium">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={footnote}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.errorText : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {(footnote !== undefined || maxLength !== undefined) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'errorText' : 'mutedText'}
            style={styles.footnote}
          >
            {footnote}
          </Text>
          {maxLength !== undefined && (
            <CharacterCounter text={inputProps.value} maxLength={maxLength} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  multilineInput: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  footnote: { flex: 1 },
});
