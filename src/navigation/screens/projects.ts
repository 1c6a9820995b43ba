import { NewProjectScreen } from '@/features/projects/NewProjectScreen';
import { ProjectDetailsScreen } from '@/features/projects/ProjectDetailsScreen';
import { ProjectScreen } from '@/features/projects/ProjectScreen';
import { WorkItemScreen } from '@/features/projects/WorkItemScreen';
import { WorkPdfScreen } from '@/features/projects/WorkPdfScreen';

/** For a screen with a `WorkViewer`: a swipe from anywhere but the edge belongs to its gallery. */
export const WORK_VIEWER_OPTIONS = {
  orientation: 'default',
  fullScreenGestureEnabled: false,
} as const;

export const projectScreens = {
  NewProject: NewProjectScreen,
  Project: ProjectScreen,
  ProjectDetails: ProjectDetailsScreen,
  WorkItem: { screen: WorkItemScreen, options: WORK_VIEWER_OPTIONS },
} as const;

/** Staff reach these from a shared portfolio. */
export const workScreens = {
  WorkPdf: { screen: WorkPdfScreen, options: { orientation: 'default' } },
} as const;
