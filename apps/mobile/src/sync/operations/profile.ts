import { patchProfile } from '@/services/profileService';
import type { Profile } from '@/types/feed';

import type { Operation } from '../operation';

export type ProfileFields = Partial<Pick<Profile, 'memoryEnabled' | 'signature'>>;

export const updateProfileOperation: Operation<{ userId: string; fields: ProfileFields }, Profile> =
  {
    type: 'updateProfile',
    describe: () => 'Change your settings',
    getEntityKeys: () => ['profile'],
    getLocalChanges: ({ userId, fields }) => [
      { resource: 'profiles', id: userId, type: 'update', fields },
    ],
    send: ({ http }, { fields }) => patchProfile(http, fields),
    getServerChanges: (profile) => ({ profiles: [profile] }),
  };
