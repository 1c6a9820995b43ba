import { createRowOnce } from '../create-once';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';

export const announcementRoutes = [
  defineRoute('GET /announcements', ({ announcements }, { query }) =>
    paginateItems(announcements.listRows(), query),
  ),

  defineRoute('GET /courses/{id}/announcements', ({ announcements }, { params, query }) =>
    paginateItems(announcements.listRows({ courseId: params.id }), query),
  ),

  defineRoute('POST /courses/{id}/announcements', (database, { user, params, body }) => {
    const { enrollmentIds, ...fields } = body;
    return createRowOnce(database.announcements, {
      courseId: params.id,
      courseTitle: database.courses.getRow(params.id).title,
      authorName: user.fullName,
      isCourseWide: !enrollmentIds,
      version: 1,
      createdAt: new Date().toISOString(),
      recipientCount: (enrollmentIds ?? database.enrollments.listRows({ courseId: params.id }))
        .length,
      seenCount: 0,
      ...fields,
    });
  }),

  defineRoute('PATCH /announcements/{id}', ({ announcements }, { params, body }) =>
    announcements.updateRow(params.id, body),
  ),

  defineRoute('DELETE /announcements/{id}', ({ announcements }, { params, body }) =>
    announcements.deleteRow(params.id, body),
  ),

  defineRoute('GET /announcements/{id}/recipients', () => ({ items: [] })),

  defineRoute('POST /announcements/{id}/seen', ({ announcements }, { params }) => {
    announcements.updateRow(params.id, { seenCount: 1 });
  }),
];
