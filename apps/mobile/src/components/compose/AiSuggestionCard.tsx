import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Chip,
  Icon,
  IconButton,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import type { AiAssistState, AiSuggestion, AiTone } from '@/hooks/compose/useAiAssist';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { convertRichTextToPlainText } from '@/utils/richText';

const TONES: { tone: AiTone; label: string }[] = [
  { tone: 'shorter', label: 'Shorter' },
  { tone: 'warmer', label: 'Warmer' },
  { tone: 'more_formal', label: 'More formal' },
];

const ERROR_MESSAGES: Record<string, string> = {
  draft_too_long: 'This message is too long for the assistant to rewrite.',
  email_not_found: 'The original message is no longer in your inbox.',
  network_error: 'AI assist needs a connection. You can still write and send.',
  rate_limited: 'That was a lot of drafts. Try again in a few minutes.',
};
const DEFAULT_ERROR_MESSAGE = 'The assistant couldn’t write a draft.';

interface AiSuggestionCardProps {
  state: AiAssistState;
  onAccept: () => void;
  onDismiss: () => void;
  onRegenerate: () => void;
  onToneSelect: (tone: AiTone) => void;
}

export function AiSuggestionCard({ state, onDismiss, ...actions }: AiSuggestionCardProps) {
  const { colors } = useTheme();
  const isGenerating = state.status === 'generating';
  const title = state.suggestion ? 'Suggested draft' : 'No suggestion';
  useVoiceOverAnnouncement(state.status === 'suggested' ? 'Suggested draft ready' : undefined);

  return (
    <Card style={[styles.card, { borderColor: `${colors.primary}66` }]}>
      <View style={styles.header}>
        <Icon name="sparkles" size={14} color="primaryText" />
        <Text
          role="heading"
          aria-live="polite"
          variant="caption"
          weight="semibold"
          color="primaryText"
          style={styles.title}
        >
          {isGenerating ? 'Writing a draft…' : title}
        </Text>
        <IconButton icon="close" label="Dismiss suggestion" variant="muted" onPress={onDismiss} />
      </View>
      {state.status === 'failed' && (
        <Banner
          isInset
          tone="error"
          message={ERROR_MESSAGES[state.errorCode ?? ''] ?? DEFAULT_ERROR_MESSAGE}
          action={{ label: 'Retry', onPress: actions.onRegenerate }}
        />
      )}
      {isGenerating && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="30%" height={14} />
          <Skeleton height={14} />
          <Skeleton width="85%" height={14} />
          <Skeleton width="20%" height={14} />
        </SkeletonGroup>
      )}
      {!isGenerating && state.suggestion && <Suggestion {...state.suggestion} {...actions} />}
    </Card>
  );
}

function listParagraphs(bodyHtml: string): string[] {
  return bodyHtml
    .replaceAll('<li>', '<li>• ')
    .split(/<\/(?:p|ul|ol|h\d)>/)
    .map(convertRichTextToPlainText)
    .filter(Boolean);
}

function Suggestion({
  subject,
  bodyHtml,
  onAccept,
  onRegenerate,
  onToneSelect,
}: AiSuggestion & Omit<AiSuggestionCardProps, 'state' | 'onDismiss'>) {
  return (
    <>
      {subject ? <Text variant="heading">{subject}</Text> : null}
      {listParagraphs(bodyHtml).map((paragraph, index) => (
        <Text key={index} variant="body">
          {paragraph}
        </Text>
      ))}
      <View style={styles.tones}>
        {TONES.map(({ tone, label }) => (
          <Chip
            key={tone}
            label={label}
            tone="neutral"
            size="medium"
            onPress={() => onToneSelect(tone)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Regenerate"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={onRegenerate}
          style={styles.button}
        />
        <Button
          label="Accept"
          icon="checkmark"
          size="small"
          onPress={onAccept}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
  skeleton: { gap: 14, paddingVertical: spacing.xs },
  tones: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10, marginVertical: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
