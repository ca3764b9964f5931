import { Chip } from '@/components/common';
import type { Recipient } from '@/types/compose';
import { getRecipientLabel, isValidAddress } from '@/utils/compose/recipients';

const APPEARANCES = {
  internal: { tone: 'primary', icon: undefined, description: '' },
  external: { tone: 'warning', icon: 'globe-outline', description: ', outside your organization' },
  invalid: { tone: 'error', icon: 'alert-circle', description: ', not a valid address' },
} as const;

interface RecipientChipProps {
  recipient: Recipient;
  isExternal: boolean;
  onPress: () => void;
}

export function RecipientChip({ recipient, isExternal, onPress }: RecipientChipProps) {
  const isValid = isValidAddress(recipient.address);
  const validKind = isExternal ? 'external' : 'internal';
  const { tone, icon, description } = APPEARANCES[isValid ? validKind : 'invalid'];
  const label = isValid ? getRecipientLabel(recipient) : recipient.address;

  return (
    <Chip
      size="medium"
      label={label}
      tone={tone}
      icon={icon}
      accessibilityLabel={label + description}
      onPress={onPress}
    />
  );
}
