import type { Course } from '@/services/generated/api';

export function RosterExportButton(_props: { course: Course }): null {
  return null;
}
