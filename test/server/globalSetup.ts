import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from './temporaryDatabase';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
