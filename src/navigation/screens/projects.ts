import { NewProjectScreen } from '@/features/projects/NewProjectScreen';
import { ProjectDetailsScreen } from '@/features/projects/ProjectDetailsScreen';
import { ProjectScreen } from '@/features/projects/ProjectScreen';
import { WorkItemScreen } from '@/features/projects/WorkItemScreen';
import { WorkPdfScreen } from '@/features/projects/WorkPdfScreen';

/** From iOS 26, a swipe anywhere goes back. A viewer needs it for its gallery, page or slider. */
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
  WorkPdf: { screen: WorkPdfScreen, options: WORK_VIEWER_OPTIONS },
} as const;
