import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/common';
import { FileTypeTile } from '@/components/mail/FileTypeTile';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useAttachment } from '@/hooks/mail/useAttachment';
import { useTheme } from '@/hooks/useTheme';
import type { EmailAttachment } from '@/types/mail';
import { formatFileSize } from '@/utils/text';

interface AttachmentRowProps {
  emailId: string;
  attachment: EmailAttachment;
}

export function AttachmentRow({ emailId, attachment }: AttachmentRowProps) {
  const { colors } = useTheme();
  const { isLoading, open, share } = useAttachment(emailId, attachment);
  const size = formatFileSize(attachment.size);

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        aria-label={`Open ${attachment.name}, ${size}`}
        disabled={isLoading}
        onPress={open}
        style={styles.file}
      >
        <FileTypeTile contentType={attachment.contentType} />
        <View style={styles.labels}>
          <Text variant="caption" weight="medium" numberOfLines={1} ellipsizeMode="middle">
            {attachment.name}
          </Text>
          <Text variant="caption" color="mutedText">
            {size}
          </Text>
        </View>
      </Touchable>
      {isLoading ? (
        <ActivityIndicator aria-label="Downloading" color={colors.primary} style={styles.spinner} />
      ) : (
        <IconButton
          icon="share-outline"
          label={`Share ${attachment.name}`}
          variant="muted"
          onPress={share}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  labels: { flex: 1 },
  spinner: { width: MIN_TARGET_SIZE },
});
