import { t } from 'i18next';
import { createCacheInvalidation, createCacheUpdate } from '@/offline/cache/cache-update';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { CONSOLE_OVERVIEW_KEY } from '@/queries/console/console';
import { appendRecord, removeRecord } from '@/queries/core/record-lists';
import { getCourseContentKey } from '@/queries/courses/course-content';
import { getCourseDetailKey } from '@/queries/courses/courses';
import type { Tutor } from '@/services/generated/api';

interface TutorAssignment {
  courseId: string;
  tutor: Tutor;
  isAssigned: boolean;
}

export function getTutorListId(courseId: string): string {
  return `${courseId}/tutors`;
}

export const setCourseTutor: MutationDefinition<TutorAssignment> = {
  type: 'setCourseTutor',
  operation: 'update',
  isRevertedOnFailure: true,
  getTargets: ({ courseId, tutor }) => ({
    recordId: `${getTutorListId(courseId)}/${tutor.id}`,
    parentIds: [courseId, getTutorListId(courseId)],
  }),
  sendRequest(api, { courseId, tutor, isAssigned }) {
    const options = { params: { path: { id: courseId, userId: tutor.id } } };
    return isAssigned
      ? api.PUT('/courses/{id}/tutors/{userId}', options)
      : api.DELETE('/courses/{id}/tutors/{userId}', options);
  },
  getCacheUpdates({ courseId, tutor, isAssigned }) {
    function applyAssignment<Data extends { tutors: Tutor[] }>(data: Data): Data {
      const tutors = isAssigned
        ? appendRecord(data.tutors, tutor)
        : removeRecord(data.tutors, tutor.id);
      return { ...data, tutors };
    }
    return [
      createCacheInvalidation(CONSOLE_OVERVIEW_KEY),
      createCacheUpdate(getCourseContentKey(courseId), applyAssignment),
      createCacheUpdate(getCourseDetailKey(courseId), applyAssignment),
    ];
  },
  describeEdit: ({ tutor, isAssigned }) => ({
    title: t(isAssigned ? 'people.tutors.addEdit' : 'people.tutors.removeEdit', {
      name: tutor.fullName,
    }),
  }),
  mergePayloads: (_earlier, later) => later,
};

export const tutorMutations: MutationDefinition<unknown>[] = [setCourseTutor];
