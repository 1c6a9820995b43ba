export type StudyTables = object;

export function createStudyTables(): StudyTables {
  return {};
}
