import { useState } from 'react';

import { Button, Dialog } from '@/components/common';
import { useSignOut } from '@/hooks/useAccount';
import { useOutbox } from '@/hooks/useOutbox';
import { formatCount } from '@/utils/text';

interface SignOutButtonProps {
  variant: 'danger' | 'text';
}

export function SignOutButton({ variant }: SignOutButtonProps) {
  const signOut = useSignOut();
  const { unsentCount } = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Sign out" variant={variant} onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title="Sign out?"
        message={
          unsentCount > 0
            ? `${formatCount(unsentCount, 'change has', 'changes have')} not synced yet and will be lost. To keep everything, stay signed in until it has synced.`
            : 'Your mail, chats and notes are removed from this phone, and come back when you sign in. Drafts you haven’t sent are deleted.'
        }
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
