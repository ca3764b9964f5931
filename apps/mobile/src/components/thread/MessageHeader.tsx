import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Icon, Text, Touchable } from '@/components/common';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';
import { useRootNavigation } from '@/navigation/navigators';
import type { EmailItem } from '@/types/feed';
import { formatDateTime, formatListTime } from '@/utils/dates';
import { getSenderName, isSentEmail } from '@/utils/mail/threads';
import { getFirstName } from '@/utils/text';

type Participant = EmailItem['to'][number];

function formatParticipants(participants: Participant[]): string {
  return participants
    .map(({ name, address }) =>
      name && address && name !== address ? `${name} <${address}>` : name || address,
    )
    .join(', ');
}

function summarizeRecipients({ to, cc }: EmailItem, ownAddress: string | undefined): string {
  const names = [...to, ...cc].map(({ name, address }) => {
    if (address.toLowerCase() === ownAddress) return 'me';
    return name && name !== address ? getFirstName(name) : address;
  });
  return `to ${names.join(', ') || 'undisclosed recipients'}`;
}

export function MessageHeader({ email }: { email: EmailItem }) {
  const profile = useProfile();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const senderName = getSenderName(email);

  return (
    <>
      <Touchable
        aria-expanded={areDetailsVisible}
        accessibilityHint="Shows the addresses"
        onPress={() => setAreDetailsVisible(!areDetailsVisible)}
        style={styles.header}
      >
        <Avatar name={senderName} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={1}>
            {isSentEmail(email) ? 'You' : senderName}
          </Text>
          <View style={styles.recipients}>
            <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.shrink}>
              {summarizeRecipients(email, profile?.email)}
            </Text>
            <Icon
              name={areDetailsVisible ? 'chevron-up' : 'chevron-down'}
              size={12}
              color="mutedText"
            />
          </View>
        </View>
        <Text variant="caption" color="mutedText">
          {formatListTime(email.receivedAt)}
        </Text>
      </Touchable>
      {areDetailsVisible && <MessageDetails email={email} />}
    </>
  );
}

function MessageDetails({ email }: { email: EmailItem }) {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const fields = Object.entries({
    From: formatParticipants([{ name: email.fromName, address: email.from }]),
    'Reply to': formatParticipants(email.replyTo),
    To: formatParticipants(email.to),
    Cc: formatParticipants(email.cc),
    Bcc: formatParticipants(email.bcc),
    Date: formatDateTime(email.receivedAt),
  }).filter(([, value]) => value);

  return (
    <View style={[styles.details, { backgroundColor: colors.fill }]}>
      {fields.map(([label, value]) => (
        <Text key={label} variant="caption" selectable>
          <Text variant="caption" color="mutedText">{`${label}: `}</Text>
          {value}
        </Text>
      ))}
      <Button
        label="Forward this message"
        icon="arrow-redo-outline"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Compose', { mode: 'forward', emailId: email.id })}
        style={styles.forwardButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  recipients: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { gap: spacing.xs, padding: spacing.md, paddingBottom: 0, borderRadius: radii.control },
  forwardButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
