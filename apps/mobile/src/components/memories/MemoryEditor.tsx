import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card } from '@/components/common';
import { TextField } from '@/components/forms';
import { MAX_FACT_LENGTH } from '@/constants/assistant';
import { spacing } from '@/constants/layout';
import { countCharacters } from '@/utils/text';

interface MemoryEditorProps {
  fact: string;
  onSave: (text: string) => void;
  onCancel: () => void;
}

export function MemoryEditor({ fact, onSave, onCancel }: MemoryEditorProps) {
  const [text, setText] = useState(fact);
  const isTooLong = countCharacters(text.trim()) > MAX_FACT_LENGTH;

  return (
    <Card style={styles.card}>
      <TextField
        autoFocus
        multiline
        label="Memory"
        value={text}
        maxLength={MAX_FACT_LENGTH}
        error={isTooLong ? `Use at most ${MAX_FACT_LENGTH} characters.` : undefined}
        onChangeText={setText}
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          size="small"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label="Save"
          size="small"
          isDisabled={isTooLong || text.trim() === ''}
          onPress={() => onSave(text)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  input: { minHeight: 72 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
