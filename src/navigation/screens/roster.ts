import { GradeEntryScreen } from '@/features/staff/grades/GradeEntryScreen';

export const rosterScreens = { GradeEntry: GradeEntryScreen };
