import type { MutationDefinition } from '@/offline/mutations/mutation';

export const noteMutations: MutationDefinition<unknown>[] = [];
