import type { Project, WorkItem } from '@/services/generated/api';
import { createTable, type Table } from '../table';

export type ProjectRow = Omit<Project, 'items'>;
export type WorkItemRow = Pick<
  WorkItem,
  'id' | 'projectId' | 'ownerId' | 'fileKey' | 'caption' | 'order'
>;

export interface ProjectTables {
  projects: Table<ProjectRow>;
  workItems: Table<WorkItemRow>;
}

export function createProjectTables(): ProjectTables {
  return { projects: createTable('project'), workItems: createTable('work item') };
}
