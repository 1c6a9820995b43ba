import type { MutationDefinition } from '@/offline/mutations/mutation';

export const profileMutations: MutationDefinition<unknown>[] = [];
