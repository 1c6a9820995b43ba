export const PRIVACY_PAGE_PATH = '/pages/privacy';
export const DELETION_PAGE_PATH = '/pages/delete-account';
export const COURSE_PAGES_PATH = '/pages/courses';

export function getCoursePagePath(courseId: string): string {
  return `${COURSE_PAGES_PATH}/${courseId}`;
}
