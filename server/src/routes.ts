import { authRoutes } from './features/auth/auth.routes.ts';
import { courseRoutes } from './features/courses/courses.routes.ts';
import { dashboardRoutes } from './features/dashboard/dashboard.routes.ts';
import { enrollmentRoutes } from './features/enrollments/enrollments.routes.ts';
import { fileRoutes } from './features/files/files.routes.ts';
import { gradeRoutes } from './features/grades/grades.routes.ts';
import { healthRoutes } from './features/health/health.routes.ts';
import { materialRoutes } from './features/materials/materials.routes.ts';
import { milestoneRoutes } from './features/milestones/milestones.routes.ts';
import { moduleRoutes } from './features/modules/modules.routes.ts';
import { progressRoutes } from './features/progress/progress.routes.ts';
import { userRoutes } from './features/users/users.routes.ts';
import type { Route } from './http/define-route.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...fileRoutes,
  ...courseRoutes,
  ...moduleRoutes,
  ...materialRoutes,
  ...milestoneRoutes,
  ...enrollmentRoutes,
  ...progressRoutes,
  ...gradeRoutes,
  ...dashboardRoutes,
];
