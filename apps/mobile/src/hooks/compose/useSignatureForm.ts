import { useState } from 'react';

import { useProfile } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { useUpdateProfileMutation } from '@/store/profileApi';
import { countCharacters, formatNumber } from '@/utils/text';

export const MAX_SIGNATURE_LENGTH = 2_000;

export function useSignatureForm() {
  const profile = useProfile();
  const { showToast } = useToast();
  const [updateProfile, { isSuccess: isSaved }] = useUpdateProfileMutation();
  const [editedSignature, setEditedSignature] = useState<string | null>(null);
  const storedSignature = profile?.signature ?? '';
  const signature = editedSignature ?? storedSignature;
  const isTooLong = countCharacters(signature) > MAX_SIGNATURE_LENGTH;

  return {
    signature,
    isSaved,
    placeholder: profile && `Best,\n${profile.displayName}`,
    hasUnsavedText: !isSaved && signature.trim() !== storedSignature,
    error: isTooLong ? `Use at most ${formatNumber(MAX_SIGNATURE_LENGTH)} characters.` : undefined,
    changeSignature: setEditedSignature,
    async save(): Promise<void> {
      if (isTooLong) return;
      const { error } = await updateProfile({ signature: signature.trim() });
      if (!error)
        showToast({ message: signature.trim() ? 'Signature saved' : 'Signature removed' });
    },
  };
}
