import { useState } from 'react';

import {
  ActionMenu,
  Banner,
  Button,
  Dialog,
  EmptyState,
  ErrorState,
  Header,
  OfflineState,
  Screen,
  Sheet,
} from '@/components/common';
import { InviteForm } from '@/components/team/InviteForm';
import { MemberMenu } from '@/components/team/MemberMenu';
import { TeamList } from '@/components/team/TeamList';
import { TeamSkeleton } from '@/components/team/TeamSkeleton';
import { useProfile } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTeam, useTeamActions } from '@/hooks/useTeam';
import type { RootScreenProps } from '@/navigation/types';
import type { Invite, Member } from '@/types/account';
import { describeInvite } from '@/utils/team';

export function TeamScreen({ navigation }: RootScreenProps<'Team'>) {
  const isDemoted = useProfile()?.role === 'member';
  const isOnline = useIsOnline();
  const { team, hasFailed, refresh } = useTeam();
  const { resendInvite, revokeInvite } = useTeamActions();
  const [isInviting, setIsInviting] = useState(false);
  const [menuMember, setMenuMember] = useState<Member>();
  const [menuInvite, setMenuInvite] = useState<Invite>();
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite>();
  const header = <Header title="Team" onBack={navigation.goBack} />;

  if (isDemoted) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="sunrise"
          title="You’re now a member"
          message="Only admins can manage the team."
        />
      </Screen>
    );
  }

  function confirmRevoke(invite: Invite) {
    setInviteToRevoke(undefined);
    void revokeInvite(invite);
  }

  function renderPlaceholder() {
    if (!isOnline) return <OfflineState message="Managing your team needs a connection." />;
    if (hasFailed) return <ErrorState title="Team didn’t load" onRetry={refresh} />;
    return <TeamSkeleton />;
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Invite"
          icon="person-add-outline"
          isDisabled={!isOnline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {team && hasFailed && isOnline && (
        <Banner
          message="This list couldn’t be updated."
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
      {team ? (
        <TeamList
          {...team}
          onRefresh={refresh}
          onOpenMember={setMenuMember}
          onOpenInvite={setMenuInvite}
          onResendInvite={resendInvite}
          onRevokeInvite={setInviteToRevoke}
        />
      ) : (
        renderPlaceholder()
      )}
      <Sheet
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
        title="Invite someone"
        subtitle="They have 7 days to sign in."
      >
        <InviteForm onInvited={() => setIsInviting(false)} />
      </Sheet>
      <MemberMenu member={menuMember} onClose={() => setMenuMember(undefined)} />
      {menuInvite && (
        <ActionMenu
          isVisible
          onClose={() => setMenuInvite(undefined)}
          title="Invite"
          subtitle={`${menuInvite.email}\n${describeInvite(menuInvite)}`}
          actions={[
            { label: 'Resend', icon: 'refresh', onPress: () => resendInvite(menuInvite) },
            {
              label: 'Revoke',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => setInviteToRevoke(menuInvite),
            },
          ]}
        />
      )}
      {inviteToRevoke && (
        <Dialog
          isVisible
          isDestructive
          title="Revoke this invite?"
          message={`${inviteToRevoke.email} won’t be able to join.`}
          confirmLabel="Revoke"
          onConfirm={() => confirmRevoke(inviteToRevoke)}
          onCancel={() => setInviteToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
