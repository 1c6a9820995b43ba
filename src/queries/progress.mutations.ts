import type { MutationDefinition } from '@/offline/mutations/mutation';

export const progressMutations: MutationDefinition<unknown>[] = [];
