import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  type ButtonAction,
  Card,
  Chip,
  Dialog,
  Divider,
  IconButton,
  Text,
} from '@/components/common';
import { spacing } from '@/constants/layout';
import { useDraftActions } from '@/hooks/compose/useDraftActions';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useRootNavigation } from '@/navigation/navigators';
import type { OutgoingDraft } from '@/types/compose';
import { commitRecipientInputs } from '@/utils/compose/draftContent';
import { explainStatus } from '@/utils/compose/outgoingStatus';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { DraftSummary } from './DraftSummary';
import { OUTGOING_STATUS_CHIPS } from './outgoingStatusChips';
import { UploadProgressBar } from './UploadProgressBar';

interface OutgoingDraftCardProps {
  draft: OutgoingDraft;
}

export function OutgoingDraftCard({ draft }: OutgoingDraftCardProps) {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { editDraft, sendDraft } = useDraftActions();
  const [dialog, setDialog] = useState<'discard' | 'sendAgain' | null>(null);
  const { status, content } = draft;
  const { threadId } = content;

  function send() {
    setDialog(null);
    void sendDraft(commitRecipientInputs(content));
  }

  const edit = { label: 'Edit', onPress: () => void editDraft(draft.id) };
  const readThread = threadId
    ? [{ label: 'Read thread', onPress: () => navigation.push('Thread', { threadId }) }]
    : [];
  // The first action of each status is the recommended one.
  const actionsByStatus: Record<OutgoingDraft['status'], ButtonAction[]> = {
    queued: [edit],
    sending: [],
    failed: [{ label: 'Try again', onPress: send }, edit],
    held: [...readThread, edit, { label: 'Send anyway', onPress: send }],
    unconfirmed: [
      { label: 'Check Sent', onPress: () => navigation.push('Mailbox', { list: 'sent' }) },
      { label: 'Send again', onPress: () => setDialog('sendAgain') },
    ],
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Chip {...OUTGOING_STATUS_CHIPS[status]} />
        {status !== 'sending' && (
          <View style={styles.discard}>
            <IconButton
              icon="trash-outline"
              label="Discard message"
              variant="muted"
              onPress={() => setDialog('discard')}
            />
          </View>
        )}
      </View>
      <DraftSummary content={content} updatedAt={draft.updatedAt} />
      <Divider />
      <Text color="mutedText">{explainStatus(draft, isOnline)}</Text>
      {draft.uploadFraction !== null && <UploadProgressBar fraction={draft.uploadFraction} />}
      {status !== 'sending' && (
        <View style={styles.actions}>
          {actionsByStatus[status].map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="small"
              variant={index === 0 ? 'tinted' : 'secondary'}
              style={styles.action}
            />
          ))}
        </View>
      )}
      {dialog === 'discard' && (
        <DiscardDraftDialog
          content={content}
          isUnconfirmed={status === 'unconfirmed'}
          onClose={() => setDialog(null)}
        />
      )}
      <Dialog
        isVisible={dialog === 'sendAgain'}
        title="Send it again?"
        message="If the first one did go out, your recipients will get it twice."
        confirmLabel="Send again"
        onConfirm={send}
        onCancel={() => setDialog(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  discard: { margin: -spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
