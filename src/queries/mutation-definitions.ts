import type { MutationDefinition } from '@/offline/mutations/mutation';
import { courseMutations } from './courses.mutations';
import { gradeMutations } from './grades.mutations';
import { materialMutations } from './materials.mutations';
import { milestoneProgressMutations } from './milestone-progress.mutations';
import { milestoneMutations } from './milestones.mutations';
import { moduleMutations } from './modules.mutations';
import { noteMutations } from './notes.mutations';
import { portfolioMutations } from './portfolio.mutations';
import { positionMutations } from './positions.mutations';
import { profileMutations } from './profile.mutations';
import { progressMutations } from './progress.mutations';
import { projectMutations } from './projects.mutations';
import { workItemMutations } from './work-items.mutations';

/** Every type of queueable edit. The queue finds a stored entry's definition here by its `type`. */
export const mutationDefinitions: MutationDefinition<unknown>[] = [
  ...courseMutations,
  ...gradeMutations,
  ...materialMutations,
  ...milestoneMutations,
  ...milestoneProgressMutations,
  ...moduleMutations,
  ...noteMutations,
  ...portfolioMutations,
  ...positionMutations,
  ...profileMutations,
  ...progressMutations,
  ...projectMutations,
  ...workItemMutations,
];
