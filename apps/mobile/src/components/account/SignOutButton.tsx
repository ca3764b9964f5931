import { useState } from 'react';

import { Button, Dialog } from '@/components/common';
import { useSignOut } from '@/hooks/useAccount';
import { useUnsentCount } from '@/hooks/useOutbox';
import { formatCount } from '@/utils/text';

export function SignOutButton() {
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Sign out" variant="danger" onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title="Sign out?"
        message={
          unsentCount > 0
            ? `You’ll lose ${formatCount(unsentCount, 'unsent change or draft', 'unsent changes or drafts')} saved only on this phone.`
            : 'Your mail, chats and notes are removed from this phone, and come back when you sign in.'
        }
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
