import { IconTile, ListGroup, ListRow } from '@/components/common';
import { OUTGOING_STATUS_CHIPS } from '@/components/compose/outgoingStatusChips';
import { useEditableDrafts, useOutgoingDrafts } from '@/hooks/compose/useDraftLists';
import { useRootNavigation } from '@/navigation/navigators';
import type { DraftContent } from '@/types/compose';
import { summarizeContent } from '@/utils/compose/draftContent';

function describeContent(content: DraftContent): string {
  const { preview, recipients } = summarizeContent(content);
  return preview || recipients;
}

/** The thread's unsent replies and forwards, so that the user does not write one twice. */
export function ThreadDrafts({ threadId }: { threadId: string }) {
  const navigation = useRootNavigation();
  const isInThread = ({ content }: { content: DraftContent }) => content.threadId === threadId;
  const editableDrafts = useEditableDrafts().drafts?.filter(isInThread) ?? [];
  const outgoingDrafts = useOutgoingDrafts().drafts?.filter(isInThread) ?? [];
  if (editableDrafts.length === 0 && outgoingDrafts.length === 0) return null;

  return (
    <ListGroup>
      {outgoingDrafts.map(({ id, status, content }) => {
        const { label, icon, tone } = OUTGOING_STATUS_CHIPS[status];
        return (
          <ListRow
            key={id}
            isTruncated
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            subtitle={describeContent(content)}
            onPress={() => navigation.navigate('Outbox', undefined, { pop: true })}
          />
        );
      })}
      {editableDrafts.map(({ id, content }) => (
        <ListRow
          key={id}
          isTruncated
          icon="create-outline"
          title="Draft"
          subtitle={describeContent(content)}
          onPress={() => navigation.push('Compose', { draftId: id })}
        />
      ))}
    </ListGroup>
  );
}
