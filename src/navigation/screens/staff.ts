import { CourseEditorScreen } from '@/features/staff/CourseEditorScreen';

export const staffScreens = { CourseEditor: CourseEditorScreen };
