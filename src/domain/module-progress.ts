import type { DashboardModule, MaterialPosition } from '@/services/generated/api';
import { isPartlyViewed, type MaterialLength } from './material-position';

type ViewedMaterial = MaterialLength & MaterialPosition & { moduleId: string };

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

/** True if the student stopped inside `material`, and has not completed its `module` since. */
export function canResumeMaterial(module: DashboardModule, material: ViewedMaterial): boolean {
  const isCompletedSince =
    module.completedAt !== null && Date.parse(module.completedAt) >= Date.parse(material.viewedAt);
  return module.id === material.moduleId && !isCompletedSince && isPartlyViewed(material, material);
}

/** The module of `lastMaterial` if it can be resumed, otherwise the next incomplete one from there. */
export function findContinueModule<Module extends DashboardModule>(
  modules: Module[],
  lastMaterial: ViewedMaterial | undefined,
): Module | undefined {
  const viewedIndex = modules.findIndex(({ id }) => id === lastMaterial?.moduleId);
  const viewedModule = modules[viewedIndex];
  if (!lastMaterial || !viewedModule) return findIncompleteModule(modules);
  return canResumeMaterial(viewedModule, lastMaterial)
    ? viewedModule
    : findIncompleteModule(modules, viewedIndex);
}
