import { AnnouncementScreen } from '@/features/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '@/features/announcements/AnnouncementsScreen';
import { CourseDownloadsScreen } from '@/features/downloads/CourseDownloadsScreen';
import { DownloadsScreen } from '@/features/downloads/DownloadsScreen';
import { CourseOutlineScreen } from '@/features/learning/CourseOutlineScreen';
import { ModuleScreen } from '@/features/learning/ModuleScreen';
import { MaterialScreen } from '@/features/materials/MaterialScreen';
import { NotificationsScreen } from '@/features/notifications/NotificationsScreen';
import { ChangePasswordScreen } from '@/features/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { WorkPdfScreen } from '@/features/projects/WorkPdfScreen';
import { QuestionScreen } from '@/features/questions/QuestionScreen';
import { QuestionsScreen } from '@/features/questions/QuestionsScreen';
import { MilestoneScreen } from '@/features/submissions/MilestoneScreen';
import { Tabs } from '../tabs';
import { VIEWER_OPTIONS } from './screen-options';

export const signedInScreens = {
  Tabs,
  CourseOutline: CourseOutlineScreen,
  Module: ModuleScreen,
  Milestone: MilestoneScreen,
  Material: { screen: MaterialScreen, options: VIEWER_OPTIONS },
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
  Questions: QuestionsScreen,
  Question: QuestionScreen,
  Notifications: NotificationsScreen,
  Downloads: DownloadsScreen,
  CourseDownloads: CourseDownloadsScreen,
  EditProfile: EditProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  // Staff open it from a shared portfolio.
  WorkPdf: { screen: WorkPdfScreen, options: VIEWER_OPTIONS },
} as const;
