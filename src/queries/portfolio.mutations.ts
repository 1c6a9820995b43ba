import type { MutationDefinition } from '@/offline/mutations/mutation';

export const portfolioMutations: MutationDefinition<unknown>[] = [];
