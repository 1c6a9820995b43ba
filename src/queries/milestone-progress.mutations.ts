import type { MutationDefinition } from '@/offline/mutations/mutation';

export const milestoneProgressMutations: MutationDefinition<unknown>[] = [];
