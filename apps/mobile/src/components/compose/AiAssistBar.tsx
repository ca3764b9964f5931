import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon, IconButton, TextInput } from '@/components/common';
import { CharacterCounter } from '@/components/forms';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { MAX_INSTRUCTION_LENGTH } from '@/utils/compose/draftValidation';
import { countCharacters } from '@/utils/text';

interface AiAssistBarProps {
  placeholder: string;
  /** A reply can be drafted from its thread alone. */
  isInstructionOptional: boolean;
  onSubmit: (instruction: string) => void;
}

export function AiAssistBar({ placeholder, isInstructionOptional, onSubmit }: AiAssistBarProps) {
  const { colors } = useTheme();
  const [instruction, setInstruction] = useState('');
  const isTooLong = countCharacters(instruction) > MAX_INSTRUCTION_LENGTH;
  const canSubmit = !isTooLong && (isInstructionOptional || instruction.trim() !== '');

  function submit() {
    if (!canSubmit) return;
    Keyboard.dismiss();
    onSubmit(instruction.trim());
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Icon name="sparkles" size={18} color="primaryText" />
      <TextInput
        aria-label="AI assist"
        variant="row"
        enterKeyHint="go"
        // The instruction stays in view with its result, and typing the next one replaces it.
        selectTextOnFocus
        placeholder={placeholder}
        value={instruction}
        onChangeText={setInstruction}
        onSubmitEditing={submit}
        style={styles.input}
      />
      {isTooLong && <CharacterCounter text={instruction} maxLength={MAX_INSTRUCTION_LENGTH} />}
      <IconButton
        icon="arrow-up"
        label="Write with AI"
        variant="primary"
        isDisabled={!canSubmit}
        onPress={submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 2,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
});
