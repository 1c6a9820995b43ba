import type { Dashboard, DashboardEnrollment, DashboardGrade } from '@/services/generated/api';

export interface CourseGrades {
  enrollment: DashboardEnrollment;
  records: DashboardGrade[];
}

/** Orders the courses by their newest grade, after `firstCourseId`. */
export function groupGradesByCourse(
  { enrollments, grades }: Dashboard,
  firstCourseId?: string,
): CourseGrades[] {
  const courseIds = new Set([firstCourseId, ...grades.map(({ courseId }) => courseId)]);
  return [...courseIds].flatMap((id) => {
    const enrollment = enrollments.find(({ courseId }) => courseId === id);
    const records = grades.filter(({ courseId }) => courseId === id);
    return enrollment && records.length > 0 ? { enrollment, records } : [];
  });
}
