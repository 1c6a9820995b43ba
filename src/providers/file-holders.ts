import { defineFileHolder, type FileHolder } from '@/offline/files/file-holder';
import { COURSE_CONTENT_KEY } from '@/queries/courses/course-content';
import { PROJECTS_KEY } from '@/queries/projects/projects';

/** Every query that refers to a student's saved files. A file is deleted with its last reference. */
export const fileHolders: FileHolder[] = [
  defineFileHolder('courses', COURSE_CONTENT_KEY, ({ modules }) =>
    modules
      .flatMap(({ materials }) => materials)
      .flatMap((material) => [material, ...material.images])
      .flatMap(({ fileKey }) => fileKey ?? []),
  ),
  defineFileHolder('projects', PROJECTS_KEY, (projects) =>
    projects.flatMap(({ items }) => items.map(({ fileKey }) => fileKey)),
  ),
];
