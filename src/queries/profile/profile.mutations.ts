import { t } from 'i18next';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import type { UpdateProfileRequest, User } from '@/services/generated/api';
import { mergeChanges } from '../core/merge-changes';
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

export const updateProfile: MutationDefinition<FieldEdit<ProfileChanges>> = {
  type: 'updateProfile',
  operation: 'update',
  getTargets: () => ({ recordId: PROFILE_RECORD_ID }),
  sendRequest: (api, edit) => api.PATCH('/me', { body: buildPatchBody(edit) }),
  getCacheUpdates: ({ changes }) => createProfileUpdates(changes),
  describeRecord: () => ({ type: 'profile' }),
  describeEdit: ({ changes: { fullName, phone, bio } }) => ({
    title: t('profile.edit.detailsEdit'),
    text: [fullName, phone, bio].filter(Boolean).join('\n'),
  }),
  mergePayloads: mergeChanges,
};

/** The photo is a record of its own, so that other profile edits do not wait for its upload. */
export const setProfilePhoto: MutationDefinition<FieldEdit<Pick<User, 'photoKey'>>> = {
  type: 'setProfilePhoto',
  operation: 'update',
  getTargets: ({ changes: { photoKey } }) => ({
    recordId: 'profile-photo',
    parentIds: [PROFILE_RECORD_ID],
    fileKeys: photoKey ? [photoKey] : [],
  }),
  sendRequest: (api, edit) => api.PATCH('/me', { body: buildPatchBody(edit) }),
  getCacheUpdates: ({ changes }) => createProfileUpdates(changes),
  describeRecord: () => ({ type: 'profile' }),
  describeEdit: () => ({ title: t('profile.photo.title') }),
  mergePayloads: mergeChanges,
};

export const profileMutations: MutationDefinition<unknown>[] = [updateProfile, setProfilePhoto];
