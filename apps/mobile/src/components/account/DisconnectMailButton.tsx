import { useState } from 'react';

import { Button, Dialog } from '@/components/common';
import { useMailDisconnect } from '@/hooks/useMailConnect';

export function DisconnectMailButton() {
  const { disconnect, isDisconnecting } = useMailDisconnect();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDisconnect() {
    setIsConfirming(false);
    void disconnect();
  }

  return (
    <>
      <Button
        label="Disconnect"
        variant="danger"
        isLoading={isDisconnecting}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title="Disconnect Microsoft 365?"
        message="Clearday deletes its copy of your mail and meetings, and what you marked done or snoozed. Nothing changes in Outlook."
        confirmLabel="Disconnect"
        onConfirm={confirmDisconnect}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
