import { StyleSheet, View } from 'react-native';

import { TextInput } from '@/components/common';
import { LengthNotice } from '@/components/forms';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { MAX_NOTE_TITLE_LENGTH } from '@/utils/notes';
import { countCharacters } from '@/utils/text';

const COUNTER_THRESHOLD = 100;

interface NoteTitleFieldProps {
  value: string;
  isTooLong: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function NoteTitleField({
  value,
  isTooLong,
  autoFocus,
  onChangeText,
  onSubmit,
}: NoteTitleFieldProps) {
  return (
    <View>
      <TextInput
        variant="subject"
        aria-label="Title"
        placeholder="Title"
        enterKeyHint="next"
        multiline
        submitBehavior="submit"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        scrollEnabled={false}
        style={styles.input}
      />
      {countCharacters(value) > COUNTER_THRESHOLD && (
        <LengthNotice
          text={value.trim()}
          maxLength={MAX_NOTE_TITLE_LENGTH}
          error={
            isTooLong ? `Shorten the title to ${MAX_NOTE_TITLE_LENGTH} characters.` : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, paddingTop: 7, paddingBottom: 7 },
});
