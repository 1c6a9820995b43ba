import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.ts';
import { contentModuleSchema } from '../course-content/course-content.schemas.ts';
import { courseSchema } from '../courses/courses.schemas.ts';
import { enrollmentSchema } from '../enrollments/enrollments.schemas.ts';
import { academicRecordSchema } from '../grades/grades.schemas.ts';
import { materialSchema } from '../materials/materials.schemas.ts';
import { studentMilestoneSchema } from '../milestones/milestones.schemas.ts';
import { materialPositionSchema } from '../positions/positions.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';

const dashboardCourseSchema = courseSchema
  .pick({
    id: true,
    title: true,
    discipline: true,
    level: true,
    coverKey: true,
    coverThumbhash: true,
    intakeDate: true,
    durationWeeks: true,
  })
  .meta({ id: 'DashboardCourse' });

const dashboardModuleSchema = contentModuleSchema
  .pick({ id: true, title: true, completedAt: true })
  .meta({ id: 'DashboardModule' });

const dashboardEnrollmentSchema = enrollmentSchema
  .extend({ course: dashboardCourseSchema, modules: z.array(dashboardModuleSchema) })
  .meta({ id: 'DashboardEnrollment' });

const dashboardGradeSchema = academicRecordSchema
  .extend({ courseId: idSchema })
  .meta({ id: 'DashboardGrade' });

const lastMaterialPositionSchema = materialSchema
  .pick({ moduleId: true, title: true, type: true, pageCount: true, durationSeconds: true })
  .extend({ ...materialPositionSchema.shape, courseId: idSchema })
  .meta({ id: 'LastMaterialPosition' });

export const dashboardSchema = z
  .object({
    profile: userSchema,
    enrollments: z
      .array(dashboardEnrollmentSchema)
      .meta({ description: 'Oldest application first' }),
    milestones: z
      .array(studentMilestoneSchema)
      .meta({ description: 'Of active and completed enrollments, by `dueDate`' }),
    grades: z.array(dashboardGradeSchema).meta({ description: 'Newest first' }),
    lastMaterialPosition: lastMaterialPositionSchema.nullable(),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
export type LastMaterialPosition = z.infer<typeof lastMaterialPositionSchema>;
