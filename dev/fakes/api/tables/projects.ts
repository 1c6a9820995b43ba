export type ProjectTables = object;

export function createProjectTables(): ProjectTables {
  return {};
}
