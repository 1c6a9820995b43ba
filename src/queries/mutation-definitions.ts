import type { MutationDefinition } from '@/offline/mutations/mutation';
import { progressMutations } from './progress.mutations';

/** Every type of queueable edit. The queue finds a stored entry's definition here by its `type`. */
export const mutationDefinitions: MutationDefinition<unknown>[] = [...progressMutations];
