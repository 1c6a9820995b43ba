import { t } from 'i18next';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { UpdateProfileRequest, User } from '@/services/generated/api';
import { DASHBOARD_KEY } from '../dashboard/dashboard';
import { PROFILE_KEY } from './profile';

export const PROFILE_RECORD_ID = 'profile';

export type ProfileChanges = Omit<UpdateProfileRequest, 'photoKey'>;

function createProfileUpdates(changes: UpdateProfileRequest): CacheUpdate[] {
  return [
    createCacheUpdate(DASHBOARD_KEY, (dashboard) => ({
      ...dashboard,
      profile: { ...dashboard.profile, ...changes },
    })),
    createCacheUpdate(PROFILE_KEY, (user) => ({ ...user, ...changes })),
  ];
}

export const updateProfile: MutationDefinition<ProfileChanges> = {
  type: 'updateProfile',
  operation: 'update',
  getTargets: () => ({ recordId: PROFILE_RECORD_ID }),
  sendRequest: (api, body) => api.PATCH('/me', { body }),
  getCacheUpdates: createProfileUpdates,
  describeEdit: ({ fullName, phone, bio }) => ({
    title: t('profile.edit.detailsEdit'),
    text: [fullName, phone, bio].filter(Boolean).join('\n'),
  }),
  mergePayloads: (earlier, later) => ({ ...earlier, ...later }),
};

/** The photo is a record of its own, so that other profile edits do not wait for its upload. */
export const setProfilePhoto: MutationDefinition<Pick<User, 'photoKey'>> = {
  type: 'setProfilePhoto',
  operation: 'update',
  getTargets: ({ photoKey }) => ({
    recordId: 'profile-photo',
    parentIds: [PROFILE_RECORD_ID],
    fileKeys: photoKey ? [photoKey] : [],
  }),
  sendRequest: (api, body) => api.PATCH('/me', { body }),
  getCacheUpdates: createProfileUpdates,
  describeEdit: () => ({ title: t('profile.photo.title') }),
  mergePayloads: (_earlier, later) => later,
};

export const profileMutations: MutationDefinition<unknown>[] = [updateProfile, setProfilePhoto];
