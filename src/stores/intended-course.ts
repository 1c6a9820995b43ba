import type { Preference } from './preferences.store';

/** The id of the course that a visitor chose to apply to, until the student applies or declines. */
export const intendedCoursePreference: Preference<string | null> = {
  id: 'intended-course',
  scope: 'user',
  defaultValue: null,
};
