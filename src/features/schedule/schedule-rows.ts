import { getMilestoneStatus, type MilestoneStatus } from '@/components/milestones/milestone-status';
import type { ScheduleEntry } from './schedule-entries';

const OPEN_STATUSES = ['overdue', 'soon', 'later'] as const;

type SectionName = (typeof OPEN_STATUSES)[number] | 'nextDue';

export interface GroupedEntry {
  entry: ScheduleEntry;
  index: number;
  itemCount: number;
}

export type ScheduleRow =
  | { type: 'heading'; name: SectionName }
  | { type: 'doneToggle'; doneCount: number }
  | ({ type: 'entry' } & GroupedEntry);

function listEntryRows(entries: ScheduleEntry[]): ScheduleRow[] {
  const itemCount = entries.length;
  return entries.map((entry, index) => ({ type: 'entry', entry, index, itemCount }));
}

function listSectionRows(name: SectionName, entries: ScheduleEntry[]): ScheduleRow[] {
  return entries.length === 0 ? [] : [{ type: 'heading', name }, ...listEntryRows(entries)];
}

export function listStatusRows(entries: ScheduleEntry[], isDoneExpanded: boolean): ScheduleRow[] {
  const statuses = entries.map(getMilestoneStatus);
  const filterByStatus = (status: MilestoneStatus): ScheduleEntry[] =>
    entries.filter((_entry, index) => statuses[index] === status);

  const openRows = OPEN_STATUSES.flatMap((name) => listSectionRows(name, filterByStatus(name)));
  const doneEntries = filterByStatus('done');
  if (doneEntries.length === 0) return openRows;
  return [
    ...openRows,
    { type: 'doneToggle', doneCount: doneEntries.length },
    ...(isDoneExpanded ? listEntryRows(doneEntries) : []),
  ];
}

/** The milestones of one day, then those of the next day on which one is open. */
export function listDayRows(entries: ScheduleEntry[], date: string): ScheduleRow[] {
  const laterEntries = entries.filter(({ dueDate, completedAt }) => dueDate > date && !completedAt);
  const nextEntries = laterEntries.filter(({ dueDate }) => dueDate === laterEntries[0]?.dueDate);
  return [
    ...listEntryRows(entries.filter(({ dueDate }) => dueDate === date)),
    ...listSectionRows('nextDue', nextEntries),
  ];
}
