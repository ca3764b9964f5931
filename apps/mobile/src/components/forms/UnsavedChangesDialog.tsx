import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/common';

interface UnsavedChangesDialogProps {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
}

/** Asks before its screen closes, by the header, a swipe or Android's back button. */
export function UnsavedChangesDialog({ hasUnsavedChanges, ...text }: UnsavedChangesDialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      {...text}
      isVisible={blockedAction !== undefined}
      isDestructive
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
