import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePorts } from '../../../dev/stack/ports';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getConfiguredDatabaseUrl,
  replaceDatabaseName,
} from '../../../dev/stack/postgres';
import { startStack } from '../../../dev/stack/startStack';

/** Starts a stack on its own database and ports, so that several runs can share a machine. */
export default async function startTestStack() {
  const resources = new AsyncDisposableStack();
  try {
    const databaseName = `cinerayon_e2e_${randomBytes(6).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(getConfiguredDatabaseUrl(), databaseName);
    await createDatabaseIfMissing(databaseUrl);
    resources.defer(() => dropDatabase(databaseUrl));

    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'cinerayon-e2e-'));
    resources.defer(() => rm(dataDirectory, { recursive: true }));

    const urls = await startStack(
      {
        databaseUrl,
        dataDirectory,
        host: '127.0.0.1',
        ports: await findFreePorts(),
        previewMode: 'production',
        // Every simulated device has the same address.
        serverOverrides: { RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'error' },
      },
      resources,
    );
    // Workers inherit this process's environment.
    process.env.TEST_STACK = JSON.stringify({ ...urls, databaseUrl });
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
  return () => resources.disposeAsync();
}
