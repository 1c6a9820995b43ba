import { t } from 'i18next';
import { createCacheSeed, createCacheUpdate } from '@/offline/cache/cache-update';
import type { ConfirmedState } from '@/offline/conflicts/deletion-conflicts';
import { buildPatchBody, type FieldEdit } from '@/offline/conflicts/field-edit';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { getSubtreeId } from '@/offline/mutations/mutation-relations';
import { createTutoredCoursesUpdate } from '@/queries/console/console';
import { mergeChanges } from '@/queries/core/merge-changes';
import { removeRecord } from '@/queries/core/record-lists';
import { getCourseContentKey } from '@/queries/courses/course-content';
import type { Course, CourseContent, UpdateCourseRequest } from '@/services/generated/api';
import { createCourseInsertions, createCourseUpdates } from './course-updates';
import { STAFF_COURSES_KEY } from './staff-courses';

export type CourseFields = Required<
  Omit<UpdateCourseRequest, 'coverKey' | 'published' | 'timeZone' | 'expectedValues'>
>;

interface CourseEdit {
  courseId: string;
  title: string;
}

interface CourseCopy {
  source: Course;
  fields: Pick<Course, 'id' | 'title' | 'intakeDate'>;
}

function buildDraftCourse(fields: CourseFields & Partial<Course> & { id: string }): Course {
  return {
    coverKey: null,
    coverThumbhash: null,
    moduleCount: 0,
    createdBy: null,
    ...fields,
    published: false,
    seatsTaken: 0,
    seatsLeft: fields.seatLimit,
  };
}

export const createCourse: MutationDefinition<CourseFields & { id: string }> = {
  type: 'createCourse',
  operation: 'create',
  getTargets: ({ id }) => ({ recordId: id }),
  sendRequest: (api, body) => api.POST('/courses', { body }),
  getCacheUpdates(fields) {
    const course = buildDraftCourse(fields);
    const content: CourseContent = {
      course,
      enrollment: null,
      modules: [],
      milestones: [],
      tutors: [],
      positions: [],
    };
    return [
      createCacheSeed(getCourseContentKey(course.id), content),
      ...createCourseInsertions(course),
    ];
  },
  describeEdit: ({ title, description }) => ({
    title: t('staff.edits.create', { title }),
    text: description,
  }),
};

/** The copy has no content on the phone until the server has given its modules their ids. */
export const duplicateCourse: MutationDefinition<CourseCopy> = {
  type: 'duplicateCourse',
  operation: 'create',
  getTargets: ({ source, fields }) => ({
    recordId: fields.id,
    referencedIds: [getSubtreeId(source.id)],
  }),
  sendRequest: (api, { source, fields: body }) =>
    api.POST('/courses/{id}/duplicate', { params: { path: { id: source.id } }, body }),
  getCacheUpdates: ({ source, fields }) =>
    createCourseInsertions(buildDraftCourse({ ...source, ...fields })),
  describeEdit: ({ source: { title } }) => ({ title: t('staff.edits.duplicate', { title }) }),
};

export const updateCourse: MutationDefinition<CourseEdit & FieldEdit<Partial<CourseFields>>> = {
  type: 'updateCourse',
  operation: 'update',
  getTargets: ({ courseId }) => ({ recordId: courseId }),
  sendRequest: (api, { courseId: id, ...edit }) =>
    api.PATCH('/courses/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
  getCacheUpdates: ({ courseId, changes }) => createCourseUpdates(courseId, changes),
  describeRecord: ({ title }) => ({ type: 'course', name: title }),
  describeEdit: ({ title, changes }) => ({
    title: t('staff.edits.update', { title }),
    text: changes.description,
  }),
  mergePayloads: mergeChanges,
};

/** Has its own `recordId`, so that the course's other edits do not wait for the upload. */
export const setCourseCover: MutationDefinition<CourseEdit & FieldEdit<Pick<Course, 'coverKey'>>> =
  {
    type: 'setCourseCover',
    operation: 'update',
    getTargets: ({ courseId, changes: { coverKey } }) => ({
      recordId: `${courseId}/cover`,
      parentIds: [courseId],
      fileKeys: coverKey ? [coverKey] : [],
    }),
    sendRequest: (api, { courseId: id, ...edit }) =>
      api.PATCH('/courses/{id}', { params: { path: { id } }, body: buildPatchBody(edit) }),
    getCacheUpdates: ({ courseId, changes: { coverKey } }) =>
      createCourseUpdates(courseId, { coverKey, coverThumbhash: null }),
    describeRecord: ({ title }) => ({ type: 'course', name: title }),
    describeEdit: ({ title }) => ({ title: t('staff.edits.cover', { title }) }),
    mergePayloads: mergeChanges,
  };

export const deleteCourse: MutationDefinition<CourseEdit & ConfirmedState> = {
  type: 'deleteCourse',
  operation: 'delete',
  getTargets: ({ courseId }) => ({ recordId: courseId }),
  sendRequest: (api, { courseId: id, expectedChildIds }) =>
    api.DELETE('/courses/{id}', { params: { path: { id } }, body: { expectedChildIds } }),
  getCacheUpdates: ({ courseId }) => [
    createCacheUpdate(STAFF_COURSES_KEY, (courses) => removeRecord(courses, courseId)),
    createTutoredCoursesUpdate((courses) => removeRecord(courses, courseId)),
    ...createCourseUpdates(courseId, { published: false }),
  ],
  describeRecord: ({ title }) => ({ type: 'course', name: title }),
  describeEdit: ({ title }) => ({ title: t('staff.edits.delete', { title }) }),
};

export const courseMutations: MutationDefinition<unknown>[] = [
  createCourse,
  duplicateCourse,
  updateCourse,
  setCourseCover,
  deleteCourse,
];
