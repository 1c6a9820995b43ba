import { GradesScreen } from '@/features/grades/GradesScreen';
import { ScheduleScreen } from '@/features/schedule/ScheduleScreen';

export const scheduleScreens = {
  Schedule: ScheduleScreen,
  Grades: GradesScreen,
};
