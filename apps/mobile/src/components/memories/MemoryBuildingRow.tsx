import { ListGroup, ListRow, Switch } from '@/components/common';
import { useMemoryBuilding } from '@/hooks/memories/useMemoryBuilding';

const TITLE = 'Learn from my chats';

export function MemoryBuildingRow() {
  const { isEnabled, setEnabled } = useMemoryBuilding();
  if (isEnabled === undefined) return null;

  return (
    <ListGroup>
      <ListRow
        icon={isEnabled ? 'bulb-outline' : 'pause-outline'}
        title={TITLE}
        subtitle={isEnabled ? 'Only from what you write.' : 'Paused. Nothing new is learned.'}
        trailing={<Switch label={TITLE} value={isEnabled} onValueChange={setEnabled} />}
      />
    </ListGroup>
  );
}
