import { useState } from 'react';

import { ActionMenu, ListRow } from '@/components/common';
import { APPEARANCES, useAppearance } from '@/hooks/useAppearance';

const options = {
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
  system: { label: 'System', icon: 'phone-portrait-outline' },
} as const;

export function AppearanceRow() {
  const { appearance, setAppearance } = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        value={options[appearance].label}
        onPress={() => setIsChoosing(true)}
      />
      <ActionMenu
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Appearance"
        actions={APPEARANCES.map((candidate) => ({
          ...options[candidate],
          isSelected: candidate === appearance,
          onPress: () => setAppearance(candidate),
        }))}
      />
    </>
  );
}
