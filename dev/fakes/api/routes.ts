import type { Route } from './define-route';
import { accountRoutes } from './resources/account';
import { announcementRoutes } from './resources/announcements';
import { authRoutes } from './resources/auth';
import { checklistRoutes } from './resources/checklists';
import { commentRoutes } from './resources/comments';
import { consoleRoutes } from './resources/console';
import { courseContentRoutes } from './resources/course-content';
import { courseCopyRoutes } from './resources/course-copies';
import { courseRoutes } from './resources/courses';
import { dashboardRoutes } from './resources/dashboard';
import { enrollmentRoutes } from './resources/enrollments';
import { fileRoutes } from './resources/files';
import { gradeRoutes } from './resources/grades';
import { materialRoutes } from './resources/materials';
import { milestoneRosterRoutes } from './resources/milestone-roster';
import { milestoneRoutes } from './resources/milestones';
import { moduleRoutes } from './resources/modules';
import { noteRoutes } from './resources/notes';
import { notificationRoutes } from './resources/notifications';
import { peopleRoutes } from './resources/people';
import { portfolioRoutes } from './resources/portfolio';
import { portfolioSectionRoutes } from './resources/portfolio-sections';
import { positionRoutes } from './resources/positions';
import { progressRoutes } from './resources/progress';
import { projectRoutes } from './resources/projects';
import { questionRoutes } from './resources/questions';
import { rosterRoutes } from './resources/roster';
import { submissionRoutes } from './resources/submissions';
import { userRoutes } from './resources/users';
import { workItemRoutes } from './resources/work-items';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...announcementRoutes,
  ...authRoutes,
  ...checklistRoutes,
  ...commentRoutes,
  ...consoleRoutes,
  ...courseContentRoutes,
  ...courseCopyRoutes,
  ...courseRoutes,
  ...dashboardRoutes,
  ...enrollmentRoutes,
  ...fileRoutes,
  ...gradeRoutes,
  ...materialRoutes,
  ...milestoneRosterRoutes,
  ...milestoneRoutes,
  ...moduleRoutes,
  ...noteRoutes,
  ...notificationRoutes,
  ...peopleRoutes,
  ...portfolioRoutes,
  ...portfolioSectionRoutes,
  ...positionRoutes,
  ...progressRoutes,
  ...projectRoutes,
  ...questionRoutes,
  ...rosterRoutes,
  ...submissionRoutes,
  ...userRoutes,
  ...workItemRoutes,
];
