export function getNewGradeDraftId(enrollmentId: string): string {
  return `new-grade-${enrollmentId}`;
}
