import type { MutationDefinition } from '@/offline/mutations/mutation';

export const positionMutations: MutationDefinition<unknown>[] = [];
