/** Inserts an unread notification for `user`. `values` holds its `type` and its subject. */
export function createTestNotification({ database }, { user, course, ...values }) {
  return database.notifications.insertRow({
    userId: user.id,
    subjectId: course.id,
    courseId: course.id,
    courseTitle: course.title,
    hasCourseAccess: true,
    actorName: 'Ines Duarte',
    createdAt: new Date().toISOString(),
    readAt: null,
    materialChanges: [],
    deadlineChanges: [],
    academicRecord: null,
    announcement: null,
    question: null,
    enrollment: null,
    submission: null,
    ...values,
  });
}
