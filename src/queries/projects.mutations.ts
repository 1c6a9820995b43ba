import type { MutationDefinition } from '@/offline/mutations/mutation';

export const projectMutations: MutationDefinition<unknown>[] = [];
