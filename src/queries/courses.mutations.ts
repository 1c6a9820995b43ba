import type { MutationDefinition } from '@/offline/mutations/mutation';

export const courseMutations: MutationDefinition<unknown>[] = [];
