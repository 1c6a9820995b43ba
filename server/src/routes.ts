import { accountRoutes } from './features/account/account.routes.ts';
import { announcementRoutes } from './features/announcements/announcements.routes.ts';
import { authRoutes } from './features/auth/auth.routes.ts';
import { catalogueRoutes } from './features/catalogue/catalogue.routes.ts';
import { checklistRoutes } from './features/checklists/checklists.routes.ts';
import { commentRoutes } from './features/comments/comments.routes.ts';
import { consoleRoutes } from './features/console/console.routes.ts';
import { courseContentRoutes } from './features/course-content/course-content.routes.ts';
import { courseRoutes } from './features/courses/courses.routes.ts';
import { dashboardRoutes } from './features/dashboard/dashboard.routes.ts';
import { enrollmentRoutes } from './features/enrollments/enrollments.routes.ts';
import { fileRoutes } from './features/files/files.routes.ts';
import { streamRoutes } from './features/files/streams.routes.ts';
import { uploadRoutes } from './features/files/uploads.routes.ts';
import { gradebookRoutes } from './features/gradebook/gradebook.routes.ts';
import { gradeRoutes } from './features/grades/grades.routes.ts';
import { healthRoutes } from './features/health/health.routes.ts';
import { invitationRoutes } from './features/invitations/invitations.routes.ts';
import { materialRoutes } from './features/materials/materials.routes.ts';
import { milestoneRoutes } from './features/milestones/milestones.routes.ts';
import { moduleRoutes } from './features/modules/modules.routes.ts';
import { noteRoutes } from './features/notes/notes.routes.ts';
import { notificationRoutes } from './features/notifications/notifications.routes.ts';
import { pageRoutes } from './features/pages/pages.routes.ts';
import { portfolioExportRoutes } from './features/portfolio/export/export.routes.ts';
import { portfolioRoutes } from './features/portfolio/portfolio.routes.ts';
import { portfolioSectionRoutes } from './features/portfolio/sections.routes.ts';
import { positionRoutes } from './features/positions/positions.routes.ts';
import { progressRoutes } from './features/progress/progress.routes.ts';
import { projectRoutes } from './features/projects/projects.routes.ts';
import { questionRoutes } from './features/questions/questions.routes.ts';
import { recoveryRoutes } from './features/recovery/recovery.routes.ts';
import { rosterRoutes } from './features/roster/roster.routes.ts';
import { staffRoutes } from './features/staff/staff.routes.ts';
import { milestoneRosterRoutes } from './features/submissions/milestone-roster.routes.ts';
import { submissionRoutes } from './features/submissions/submissions.routes.ts';
import { tutorRoutes } from './features/tutors/tutors.routes.ts';
import { userRoutes } from './features/users/users.routes.ts';
import type { Route } from './http/define-route.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...fileRoutes,
  ...streamRoutes,
  ...uploadRoutes,
  ...catalogueRoutes,
  ...courseContentRoutes,
  ...courseRoutes,
  ...moduleRoutes,
  ...materialRoutes,
  ...milestoneRoutes,
  ...enrollmentRoutes,
  ...invitationRoutes,
  ...staffRoutes,
  ...tutorRoutes,
  ...progressRoutes,
  ...gradeRoutes,
  ...dashboardRoutes,
  ...accountRoutes,
  ...recoveryRoutes,
  ...pageRoutes,
  ...noteRoutes,
  ...checklistRoutes,
  ...positionRoutes,
  ...rosterRoutes,
  ...gradebookRoutes,
  ...consoleRoutes,
  ...projectRoutes,
  ...portfolioRoutes,
  ...portfolioSectionRoutes,
  ...portfolioExportRoutes,
  ...submissionRoutes,
  ...milestoneRosterRoutes,
  ...commentRoutes,
  ...questionRoutes,
  ...announcementRoutes,
  ...notificationRoutes,
];
