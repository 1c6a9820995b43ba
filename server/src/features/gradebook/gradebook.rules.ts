export const GRADEBOOK_FILTERS = ['ungraded', 'behind'] as const;

/**
 * `ungraded` students have unreturned work, or lack a grade for an assessment in which a classmate
 * has one. `behind` students have an overdue milestone.
 */
export type GradebookFilter = (typeof GRADEBOOK_FILTERS)[number];
