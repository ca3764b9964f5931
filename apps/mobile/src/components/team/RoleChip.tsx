import { Chip } from '@/components/common';
import type { Role } from '@/types/account';
import { ROLE_LABELS } from '@/utils/team';

interface RoleChipProps {
  role: Role;
}

export function RoleChip({ role }: RoleChipProps) {
  return <Chip label={ROLE_LABELS[role]} tone={role === 'admin' ? 'primary' : 'neutral'} />;
}
