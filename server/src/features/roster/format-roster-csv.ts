import {
  createKeyResolver,
  listAssessments,
  type AssessedMilestone,
} from '../grades/assessments.rules.ts';
import type { AcademicRecord } from '../grades/grades.schemas.ts';
import { formatCsv } from './format-csv.ts';
import type { RosterEntry } from './roster.schemas.ts';

const STUDENT_COLUMNS = ['Name', 'Email', 'Phone', 'Status', 'Progress (%)', 'Overdue milestones'];
const nameCollator = new Intl.Collator('en');

export interface CsvColumn {
  header: string;
  formatCell(entry: RosterEntry): string;
}

/** A repeated assessment lists its grades and remarks from oldest to newest. */
function listGradeColumns(entries: RosterEntry[], milestones: AssessedMilestone[]): CsvColumn[] {
  const resolveKey = createKeyResolver(milestones);
  const assessments = listAssessments(
    milestones,
    entries.flatMap((entry) => entry.grades),
  );
  const listRecords = ({ grades }: RosterEntry, key: string): AcademicRecord[] =>
    grades.filter((record) => resolveKey(record) === key).reverse();

  const gradeColumns = assessments.map<CsvColumn>(({ key, title }) => ({
    header: title,
    formatCell: (entry) =>
      listRecords(entry, key)
        .map(({ grade }) => grade)
        .join(', '),
  }));
  const remarkColumns = assessments.map<CsvColumn>(({ key, title }) => ({
    header: `${title}: remarks`,
    formatCell: (entry) =>
      listRecords(entry, key)
        .flatMap(({ remarks }) => remarks ?? [])
        .join('\n'),
  }));
  return [...gradeColumns, ...remarkColumns];
}

/** One row for each student, in name order. */
export function formatRosterCsv(
  entries: RosterEntry[],
  milestones: AssessedMilestone[] = [],
  extraColumns: CsvColumn[] = [],
): string {
  const columns = [...listGradeColumns(entries, milestones), ...extraColumns];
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
      ...columns.map((column) => column.formatCell(entry)),
    ]);

  return formatCsv([[...STUDENT_COLUMNS, ...columns.map(({ header }) => header)], ...rows]);
}
