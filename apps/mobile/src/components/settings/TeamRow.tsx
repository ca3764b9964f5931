import { ListRow } from '@/components/common';
import { useMemberCount } from '@/hooks/useTeam';

interface TeamRowProps {
  onPress: () => void;
}

export function TeamRow({ onPress }: TeamRowProps) {
  const memberCount = useMemberCount();
  return (
    <ListRow icon="people-outline" title="Team" value={memberCount?.toString()} onPress={onPress} />
  );
}
