import { formatCsv } from './format-csv.ts';
import type { RosterEntry } from './roster.schemas.ts';

const STUDENT_COLUMNS = ['Name', 'Email', 'Phone', 'Status', 'Progress (%)', 'Overdue milestones'];
const nameCollator = new Intl.Collator('en');

export interface CsvColumn {
  header: string;
  formatCell(enrollmentId: string): string;
}

/** In the order of first use. */
function listGradeLabels(entries: RosterEntry[]): string[] {
  const labels = entries
    .flatMap((entry) => entry.grades)
    .sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime())
    .map((record) => record.label);
  return [...new Set(labels)];
}

/** A repeated assessment lists its grades from oldest to newest. */
function formatGrades({ grades }: RosterEntry, label: string): string {
  return grades
    .filter((record) => record.label === label)
    .map((record) => record.grade)
    .reverse()
    .join(', ');
}

/** One row for each student, in name order, and one column for each grade label. */
export function formatRosterCsv(entries: RosterEntry[], extraColumns: CsvColumn[] = []): string {
  const labels = listGradeLabels(entries);
  const rows = entries
    .toSorted((first, second) =>
      nameCollator.compare(first.student.fullName, second.student.fullName),
    )
    .map((entry) => [
      entry.student.fullName,
      entry.student.email,
      entry.student.phone ?? '',
      entry.status === 'completed' ? 'Completed' : 'Active',
      entry.progressPct,
      entry.overdueMilestoneTitles.length,
      ...labels.map((label) => formatGrades(entry, label)),
      ...extraColumns.map((column) => column.formatCell(entry.id)),
    ]);

  const extraHeaders = extraColumns.map(({ header }) => header);
  return formatCsv([[...STUDENT_COLUMNS, ...labels, ...extraHeaders], ...rows]);
}
