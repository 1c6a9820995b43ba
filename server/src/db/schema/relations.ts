import { relations } from 'drizzle-orm';
import {
  courses,
  materialImages,
  materials,
  milestoneImages,
  milestones,
  modules,
} from './courses.ts';
import { academicRecords, enrollments, milestoneProgress, moduleProgress } from './enrollments.ts';
import { materialPositions } from './study.ts';
import { users } from './users.ts';

export const materialPositionRelations = relations(materialPositions, ({ one }) => ({
  material: one(materials, { fields: [materialPositions.materialId], references: [materials.id] }),
}));

export const courseRelations = relations(courses, ({ many }) => ({
  modules: many(modules),
  milestones: many(milestones),
}));

export const moduleRelations = relations(modules, ({ one, many }) => ({
  course: one(courses, { fields: [modules.courseId], references: [courses.id] }),
  materials: many(materials),
}));

export const materialRelations = relations(materials, ({ one, many }) => ({
  module: one(modules, { fields: [materials.moduleId], references: [modules.id] }),
  images: many(materialImages),
}));

export const materialImageRelations = relations(materialImages, ({ one }) => ({
  material: one(materials, { fields: [materialImages.materialId], references: [materials.id] }),
}));

export const milestoneRelations = relations(milestones, ({ one, many }) => ({
  course: one(courses, { fields: [milestones.courseId], references: [courses.id] }),
  images: many(milestoneImages),
}));

export const milestoneImageRelations = relations(milestoneImages, ({ one }) => ({
  milestone: one(milestones, {
    fields: [milestoneImages.milestoneId],
    references: [milestones.id],
  }),
}));

export const enrollmentRelations = relations(enrollments, ({ one, many }) => ({
  course: one(courses, { fields: [enrollments.courseId], references: [courses.id] }),
  student: one(users, { fields: [enrollments.studentId], references: [users.id] }),
  moduleProgress: many(moduleProgress),
  milestoneProgress: many(milestoneProgress),
  grades: many(academicRecords),
}));

export const moduleProgressRelations = relations(moduleProgress, ({ one }) => ({
  enrollment: one(enrollments, {
    fields: [moduleProgress.enrollmentId],
    references: [enrollments.id],
  }),
}));

export const milestoneProgressRelations = relations(milestoneProgress, ({ one }) => ({
  enrollment: one(enrollments, {
    fields: [milestoneProgress.enrollmentId],
    references: [enrollments.id],
  }),
}));

export const academicRecordRelations = relations(academicRecords, ({ one }) => ({
  enrollment: one(enrollments, {
    fields: [academicRecords.enrollmentId],
    references: [enrollments.id],
  }),
}));
