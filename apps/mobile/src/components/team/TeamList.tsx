import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroupItem, SectionLabel } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Invite, Member } from '@/types/account';
import { isInviteOpen } from '@/utils/team';

import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';

/** A string is a section's label. */
type TeamListItem = string | { record: Member | Invite; isFirst: boolean; isLast: boolean };

interface TeamListProps {
  members: Member[];
  invites: Invite[];
  onRefresh: () => Promise<unknown>;
  onOpenMember: (member: Member) => void;
  onOpenInvite: (invite: Invite) => void;
  onResendInvite: (invite: Invite) => void;
  onRevokeInvite: (invite: Invite) => void;
}

function buildSection(title: string, records: (Member | Invite)[]): TeamListItem[] {
  if (records.length === 0) return [];
  const rows = records.map((record, index) => ({
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return [`${title} · ${records.length}`, ...rows];
}

export function TeamList({ members, invites, onRefresh, ...actions }: TeamListProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [openInvites, closedInvites] = partition(invites, isInviteOpen);
  const items = [
    ...buildSection('Pending invites', openInvites),
    ...buildSection('Members', members),
    ...buildSection('Past invites', closedInvites),
  ];

  async function refreshTeam() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderRecord(record: Member | Invite) {
    if ('displayName' in record) {
      return <MemberRow member={record} onOpenMenu={() => actions.onOpenMember(record)} />;
    }
    return (
      <InviteRow
        invite={record}
        onOpenMenu={() => actions.onOpenInvite(record)}
        onResend={() => actions.onResendInvite(record)}
        onRevoke={() => actions.onRevokeInvite(record)}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.record.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshTeam}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel style={styles.label}>{item}</SectionLabel>
        ) : (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            {renderRecord(item.record)}
          </ListGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  label: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
