import { createQueryKey } from '@/offline/cache/query-key';
import type { Project } from '@/services/generated/api';

export const PROJECTS_KEY = createQueryKey<Project[]>('projects');
