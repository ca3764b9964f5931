import { ListRow } from '@/components/common';
import { useSenderRules } from '@/hooks/mail/useSenderRules';

interface SenderRulesRowProps {
  onPress: () => void;
}

export function SenderRulesRow({ onPress }: SenderRulesRowProps) {
  const { rules } = useSenderRules();
  return (
    <ListRow
      icon="funnel-outline"
      title="Sender rules"
      value={rules?.length.toString()}
      onPress={onPress}
    />
  );
}
