import { useState } from 'react';

import { ActionMenu, Dialog, type MenuAction } from '@/components/common';
import { useProfile } from '@/hooks/useAccount';
import { useTeamActions } from '@/hooks/useTeam';
import type { Member } from '@/types/account';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface MemberMenuProps {
  /** The menu is open while this is set. */
  member: Member | undefined;
  onClose: () => void;
}

export function MemberMenu({ member, onClose }: MemberMenuProps) {
  const profile = useProfile();
  const { changeRole, removeMember } = useTeamActions();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  function buildRoleAction(target: Member): MenuAction {
    if (target.role === 'member') {
      return {
        label: 'Make admin',
        icon: 'shield-checkmark-outline',
        onPress: () => changeRole(target, 'admin'),
      };
    }
    const demoteMember = () => changeRole(target, 'member');
    const confirmOwnDemotion = () =>
      setConfirmation({
        title: 'Stop being an admin?',
        message: 'You’ll lose access to Team. Only another admin can give it back.',
        confirmLabel: 'Make member',
        onConfirm: demoteMember,
      });
    return {
      label: 'Make member',
      icon: 'person-outline',
      onPress: target.id === profile?.id ? confirmOwnDemotion : demoteMember,
    };
  }

  function buildRemoveAction(target: Member): MenuAction {
    const isSelf = target.id === profile?.id;
    return {
      label: isSelf ? 'Leave workspace' : 'Remove from workspace',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () =>
        setConfirmation({
          title: isSelf ? 'Leave this workspace?' : `Remove ${target.displayName}?`,
          message:
            'Access ends at once and the mailbox is disconnected. Coming back takes a new invite.',
          confirmLabel: isSelf ? 'Leave' : 'Remove',
          onConfirm: () => removeMember(target),
        }),
    };
  }

  return (
    <>
      {member && (
        <ActionMenu
          isVisible
          onClose={onClose}
          title={member.displayName}
          subtitle={member.email}
          actions={[buildRoleAction(member), buildRemoveAction(member)]}
        />
      )}
      {confirmation && (
        <Dialog
          {...confirmation}
          isVisible
          isDestructive
          onConfirm={() => {
            setConfirmation(undefined);
            confirmation.onConfirm();
          }}
          onCancel={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
}
