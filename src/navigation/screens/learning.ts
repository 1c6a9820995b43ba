import { CourseOutlineScreen } from '@/features/learning/CourseOutlineScreen';
import { ModuleScreen } from '@/features/learning/ModuleScreen';
import { MaterialScreen } from '@/features/materials/MaterialScreen';

export const learningScreens = {
  CourseOutline: CourseOutlineScreen,
  Module: ModuleScreen,
  Material: {
    screen: MaterialScreen,
    options: { orientation: 'default', fullScreenGestureEnabled: false },
  },
} as const;
