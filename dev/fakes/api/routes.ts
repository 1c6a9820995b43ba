import type { Route } from './define-route';
import { authRoutes } from './resources/auth';
import { courseContentRoutes } from './resources/course-content';
import { courseRoutes } from './resources/courses';
import { dashboardRoutes } from './resources/dashboard';
import { enrollmentRoutes } from './resources/enrollments';
import { fileRoutes } from './resources/files';
import { gradeRoutes } from './resources/grades';
import { materialRoutes } from './resources/materials';
import { milestoneRoutes } from './resources/milestones';
import { moduleRoutes } from './resources/modules';
import { progressRoutes } from './resources/progress';
import { userRoutes } from './resources/users';

export const ROUTES: Route[] = [
  ...authRoutes,
  ...courseContentRoutes,
  ...courseRoutes,
  ...dashboardRoutes,
  ...enrollmentRoutes,
  ...fileRoutes,
  ...gradeRoutes,
  ...materialRoutes,
  ...milestoneRoutes,
  ...moduleRoutes,
  ...progressRoutes,
  ...userRoutes,
];
