import type { RosterEntry, StudentReport } from '@/services/generated/api';

export interface StudentProps {
  entry: RosterEntry;
  /** Undefined until it has loaded once. */
  report: StudentReport | undefined;
}
