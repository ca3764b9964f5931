import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, ListGroup, ListRow } from '@/components/common';
import { FileTypeTile } from '@/components/mail/FileTypeTile';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { DraftAttachment } from '@/types/compose';
import { formatFileSize } from '@/utils/text';

import { FieldNote } from './FieldRow';

interface DraftAttachmentsProps {
  attachments: DraftAttachment[];
  isAttaching: boolean;
  error?: string;
  onRemove: (attachment: DraftAttachment) => void;
}

export function DraftAttachments({
  attachments,
  isAttaching,
  error,
  onRemove,
}: DraftAttachmentsProps) {
  const { colors } = useTheme();
  const hasRows = attachments.length > 0 || isAttaching;
  if (!hasRows && !error) return null;

  return (
    <View style={styles.attachments}>
      {hasRows && (
        <ListGroup>
          {attachments.map((attachment) => (
            <ListRow
              key={attachment.id}
              isTruncated
              leading={<FileTypeTile contentType={attachment.contentType} />}
              title={attachment.name}
              subtitle={
                attachment.source === 'server' ? undefined : formatFileSize(attachment.size)
              }
              trailing={
                <View style={styles.remove}>
                  <IconButton
                    icon="close"
                    variant="muted"
                    label={`Remove ${attachment.name}`}
                    onPress={() => onRemove(attachment)}
                  />
                </View>
              }
            />
          ))}
          {isAttaching && (
            <ListRow
              title="Attaching…"
              leading={<ActivityIndicator aria-hidden color={colors.primary} />}
            />
          )}
        </ListGroup>
      )}
      {error && <FieldNote message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: spacing.sm },
  remove: { margin: -spacing.sm },
});
