import { ScrollView, StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, Logo, Text } from '@/components/common';
import { STARTER_PROMPTS } from '@/constants/assistant';
import { spacing } from '@/constants/layout';

interface NewChatIntroductionProps {
  showsPrompts: boolean;
  onSelectPrompt: (prompt: string) => void;
}

export function NewChatIntroduction({ showsPrompts, onSelectPrompt }: NewChatIntroductionProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Logo size={56} />
        <Text role="heading" variant="title" style={styles.title}>
          How can I help?
        </Text>
        <Text color="mutedText" style={styles.message}>
          Ask about your mail, meetings and notes. Nothing is sent or changed until you tap.
        </Text>
      </View>
      {showsPrompts && (
        <ListGroup>
          {STARTER_PROMPTS.map(({ text, icon }) => (
            <ListRow key={text} title={text} icon={icon} onPress={() => onSelectPrompt(text)} />
          ))}
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.lg },
  introduction: { alignItems: 'center' },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 300, marginTop: spacing.xs, textAlign: 'center' },
});
