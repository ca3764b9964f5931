import * as teamService from '@/services/teamService';
import type { Invite, InviteCreate, Member, Role } from '@/types/account';

import { serverApi, withSession } from './baseApi';

export const teamApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Members', 'Invites'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMembers: build.query<Member[], void>({
        queryFn: withSession(({ http }) => teamService.fetchMembers(http)),
        providesTags: ['Members'],
      }),
      changeRole: build.mutation<void, { userId: string; role: Role }>({
        queryFn: withSession(({ http }, { userId, role }) =>
          teamService.changeRole(http, userId, role),
        ),
        invalidatesTags: ['Members'],
      }),
      removeMember: build.mutation<void, string>({
        queryFn: withSession(({ http }, userId) => teamService.removeMember(http, userId)),
        // Removal also revokes the pending invites that the member issued.
        invalidatesTags: ['Members', 'Invites'],
      }),
      getInvites: build.query<Invite[], void>({
        queryFn: withSession(({ http }) => teamService.fetchInvites(http)),
        providesTags: ['Invites'],
      }),
      createInvite: build.mutation<void, InviteCreate>({
        queryFn: withSession(({ http }, invite) => teamService.createInvite(http, invite)),
        invalidatesTags: ['Invites'],
      }),
      resendInvite: build.mutation<void, string>({
        queryFn: withSession(({ http }, inviteId) => teamService.resendInvite(http, inviteId)),
        invalidatesTags: ['Invites'],
      }),
      revokeInvite: build.mutation<void, string>({
        queryFn: withSession(({ http }, inviteId) => teamService.revokeInvite(http, inviteId)),
        invalidatesTags: ['Invites'],
      }),
    }),
  });

export const {
  useGetMembersQuery,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useGetInvitesQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} = teamApi;
