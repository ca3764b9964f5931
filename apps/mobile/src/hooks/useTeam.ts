import {
  teamApi,
  useChangeRoleMutation,
  useGetInvitesQuery,
  useGetMembersQuery,
  useRemoveMemberMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '@/store/teamApi';
import type { Invite, Member, Role } from '@/types/account';
import { getAccountErrorMessage } from '@/utils/accountErrors';

import { useToast } from './useToast';

const DELIVERY_POLLING_INTERVAL_MS = 2_000;

export function useMemberCount(): number | undefined {
  return useGetMembersQuery().data?.length;
}

export function useTeam() {
  const { data: knownInvites } = teamApi.endpoints.getInvites.useQueryState();
  const isDelivering = knownInvites?.some(
    ({ status, deliveryStatus }) => status === 'pending' && deliveryStatus === 'queued',
  );
  const members = useGetMembersQuery(undefined, { refetchOnMountOrArgChange: true });
  const invites = useGetInvitesQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isDelivering ? DELIVERY_POLLING_INTERVAL_MS : 0,
  });

  return {
    team: members.data && invites.data && { members: members.data, invites: invites.data },
    hasFailed: members.isError || invites.isError,
    refresh: () => Promise.all([members.refetch(), invites.refetch()]),
  };
}

/** Each action reports its result in a toast. */
export function useTeamActions() {
  const { showToast } = useToast();
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  async function reportResult(request: Promise<{ error?: { code?: string } }>, message: string) {
    const { error } = await request;
    showToast(error ? { message: getAccountErrorMessage(error), tone: 'error' } : { message });
  }

  return {
    changeRole: ({ id, displayName }: Member, role: Role) =>
      reportResult(
        changeRole({ userId: id, role }),
        `${displayName} is now ${role === 'admin' ? 'an admin' : 'a member'}`,
      ),
    removeMember: ({ id, displayName }: Member) =>
      reportResult(removeMember(id), `${displayName} was removed`),
    resendInvite: ({ id }: Invite) => reportResult(resendInvite(id), 'Sending the invite again'),
    revokeInvite: ({ id }: Invite) => reportResult(revokeInvite(id), 'Invite revoked'),
  };
}
