import type { ReactNode } from 'react';
import type { CourseContent } from '@/services/generated/api';

export const EDITOR_SECTIONS = ['details', 'modules', 'milestones', 'students'] as const;

export type CourseEditorParams = {
  courseId: string;
  section?: (typeof EDITOR_SECTIONS)[number];
  /** The expanded module: by default the first, and none when null. */
  moduleId?: string | null;
};

export interface SectionProps {
  content: CourseContent;
  /** Scrolls with the section, above its content. */
  header: ReactNode;
}
