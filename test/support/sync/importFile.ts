import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { seedCatalog } from '../../../dev/stack/seed';
import { checkRows } from '../../../src/features/import-export/checkRows';
import { buildDraftRows } from '../../../src/features/import-export/draftRows';
import { planRows } from '../../../src/features/import-export/planRows';
import {
  type ImportAnswers,
  requestPreview,
} from '../../../src/features/import-export/requestPreview';
import { saveRows } from '../../../src/features/import-export/saveRows';
import type { HeadlessDevice } from './headlessDevice';
import { setUpRealServer } from './setUpRealServer';

/** Starts the real server on the dev catalog. It previews at most 30 files a minute. */
export function setUpSeededServer() {
  const server = setUpRealServer(1);
  beforeAll(async () => {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cinerayon-seed-'));
    const serverEnvironment = { DATABASE_URL: server.databaseUrl };
    await seedCatalog({ coverOrigin: server.url, outputDirectory, serverEnvironment });
    await rm(outputDirectory, { recursive: true });
  });
  return server;
}

export function uploadFile(
  device: HeadlessDevice,
  content: string | Buffer,
  answers?: ImportAnswers,
) {
  const name = 'collection.csv';
  const uri = device.fileSystem.writeTemporaryFile(name, content);
  const file = { uri, name, byteCount: Buffer.byteLength(content) };
  return requestPreview(device.getRuntime().services, file, answers);
}

/** Runs every step of the Import screen, with no choice on any row. */
export async function importFile(...args: Parameters<typeof uploadFile>) {
  const runtime = args[0].getRuntime();
  const result = await uploadFile(...args);
  if (result.status === 'refused') throw new Error(`the file was refused as ${result.cause}`);
  const rows = planRows(await checkRows(runtime.database, buildDraftRows(result.preview)));
  return { rows, items: await saveRows(runtime, rows) };
}
