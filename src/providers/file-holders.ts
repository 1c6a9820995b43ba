import { defineFileHolder, type FileHolder } from '@/offline/files/file-holder';
import { COURSE_CONTENT_KEY } from '@/queries/courses/course-content';
import { PROJECTS_KEY } from '@/queries/projects/projects-key';
import { SUBMISSIONS_KEY } from '@/queries/submissions/submissions';

/** Every query that refers to a student's saved files. A file is deleted with its last reference. */
export const fileHolders: FileHolder[] = [
  defineFileHolder('courses', COURSE_CONTENT_KEY, ({ modules, milestones }) => {
    const materials = modules.flatMap((module) => module.materials);
    const images = [...materials, ...milestones].flatMap((record) => record.images);
    return [
      ...[...materials, ...images].map(({ fileKey }) => fileKey),
      ...materials.flatMap(({ captionsKey, posterKey }) => [captionsKey, posterKey]),
    ].flatMap((fileKey) => fileKey ?? []);
  }),
  defineFileHolder('projects', PROJECTS_KEY, (projects) =>
    projects.flatMap(({ items }) => items.map(({ fileKey }) => fileKey)),
  ),
  defineFileHolder('submissions', SUBMISSIONS_KEY, (submissions) =>
    submissions.flatMap(({ items }) => items.map(({ fileKey }) => fileKey)),
  ),
];
