import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { EmailItem } from '@/types/feed';

import { AttachmentRow } from './AttachmentRow';
import { MessageBody } from './MessageBody';
import { MessageHeader } from './MessageHeader';

export const MessageCard = memo(function MessageCard({ email }: { email: EmailItem }) {
  return (
    <Card style={styles.card}>
      <MessageHeader email={email} />
      <MessageBody email={email} />
      {email.attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} emailId={email.id} attachment={attachment} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
