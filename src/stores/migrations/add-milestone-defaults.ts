import { definePayloadMigration, defineQueryMigration, type Migration } from './migration';

/** In version 1, a milestone is due on the last day of its week and takes no submissions. */
function addDefaults(milestone: object): object {
  return {
    dueDay: 7,
    dueTime: null,
    deadline: null,
    instructions: null,
    images: [],
    requiresSubmission: false,
    ...milestone,
  };
}

export const addMilestoneDefaults: Migration[] = [
  ...['course-content', 'dashboard'].map((queryName) =>
    defineQueryMigration<{ milestones: object[] }>(queryName, (data) => ({
      ...data,
      milestones: data.milestones.map(addDefaults),
    })),
  ),
  definePayloadMigration('createMilestone', addDefaults),
];
