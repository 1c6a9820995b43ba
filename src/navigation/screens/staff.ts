import { CourseEditorScreen } from '@/features/staff/CourseEditorScreen';
import { DuplicateCourseScreen } from '@/features/staff/DuplicateCourseScreen';
import { MaterialEditorScreen } from '@/features/staff/MaterialEditorScreen';
import { MilestoneEditorScreen } from '@/features/staff/MilestoneEditorScreen';
import { ModuleEditorScreen } from '@/features/staff/ModuleEditorScreen';
import { NewCourseScreen } from '@/features/staff/NewCourseScreen';

export const staffScreens = {
  NewCourse: NewCourseScreen,
  CourseEditor: CourseEditorScreen,
  DuplicateCourse: DuplicateCourseScreen,
  ModuleEditor: ModuleEditorScreen,
  MaterialEditor: MaterialEditorScreen,
  MilestoneEditor: MilestoneEditorScreen,
};
