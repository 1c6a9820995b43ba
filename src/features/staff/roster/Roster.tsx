import type { Course } from '@/services/generated/api';

export function Roster(_props: { course: Course }): null {
  return null;
}
