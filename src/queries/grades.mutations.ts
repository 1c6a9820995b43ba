import type { MutationDefinition } from '@/offline/mutations/mutation';

export const gradeMutations: MutationDefinition<unknown>[] = [];
