import { CourseEditorScreen } from '@/features/staff/CourseEditorScreen';
import { DuplicateCourseScreen } from '@/features/staff/DuplicateCourseScreen';
import { GradeEntryScreen } from '@/features/staff/grades/GradeEntryScreen';
import { MaterialEditorScreen } from '@/features/staff/MaterialEditorScreen';
import { MilestoneEditorScreen } from '@/features/staff/MilestoneEditorScreen';
import { ModuleEditorScreen } from '@/features/staff/ModuleEditorScreen';
import { NewCourseScreen } from '@/features/staff/NewCourseScreen';
import { SharedItemScreen } from '@/features/staff/portfolios/SharedItemScreen';
import { SharedPortfolioScreen } from '@/features/staff/portfolios/SharedPortfolioScreen';
import { VIEWER_OPTIONS } from './screen-options';

export const staffScreens = {
  NewCourse: NewCourseScreen,
  CourseEditor: CourseEditorScreen,
  DuplicateCourse: DuplicateCourseScreen,
  ModuleEditor: ModuleEditorScreen,
  MaterialEditor: MaterialEditorScreen,
  MilestoneEditor: MilestoneEditorScreen,
  GradeEntry: GradeEntryScreen,
  SharedItem: { screen: SharedItemScreen, options: VIEWER_OPTIONS },
  SharedPortfolio: SharedPortfolioScreen,
} as const;
