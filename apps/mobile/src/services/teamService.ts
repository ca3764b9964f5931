import type { AxiosInstance } from 'axios';

import type { Invite, InviteCreate, Member, Role } from '@/types/account';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

async function fetchAllPages<Item>(http: AxiosInstance, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data: page }: { data: Page<Item> } = await http.get(path, { params: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function fetchMembers(http: AxiosInstance): Promise<Member[]> {
  return fetchAllPages(http, '/team');
}

export async function changeRole(http: AxiosInstance, userId: string, role: Role): Promise<void> {
  await http.patch(`/team/${userId}`, { role });
}

export async function removeMember(http: AxiosInstance, userId: string): Promise<void> {
  await http.delete(`/team/${userId}`);
}

export function fetchInvites(http: AxiosInstance): Promise<Invite[]> {
  return fetchAllPages(http, '/invites');
}

export async function createInvite(http: AxiosInstance, invite: InviteCreate): Promise<void> {
  await http.post('/invites', invite);
}

export async function resendInvite(http: AxiosInstance, inviteId: string): Promise<void> {
  await http.post(`/invites/${inviteId}/resend`);
}

export async function revokeInvite(http: AxiosInstance, inviteId: string): Promise<void> {
  await http.delete(`/invites/${inviteId}`);
}
