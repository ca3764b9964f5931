import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Banner, Button, Header, IconButton, Screen } from '@/components/common';
import { FormatToolbar } from '@/components/editor/FormatToolbar';
import { RichTextField } from '@/components/editor/RichTextField';
import { radii, spacing } from '@/constants/layout';
import { useAiAssist } from '@/hooks/compose/useAiAssist';
import { useAttachments } from '@/hooks/compose/useAttachments';
import { useComposeForm } from '@/hooks/compose/useComposeForm';
import { useCaretScroll } from '@/hooks/useCaretScroll';
import type { RichTextEditorHandle, RichTextFormat } from '@/platform/types';
import type { ComposeParams, EditableDraft } from '@/types/compose';
import { COMPOSE_TITLES, hasBodyText, isReply } from '@/utils/compose/draftContent';

import { AiAssistBar } from './AiAssistBar';
import { AiSuggestionCard } from './AiSuggestionCard';
import { ComposeFields } from './ComposeFields';
import { DraftAttachments } from './DraftAttachments';
import { FieldNote } from './FieldRow';
import { OriginalPreview } from './OriginalPreview';
import { ReplyAllToggle } from './ReplyAllToggle';
import { SendConfirmationDialog } from './SendConfirmationDialog';
import { SignaturePreview } from './SignaturePreview';

const MIN_BODY_HEIGHT = 240;
/** Keeps the signature or the original in view below an empty body. */
const MIN_FOLLOWED_BODY_HEIGHT = 120;

interface ComposeFormProps {
  draft: EditableDraft;
  params: ComposeParams;
  onClose: () => void;
}

export function ComposeForm({ draft, params, onClose }: ComposeFormProps) {
  const { original, userAddress } = draft;
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  const { scrollViewProps, onEditorLayout, onCaretMove, onEditorBlur } = useCaretScroll();
  const form = useComposeForm(draft);
  const { content, errors, updateContent } = form;
  const files = useAttachments(content.attachments, updateContent);
  const ai = useAiAssist({
    content,
    params,
    updateContent,
    setEditorHtml: (html) => editorRef.current?.setHtml(html),
  });
  const isAssisting = ai.state.status !== 'idle';
  const hasText = hasBodyText(content);
  const isEditorVisible = hasText || !isAssisting || ai.state.status === 'failed';
  const unsavedStatus = form.isEdited ? 'Saving…' : undefined;

  function scrollToTop() {
    scrollViewProps.ref.current?.scrollTo({ y: 0 });
  }

  function send() {
    Keyboard.dismiss();
    editorRef.current?.blur();
    if (!form.requestSend(content, ai.state.suggestion !== null)) scrollToTop();
  }

  function confirmSend() {
    if (form.confirmation === 'suggestion') form.requestSend(ai.accept(), false);
    else form.confirmSend();
  }

  function changeBody(bodyHtml: string) {
    if (bodyHtml === content.bodyHtml) return;
    ai.endUndo();
    updateContent(() => ({ bodyHtml }));
  }

  function submitInstruction(instruction: string) {
    ai.submitInstruction(instruction);
    scrollToTop();
  }

  async function attachFiles() {
    await files.attachFiles();
    scrollToTop();
  }

  return (
    <Screen
      header={
        <Header
          title={COMPOSE_TITLES[content.mode]}
          subtitle={form.isSaved ? 'Draft saved' : unsavedStatus}
          backIcon="close"
          onBack={onClose}
        >
          <ReplyAllToggle
            content={content}
            original={original}
            userAddress={userAddress}
            updateContent={updateContent}
          />
          <Button
            label="Send"
            icon="send"
            size="small"
            isDisabled={files.isAttaching}
            onPress={send}
            style={styles.send}
          />
        </Header>
      }
      footer={
        <View style={styles.footer}>
          <AiAssistBar
            placeholder={hasText || isAssisting ? 'Tell AI what to change' : 'Tell AI what to say'}
            isInstructionOptional={original !== null && !hasText}
            onSubmit={submitInstruction}
          />
          <FormatToolbar editorRef={editorRef} activeFormats={activeFormats}>
            <IconButton
              icon="attach"
              label="Attach files"
              variant="muted"
              isDisabled={files.isAttaching}
              onPress={() => void attachFiles()}
            />
          </FormatToolbar>
        </View>
      }
    >
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ComposeFields
          // Switching between Reply and Reply all decides anew whether Cc is shown.
          key={content.mode}
          content={content}
          errors={errors}
          userAddress={userAddress}
          updateContent={updateContent}
          onSubjectSubmit={() => editorRef.current?.focus()}
        />
        <DraftAttachments
          attachments={content.attachments}
          isAttaching={files.isAttaching}
          error={files.refusal ?? errors.attachments}
          onRemove={files.removeAttachment}
        />
        {isAssisting && (
          <AiSuggestionCard
            state={ai.state}
            onAccept={ai.accept}
            onDismiss={ai.dismiss}
            onRegenerate={ai.regenerate}
            onToneSelect={ai.applyTone}
          />
        )}
        {errors.body && <FieldNote message={errors.body} />}
        {isEditorVisible && (
          <View onLayout={onEditorLayout}>
            <RichTextField
              ref={editorRef}
              initialHtml={content.bodyHtml}
              placeholder="Write your message"
              accessibilityLabel="Message"
              minHeight={original || content.signature ? MIN_FOLLOWED_BODY_HEIGHT : MIN_BODY_HEIGHT}
              autoFocus={isReply(draft.content) && !hasText}
              onChange={changeBody}
              onActiveFormatsChange={setActiveFormats}
              onCaretMove={onCaretMove}
              onBlur={onEditorBlur}
            />
          </View>
        )}
        {/* Below the editor, so that the caret stays in place when the first edit removes it. */}
        {ai.canUndoAccept && (
          <Banner
            tone="primary"
            icon="sparkles"
            message="Suggestion accepted"
            action={{ label: 'Undo', onPress: ai.undoAccept }}
            style={styles.acceptance}
          />
        )}
        {content.signature !== '' && (
          <SignaturePreview
            signature={content.signature}
            onRemove={() => updateContent(() => ({ signature: '' }))}
          />
        )}
        {original && <OriginalPreview original={original} />}
      </ScrollView>
      <SendConfirmationDialog
        confirmation={form.confirmation}
        onConfirm={confirmSend}
        onCancel={form.cancelSend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  send: { marginRight: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  acceptance: { borderRadius: radii.card },
  footer: { gap: spacing.xs, marginBottom: -spacing.sm },
});
