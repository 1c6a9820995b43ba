import { migrateDatabase } from '../../src/db/migrate-database.ts';
import { createScratchDatabase } from './scratch-database.ts';

/** Migrates one template database, which each test file clones. */
export default async function setUpTemplateDatabase(project) {
  const template = await createScratchDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
