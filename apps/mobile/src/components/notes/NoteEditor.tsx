import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Banner, Chip, Dialog, Header, IconButton, Screen } from '@/components/common';
import { FormatToolbar } from '@/components/editor/FormatToolbar';
import { RichTextField } from '@/components/editor/RichTextField';
import { spacing } from '@/constants/layout';
import { useNoteEditor } from '@/hooks/notes/useNoteEditor';
import { useCaretScroll } from '@/hooks/useCaretScroll';
import { useRootNavigation } from '@/navigation/navigators';
import type { RichTextEditorHandle, RichTextFormat } from '@/platform/types';
import type { OpenedNote } from '@/sync/noteWrites';
import type { NoteSummary } from '@/types/notes';
import { formatDayLabel } from '@/utils/dates';
import { MAX_NOTE_TITLE_LENGTH } from '@/utils/notes';

import { SYNC_STATE_LABELS } from './noteLabels';
import { NoteTitleField } from './NoteTitleField';

const MIN_BODY_HEIGHT = 200;

interface NoteEditorProps {
  openedNote: OpenedNote;
  isNew: boolean;
  onOutdated: () => void;
}

function formatStatus(note: NoteSummary | null | undefined, hasUnsavedText: boolean) {
  if (hasUnsavedText) return 'Saving…';
  if (!note) return undefined;
  return `${SYNC_STATE_LABELS[note.syncState]} · ${formatDayLabel(new Date(note.updatedAt))}`;
}

export function NoteEditor({ openedNote, isNew, onOutdated }: NoteEditorProps) {
  const navigation = useRootNavigation();
  const editor = useNoteEditor(openedNote, onOutdated);
  const { scrollViewProps, onEditorLayout, onCaretMove, onEditorBlur } = useCaretScroll();
  const bodyRef = useRef<RichTextEditorHandle>(null);
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDeleted = useRef(false);
  const conversation = editor.note?.conversation;

  usePreventRemove(editor.isTitleTooLong, ({ data: { action } }) => {
    if (isDeleted.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function focusBody() {
    bodyRef.current?.focus();
  }

  function deleteNote() {
    isDeleted.current = true;
    void editor.deleteNote();
    navigation.goBack();
  }

  function leaveWithShortenedTitle() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      header={
        <Header
          title={isNew ? 'New note' : 'Note'}
          subtitle={formatStatus(editor.note, editor.hasUnsavedText)}
          onBack={navigation.goBack}
        >
          {(editor.note || editor.hasUnsavedText) && (
            <IconButton icon="trash-outline" label="Delete note" onPress={deleteNote} />
          )}
        </Header>
      }
      footer={<FormatToolbar editorRef={bodyRef} activeFormats={activeFormats} />}
    >
      {editor.note?.isConflictCopy && (
        <Banner
          tone="primary"
          icon="copy-outline"
          message="Also changed on another device, so this was saved as a copy."
          action={{ label: 'Keep', onPress: editor.keepConflictCopy }}
        />
      )}
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <NoteTitleField
          value={editor.title}
          isTooLong={editor.isTitleTooLong}
          autoFocus={isNew}
          onChangeText={editor.changeTitle}
          onSubmit={focusBody}
        />
        {conversation && (
          <View style={styles.link}>
            <Chip
              label={conversation.title}
              icon="chatbubble-outline"
              accessibilityLabel={`Open conversation ${conversation.title}`}
              onPress={() => navigation.popTo('Conversation', { conversationId: conversation.id })}
            />
          </View>
        )}
        <View onLayout={onEditorLayout}>
          <RichTextField
            ref={bodyRef}
            initialHtml={openedNote.content.bodyHtml}
            placeholder="Start writing"
            accessibilityLabel="Note text"
            minHeight={MIN_BODY_HEIGHT}
            onChange={editor.changeBody}
            onActiveFormatsChange={setActiveFormats}
            onCaretMove={onCaretMove}
            onBlur={onEditorBlur}
          />
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={focusBody} style={styles.blankArea} />
      </ScrollView>
      <Dialog
        isVisible={blockedAction !== null}
        title="Shorten the title?"
        message={`A title can have ${MAX_NOTE_TITLE_LENGTH} characters. If you leave now, the rest of it is removed.`}
        confirmLabel="Shorten"
        cancelLabel="Keep editing"
        onConfirm={leaveWithShortenedTitle}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  blankArea: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  link: { flexDirection: 'row', marginBottom: spacing.xs },
});
