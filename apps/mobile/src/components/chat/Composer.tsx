import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, IconButton, TextInput } from '@/components/common';
import { LengthNotice } from '@/components/forms';
import { MAX_MESSAGE_LENGTH } from '@/constants/assistant';
import { radii, shadows, spacing } from '@/constants/layout';
import { useComposerText } from '@/hooks/chat/useComposerText';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters } from '@/utils/text';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;
const MAX_INPUT_HEIGHT = 120;

interface ComposerProps {
  /** Null in a new chat. */
  conversationId: string | null;
  /** Prompts that send with one tap, offered while the field is empty. */
  suggestions: string[];
  /** Resolves to false if the message was not stored. */
  onSend: (text: string) => Promise<boolean>;
  /** Set while a reply can be stopped. */
  onStop?: () => void;
  onEmptyChange: (isEmpty: boolean) => void;
}

export function Composer({
  conversationId,
  suggestions,
  onSend,
  onStop,
  onEmptyChange,
}: ComposerProps) {
  const { colors } = useTheme();
  const { text, changeText, clearText } = useComposerText(conversationId);
  const content = text.trim();
  const characterCount = countCharacters(content);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const isEmpty = content === '';
  useEffect(() => onEmptyChange(isEmpty), [isEmpty, onEmptyChange]);

  async function sendText() {
    // The message is stored first, so that it does not wait for the write that clears the text.
    const isStored = onSend(content);
    clearText();
    if (!(await isStored)) changeText(text);
  }

  return (
    <View style={styles.composer}>
      {isEmpty && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((prompt) => (
            <Chip
              key={prompt}
              label={prompt}
              tone="neutral"
              size="medium"
              onPress={() => void onSend(prompt)}
            />
          ))}
        </ScrollView>
      )}
      {characterCount >= COUNTER_THRESHOLD && (
        <LengthNotice
          text={content}
          maxLength={MAX_MESSAGE_LENGTH}
          error={isTooLong ? 'Too long to send.' : undefined}
          style={styles.notice}
        />
      )}
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.card,
            borderColor: isTooLong ? colors.errorText : colors.border,
          },
        ]}
      >
        <TextInput
          multiline
          aria-label="Ask anything"
          placeholder="Ask anything"
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        {onStop ? (
          <IconButton icon="stop" label="Stop" variant="primary" onPress={onStop} />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="primary"
            isDisabled={isEmpty || isTooLong}
            onPress={() => void sendText()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  suggestions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 5,
    paddingBottom: spacing.sm,
  },
  notice: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    alignSelf: 'center',
    maxHeight: MAX_INPUT_HEIGHT,
    marginVertical: 10,
    paddingVertical: 0,
  },
});
