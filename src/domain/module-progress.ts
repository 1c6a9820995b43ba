import type { DashboardModule } from '@/services/generated/api';

export function countCompletedModules(modules: DashboardModule[]): number {
  return modules.filter((module) => module.completedAt).length;
}

/** The first incomplete module from `startIndex` on, otherwise the first one before it. */
export function findIncompleteModule<Module extends DashboardModule>(
  modules: Module[],
  startIndex = 0,
): Module | undefined {
  return [...modules.slice(startIndex), ...modules].find((module) => !module.completedAt);
}
