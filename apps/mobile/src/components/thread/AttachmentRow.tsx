import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, type IconName, IconTile, Text, Touchable } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useAttachment } from '@/hooks/mail/useAttachment';
import { useTheme } from '@/hooks/useTheme';
import type { EmailAttachment } from '@/types/mail';
import { formatFileSize } from '@/utils/text';

const FILE_KINDS: { typePattern: RegExp; icon: IconName; tone: Tone }[] = [
  { typePattern: /spreadsheet|excel|csv/, icon: 'grid-outline', tone: 'success' },
  { typePattern: /presentation|powerpoint/, icon: 'easel-outline', tone: 'warning' },
  { typePattern: /pdf/, icon: 'document-text-outline', tone: 'error' },
  { typePattern: /^image/, icon: 'image-outline', tone: 'primary' },
  { typePattern: /^message/, icon: 'mail-outline', tone: 'primary' },
  { typePattern: /calendar|ics$/, icon: 'calendar-outline', tone: 'primary' },
];

interface AttachmentRowProps {
  emailId: string;
  attachment: EmailAttachment;
}

export function AttachmentRow({ emailId, attachment }: AttachmentRowProps) {
  const { colors } = useTheme();
  const { isLoading, open, share } = useAttachment(emailId, attachment);
  const kind = FILE_KINDS.find(({ typePattern }) => typePattern.test(attachment.contentType));
  const size = formatFileSize(attachment.size);

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Touchable
        aria-label={`Open ${attachment.name}, ${size}`}
        disabled={isLoading}
        onPress={open}
        style={styles.file}
      >
        <IconTile icon={kind?.icon ?? 'document-outline'} tone={kind?.tone} />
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
