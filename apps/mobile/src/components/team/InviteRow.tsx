import { StyleSheet, View } from 'react-native';

import { Button, Chip, Icon, ListRow } from '@/components/common';
import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Invite } from '@/types/account';
import { describeInvite, isInviteOpen, needsResend } from '@/utils/team';

interface InviteRowProps {
  invite: Invite;
  onOpenMenu: () => void;
  onResend: () => void;
  onRevoke: () => void;
}

export function InviteRow({ invite, onOpenMenu, onResend, onRevoke }: InviteRowProps) {
  const { colors } = useTheme();
  const iconColor = needsResend(invite) ? 'errorText' : 'mutedText';
  const rowProps = {
    isTruncated: true,
    subtitleLineCount: 2,
    title: invite.email,
    subtitle: describeInvite(invite),
    leading: (
      <View style={[styles.circle, { borderColor: colors[iconColor] }]}>
        <Icon name={needsResend(invite) ? 'alert' : 'mail-outline'} size={18} color={iconColor} />
      </View>
    ),
  };

  if (!isInviteOpen(invite)) {
    const isAccepted = invite.status === 'accepted';
    return (
      <ListRow
        {...rowProps}
        trailing={
          <Chip
            label={isAccepted ? 'Accepted' : 'Revoked'}
            tone={isAccepted ? 'success' : 'neutral'}
          />
        }
      />
    );
  }

  const shortcut = needsResend(invite)
    ? ({ label: 'Resend', variant: 'text', onPress: onResend } as const)
    : ({ label: 'Revoke', variant: 'dangerText', onPress: onRevoke } as const);
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow {...rowProps} hasChevron={false} onPress={onOpenMenu} />
      </View>
      <Button
        {...shortcut}
        accessibilityLabel={`${shortcut.label} invite to ${invite.email}`}
        style={styles.shortcut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  shortcut: { paddingLeft: 0 },
  circle: {
    width: 40,
    height: 40,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
