import { useProfile } from '@/hooks/useAccount';
import { useUpdateProfileMutation } from '@/store/profileApi';

export function useMemoryBuilding() {
  const profile = useProfile();
  const [updateProfile] = useUpdateProfileMutation();

  return {
    /** Undefined while loading. */
    isEnabled: profile?.memoryEnabled,
    setEnabled: (memoryEnabled: boolean) => void updateProfile({ memoryEnabled }),
  };
}
