import { NewAnnouncementScreen } from '@/features/announcements/NewAnnouncementScreen';
import { OverdueStudentsScreen } from '@/features/console/OverdueStudentsScreen';
import { UnreturnedSubmissionsScreen } from '@/features/console/UnreturnedSubmissionsScreen';
import { DuplicateCourseScreen } from '@/features/course-editor/DuplicateCourseScreen';
import { MaterialEditorScreen } from '@/features/course-editor/MaterialEditorScreen';
import { MilestoneEditorScreen } from '@/features/course-editor/MilestoneEditorScreen';
import { ModuleEditorScreen } from '@/features/course-editor/ModuleEditorScreen';
import { NewCourseScreen } from '@/features/course-editor/NewCourseScreen';
import { OutlineImportScreen } from '@/features/course-editor/OutlineImportScreen';
import { CourseInvitationsScreen } from '@/features/invitations/CourseInvitationsScreen';
import { InviteStudentsScreen } from '@/features/invitations/InviteStudentsScreen';
import { ChapterEditorScreen } from '@/features/materials/ChapterEditorScreen';
import { ReviewComparisonScreen } from '@/features/review/ReviewComparisonScreen';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { SubmissionsScreen } from '@/features/review/SubmissionsScreen';
import { GradebookScreen } from '@/features/roster/gradebook/GradebookScreen';
import { GradeEntryScreen } from '@/features/roster/grades/GradeEntryScreen';
import { StudentScreen } from '@/features/roster/student/StudentScreen';
import { SharedItemScreen } from '@/features/shared-portfolios/SharedItemScreen';
import { SharedPortfolioScreen } from '@/features/shared-portfolios/SharedPortfolioScreen';
import { StaffScreen } from '@/features/staff/StaffScreen';
import { CourseEditorRoute } from '../CourseEditorRoute';
import { VIEWER_OPTIONS } from './screen-options';

export const staffScreens = {
  UnreturnedSubmissions: UnreturnedSubmissionsScreen,
  OverdueStudents: OverdueStudentsScreen,
  NewCourse: NewCourseScreen,
  CourseEditor: CourseEditorRoute,
  DuplicateCourse: DuplicateCourseScreen,
  ModuleEditor: ModuleEditorScreen,
  OutlineImport: OutlineImportScreen,
  MaterialEditor: MaterialEditorScreen,
  ChapterEditor: { screen: ChapterEditorScreen, options: VIEWER_OPTIONS },
  MilestoneEditor: MilestoneEditorScreen,
  Submissions: SubmissionsScreen,
  Review: { screen: ReviewScreen, options: VIEWER_OPTIONS },
  ReviewComparison: ReviewComparisonScreen,
  Student: StudentScreen,
  Gradebook: GradebookScreen,
  GradeEntry: GradeEntryScreen,
  NewAnnouncement: NewAnnouncementScreen,
  InviteStudents: InviteStudentsScreen,
  CourseInvitations: CourseInvitationsScreen,
  StaffDirectory: StaffScreen,
  SharedItem: { screen: SharedItemScreen, options: VIEWER_OPTIONS },
  SharedPortfolio: SharedPortfolioScreen,
} as const;
