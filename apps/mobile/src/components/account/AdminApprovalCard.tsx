import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useToast } from '@/hooks/useToast';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { usePlatform } from '@/platform/PlatformContext';

interface AdminApprovalCardProps {
  adminConsentUrl: string;
  /** False after the user closed the browser: Microsoft's approval page may never redirect back. */
  isApprovalRequired: boolean;
}

export function AdminApprovalCard({ adminConsentUrl, isApprovalRequired }: AdminApprovalCardProps) {
  const { clipboard } = usePlatform();
  const { showToast } = useToast();
  const title = isApprovalRequired
    ? 'Your administrator must approve'
    : 'Asked for admin approval?';
  useVoiceOverAnnouncement(title);

  function copyLink() {
    clipboard.copyText(adminConsentUrl);
    showToast({ message: 'Link copied' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="shield-checkmark-outline" tone="warning" />
        <Text role="alert" weight="semibold" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="mutedText">
        Send this link to your IT administrator. They approve Clearday once for everyone, and then
        you can try again.
      </Text>
      <Button label="Copy approval link" icon="copy-outline" variant="tinted" onPress={copyLink} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
