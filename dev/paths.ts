import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const PREVIEW_BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
export const LESSON_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/seed/lessons');
