// Each function lists `[name, params]` routes for the records of `createTestInstitute`.

function listTabRoutes(tabNames) {
  return tabNames.map((screen) => ['Tabs', { screen }]);
}

function listVisitorRoutes({ courseId }) {
  return [
    ['Welcome'],
    ['Catalogue'],
    ['CourseDetail', { courseId }],
    ['Register'],
    ['SignIn'],
    ['ForgotPassword'],
    ['Invitation', { token: 'unknown' }],
    ['ResetPassword', { token: 'unknown' }],
  ];
}

function listMessageRoutes({ courseId, announcementId, questionId }) {
  return [
    ['Notifications'],
    ['Announcements', { courseId }],
    ['Announcement', { courseId, announcementId }],
    ['Questions', { courseId }],
    ['Question', { questionId }],
  ];
}

function listStudentRoutes(institute) {
  const { courseId, moduleId, materials, project, submission } = institute;
  const projectId = project.id;
  const [photo, pdf] = project.items;
  return [
    ...listTabRoutes(['Home', 'Courses', 'Projects', 'Portfolio', 'Profile']),
    ...['modules', 'milestones', 'grades', 'notes'].map((section) => [
      'CourseOutline',
      { courseId, section },
    ]),
    ['Module', { courseId, moduleId }],
    ...Object.values(materials).map(({ id }) => ['Material', { courseId, materialId: id }]),
    ['Downloads'],
    ['CourseDownloads', { courseId }],
    ['Schedule'],
    ['Milestone', { courseId, milestoneId: submission.milestoneId }],
    ['NewSubmission', { courseId, milestoneId: submission.milestoneId }],
    ['Feedback', { submissionId: submission.id }],
    ['Grades'],
    ...listMessageRoutes(institute),
    ['Search'],
    ['NewProject', {}],
    ['Project', { projectId }],
    ['ProjectDetails', { projectId }],
    ['CropPhoto', { projectId, itemId: photo.id }],
    ['WorkItem', { projectId, itemId: photo.id }],
    ['WorkPdf', { fileKey: pdf.fileKey, title: 'Lookbook' }],
    ['PortfolioDetails'],
    ['PortfolioItem', { itemId: photo.id }],
    ['PortfolioPdfPages', { itemId: pdf.id }],
    ['PortfolioPicker', { sectionId: null }],
    ['PortfolioPreview'],
    ['NewPortfolioSection', { projectId }],
    ['EditProfile'],
    ['ChangePassword'],
    ['DeleteAccount'],
  ];
}

function listStaffRoutes(institute) {
  const { users, courseId, moduleId, milestoneId, enrollmentId, materials, project } = institute;
  const ownerId = users.student.id;
  const { submission } = institute;
  return [
    ...listTabRoutes(['Courses', 'Profile']),
    ...['today', 'courses', 'applications', 'portfolios'].map((section) => [
      'Tabs',
      { screen: 'Console', params: { section } },
    ]),
    ['UnreturnedSubmissions'],
    ['OverdueStudents'],
    ...listMessageRoutes(institute),
    ['NewAnnouncement', { courseId }],
    ['NewCourse'],
    ['OutlineImport', { courseId }],
    ...['details', 'modules', 'milestones', 'students'].map((section) => [
      'CourseEditor',
      { courseId, section },
    ]),
    ['InviteStudents', { courseId }],
    ['CourseInvitations', { courseId }],
    ['StaffDirectory'],
    ['DuplicateCourse', { courseId }],
    ['ModuleEditor', { courseId, moduleId }],
    ...[materials.lesson, materials.pdf, materials.link].map(({ id, type }) => [
      'MaterialEditor',
      { courseId, moduleId, type, materialId: id },
    ]),
    ['ChapterEditor', { courseId, materialId: materials.video.id }],
    ['MilestoneEditor', { courseId, milestoneId }],
    ['Submissions', { courseId, milestoneId: submission.milestoneId }],
    ['Review', { submissionId: submission.id }],
    ['ReviewComparison', submission],
    ['Student', { courseId, courseTitle: 'Draping', enrollmentId }],
    ['Gradebook', { courseId }],
    ['GradeEntry', { courseId, courseTitle: 'Draping', enrollmentId, searchText: '' }],
    ['SharedPortfolio', { ownerId }],
    ['SharedItem', { ownerId, itemId: project.items[0].id }],
  ];
}

export function listRoutesByRole(institute) {
  return {
    visitor: listVisitorRoutes(institute),
    student: listStudentRoutes(institute),
    staff: listStaffRoutes(institute),
  };
}
