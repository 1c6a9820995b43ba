import { useFocusEffect } from '@react-navigation/native';
import { useMemo } from 'react';
import type { PagedQuery } from '@/queries/core/use-paged-query';
import { useGradebookRows, useGradebookSummary } from '@/queries/enrollments/gradebook';
import type { CourseContent, GradebookRow, GradebookSummary } from '@/services/generated/api';
import type { GradebookFilter } from '@server/features/gradebook/gradebook.rules';
import {
  createKeyResolver,
  listAssessments,
  type Assessment,
} from '@server/features/grades/assessments.rules';
import { isUngraded, type KeyResolver } from './gradebook-cells';

export interface Gradebook {
  rows: PagedQuery<GradebookRow>;
  summary: GradebookSummary | undefined;
  assessments: Assessment[];
  resolveKey: KeyResolver;
}

export function useGradebook(
  { course, milestones }: CourseContent,
  filter: GradebookFilter | undefined,
): Gradebook {
  const summaryQuery = useGradebookSummary(course.id);
  const classLabels = summaryQuery.data?.labels;
  const resolveKey = useMemo(() => createKeyResolver(milestones), [milestones]);
  const rows = useGradebookRows(course.id, filter, (row) => {
    if (filter === 'ungraded') return isUngraded(row, classLabels ?? [], resolveKey);
    return filter !== 'behind' || row.overdueMilestoneIds.length > 0;
  });
  useFocusEffect(summaryQuery.refetchIfStale);

  // The first page gives the columns until the summary, which reads the whole class, has loaded.
  const firstRows = rows.firstPage?.items;
  const assessments = useMemo(() => {
    const firstGrades = firstRows?.flatMap(({ grades }) => grades) ?? [];
    return listAssessments(milestones, [...(classLabels ?? []), ...firstGrades]);
  }, [milestones, classLabels, firstRows]);

  return {
    rows: {
      ...rows,
      error: rows.error ?? summaryQuery.error,
      refetch: () => Promise.all([rows.refetch(), summaryQuery.refetch()]),
    },
    summary: summaryQuery.data,
    assessments,
    resolveKey,
  };
}
