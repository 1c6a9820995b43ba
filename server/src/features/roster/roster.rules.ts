/** Leaves space for the rest of the name where a file system or a share sheet shortens it. */
const MAX_TITLE_LENGTH = 40;

/** The name of a course's CSV, without an extension. Two intakes of a course share their title. */
export function formatExportName(course: { title: string; intakeDate: string }): string {
  const title = [...course.title.replace(/[/\\]/g, ' ')].slice(0, MAX_TITLE_LENGTH).join('');
  return `${title.trim()} ${course.intakeDate} grades`;
}
