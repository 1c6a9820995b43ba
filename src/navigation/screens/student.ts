import { GradesScreen } from '@/features/grades/GradesScreen';
import { NewPortfolioSectionScreen } from '@/features/portfolio/NewPortfolioSectionScreen';
import { PortfolioDetailsScreen } from '@/features/portfolio/PortfolioDetailsScreen';
import { PortfolioItemScreen } from '@/features/portfolio/PortfolioItemScreen';
import { PortfolioPdfPagesScreen } from '@/features/portfolio/PortfolioPdfPagesScreen';
import { PortfolioPickerScreen } from '@/features/portfolio/PortfolioPickerScreen';
import { PortfolioPreviewScreen } from '@/features/portfolio/PortfolioPreviewScreen';
import { CropPhotoScreen } from '@/features/projects/CropPhotoScreen';
import { NewProjectScreen } from '@/features/projects/NewProjectScreen';
import { ProjectDetailsScreen } from '@/features/projects/ProjectDetailsScreen';
import { ProjectScreen } from '@/features/projects/ProjectScreen';
import { WorkItemScreen } from '@/features/projects/WorkItemScreen';
import { ScheduleScreen } from '@/features/schedule/ScheduleScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { FeedbackScreen } from '@/features/submissions/FeedbackScreen';
import { NewSubmissionScreen } from '@/features/submissions/NewSubmissionScreen';
import { VIEWER_OPTIONS } from './screen-options';

export const studentScreens = {
  NewProject: NewProjectScreen,
  Project: ProjectScreen,
  ProjectDetails: ProjectDetailsScreen,
  CropPhoto: { screen: CropPhotoScreen, options: { gestureEnabled: false } },
  WorkItem: { screen: WorkItemScreen, options: VIEWER_OPTIONS },
  PortfolioDetails: PortfolioDetailsScreen,
  PortfolioItem: { screen: PortfolioItemScreen, options: VIEWER_OPTIONS },
  PortfolioPdfPages: PortfolioPdfPagesScreen,
  PortfolioPicker: PortfolioPickerScreen,
  PortfolioPreview: PortfolioPreviewScreen,
  NewPortfolioSection: NewPortfolioSectionScreen,
  Schedule: ScheduleScreen,
  NewSubmission: NewSubmissionScreen,
  Feedback: { screen: FeedbackScreen, options: { ...VIEWER_OPTIONS, orientation: 'portrait_up' } },
  Grades: GradesScreen,
  Search: SearchScreen,
} as const;
