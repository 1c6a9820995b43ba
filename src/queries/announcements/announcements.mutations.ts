import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition, MutationTargets } from '@/offline/mutations/mutation';
import type { Announcement } from '@/services/generated/api';
import { mergeChanges } from '../core/merge-changes';
import { appendRecord, removeRecord } from '../core/record-lists';
import {
  getRecipientsKey,
  getSentAnnouncementsKey,
  RECEIVED_ANNOUNCEMENTS_KEY,
} from './announcements';

type AnnouncementEdit = Pick<Announcement, 'id' | 'courseId'>;

function getTargets({ id, courseId }: AnnouncementEdit): MutationTargets {
  return { recordId: id, parentIds: [courseId] };
}

export const createAnnouncement: MutationDefinition<Announcement & { enrollmentIds?: string[] }> = {
  type: 'createAnnouncement',
  operation: 'create',
  getTargets,
  sendRequest: (api, { id, courseId, body, enrollmentIds, createdAt }) =>
    api.POST('/courses/{id}/announcements', {
      params: { path: { id: courseId } },
      body: { id, body, enrollmentIds, createdAt },
    }),
  getCacheUpdates({ enrollmentIds, ...announcement }) {
    const queryKey = getSentAnnouncementsKey(announcement.courseId);
    return [
      createCacheSeed(queryKey, []),
      createCacheUpdate(queryKey, (announcements) => appendRecord(announcements, announcement)),
      createCacheSeed(getRecipientsKey(announcement.id), []),
    ];
  },
  describeEdit: ({ body }) => ({ title: t('announcements.edits.create'), text: body }),
};

export const updateAnnouncement: MutationDefinition<
  AnnouncementEdit & FieldEdit<Pick<Announcement, 'body'>>
> = {
  type: 'updateAnnouncement',
  operation: 'update',
  getTargets,
  sendRequest: (api, { id, ...edit }) =>
    api.PATCH('/announcements/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ id, courseId, changes: { body } }) => [
    createCacheUpdate(getSentAnnouncementsKey(courseId), (announcements) =>
      announcements.map((saved) =>
        saved.id === id && saved.body !== body
          ? { ...saved, body, version: saved.version + 1, seenCount: 0 }
          : saved,
      ),
    ),
    createCacheUpdate(getRecipientsKey(id), (recipients) =>
      recipients.map((recipient) => ({ ...recipient, isSeen: false })),
    ),
  ],
  describeRecord: () => ({ type: 'announcement' }),
  describeEdit: ({ changes }) => ({ title: t('announcements.edits.update'), text: changes.body }),
  mergePayloads: mergeChanges,
};

export const deleteAnnouncement: MutationDefinition<AnnouncementEdit & ConfirmedState> = {
  type: 'deleteAnnouncement',
  operation: 'delete',
  getTargets,
  sendRequest: (api, { id, expectedValues }) =>
    api.DELETE('/announcements/{id}', { params: { path: { id } }, body: { expectedValues } }),
  getCacheUpdates: ({ id, courseId }) => [
    createCacheUpdate(getSentAnnouncementsKey(courseId), (announcements) =>
      removeRecord(announcements, id),
    ),
  ],
  describeRecord: () => ({ type: 'announcement' }),
  describeEdit: () => ({ title: t('announcements.edits.delete') }),
};

export const markAnnouncementSeen: MutationDefinition<Pick<Announcement, 'id' | 'version'>> = {
  type: 'markAnnouncementSeen',
  operation: 'update',
  isBackground: true,
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, { id, version }) =>
    api.POST('/announcements/{id}/seen', { params: { path: { id } }, body: { version } }),
  getCacheUpdates({ id, version }) {
    const update = createCacheUpdate(RECEIVED_ANNOUNCEMENTS_KEY, (announcements) =>
      announcements.map((saved) =>
        saved.id === id && saved.version === version ? { ...saved, seenCount: 1 } : saved,
      ),
    );
    return [{ ...update, isExact: true }];
  },
  describeEdit: () => ({ title: t('announcements.edits.markSeen') }),
  mergePayloads: (_earlier, later) => later,
};

export const announcementMutations: MutationDefinition<unknown>[] = [
  createAnnouncement,
  updateAnnouncement,
  deleteAnnouncement,
  markAnnouncementSeen,
];
