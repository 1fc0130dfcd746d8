import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrate.js';
import { getDatabaseUrl, runAdminQuery } from './postgres.js';

/** Concurrent drops share one checkpoint, but each takes one of PostgreSQL's 100 connections. */
const DROP_BATCH_SIZE = 20;

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run. Its random name keeps concurrent runs apart. */
export async function setup(project: TestProject) {
  const name = `cinerayon_test_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  await migrateDatabase(getDatabaseUrl(name));
  project.provide('templateDatabaseName', name);

  return async function dropTestDatabases() {
    const query = 'SELECT datname FROM pg_database WHERE starts_with(datname, $1)';
    const { rows } = await runAdminQuery(query, [name]);
    while (rows.length > 0) {
      const batch = rows.splice(0, DROP_BATCH_SIZE);
      await Promise.all(
        batch.map((row) => runAdminQuery(`DROP DATABASE ${row.datname} WITH (FORCE)`)),
      );
    }
  };
}
