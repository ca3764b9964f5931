import { Avatar, Icon, ListRow } from '@/components/common';
import type { Member } from '@/types/account';
import { ROLE_LABELS } from '@/utils/team';

import { RoleChip } from './RoleChip';

interface MemberRowProps {
  member: Member;
  onOpenMenu: () => void;
}

export function MemberRow({ member, onOpenMenu }: MemberRowProps) {
  const { displayName, email, role } = member;

  return (
    <ListRow
      isTruncated
      hasChevron={false}
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      accessibilityLabel={`${displayName}, ${email}, ${ROLE_LABELS[role]}`}
      trailing={
        <>
          <RoleChip role={role} />
          <Icon name="ellipsis-vertical" size={16} color="mutedText" />
        </>
      }
      onPress={onOpenMenu}
    />
  );
}
