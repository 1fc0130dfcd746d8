import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { startFakeAuthServer } from '../fake-auth/fakeAuthServer';
import { startHttpServer } from '../http/listen';
import { startSmtpInbox } from '../smtp-inbox/smtpInbox';
import type { Ports } from './ports';
import { createDatabaseIfMissing } from './postgres';
import { runNode, startNodeServer } from './processes';
import { seedCatalog, serveSeedCover } from './seed';
import {
  assertServerInstalled,
  buildServerCommand,
  buildServerIfOutdated,
  runServerCli,
} from './server';

const VITE_CLI_PATH = 'node_modules/vite/bin/vite.js';

export interface StackOptions {
  databaseUrl: string;
  /** The address that the servers listen on. */
  host: string;
  ports: Ports;
  /** Holds the server's files and the prepared seed. */
  dataDirectory: string;
  /** `development` reloads the preview on each edit; `production` serves a build, which loads faster. */
  previewMode: 'development' | 'production';
  serverOverrides?: NodeJS.Dict<string>;
}

export interface StackUrls {
  /** The address that the app uses: the fake auth server, which is a proxy to `realApiUrl`. */
  apiUrl: string;
  realApiUrl: string;
  inboxUrl: string;
  previewUrl: string;
}

/** Starts the SMTP inbox and the fake auth server, and returns the API settings that they need. */
async function startSignInServers(
  { host, ports }: StackOptions,
  { realApiUrl, previewUrl }: StackUrls,
  resources: AsyncDisposableStack,
): Promise<NodeJS.Dict<string>> {
  const inbox = await startSmtpInbox({ smtpPort: ports.smtp, httpPort: ports.inbox });
  resources.defer(inbox.close);

  const billingSecret = randomBytes(32).toString('base64');
  const fakeAuth = await startFakeAuthServer({
    host,
    port: ports.fakeAuth,
    apiUrl: realApiUrl,
    inboxUrl: inbox.url,
    billingSecret,
  });
  resources.defer(fakeAuth.close);

  return {
    SMTP_URL: inbox.smtpUrl,
    BILLING_WEBHOOK_SECRET: billingSecret,
    AUTH_REDIRECT_URIS: `cinerayon://auth/callback,${previewUrl}auth-callback.html`,
    // Every test login asks for codes, and all requests come from the proxy's address.
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '10000',
    SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '10000',
  };
}

async function startApi(
  options: StackOptions,
  urls: StackUrls,
  resources: AsyncDisposableStack,
): Promise<void> {
  const { databaseUrl, host, ports, dataDirectory } = options;
  const serverEnvironment = {
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(ports.api),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    IMAGE_CACHE_DIRECTORY: path.join(dataDirectory, 'image-cache'),
    COVER_DIRECTORY: path.join(dataDirectory, 'covers'),
    PUBLIC_URL: urls.realApiUrl,
    ...(await startSignInServers(options, urls, resources)),
    ...options.serverOverrides,
  };
  await buildServerIfOutdated();
  await runServerCli(['migrate'], serverEnvironment);

  const coverServer = await startHttpServer(serveSeedCover, '127.0.0.1', ports.covers);
  resources.defer(coverServer.close);
  await seedCatalog({
    coverOrigin: coverServer.url,
    outputDirectory: dataDirectory,
    serverEnvironment,
  });

  const command = buildServerCommand(['dist/main.js'], serverEnvironment);
  await startNodeServer(command, `http://${host}:${ports.api}/health`, resources);
}

async function startPreview(
  { host, ports, dataDirectory, previewMode }: StackOptions,
  { apiUrl, previewUrl }: StackUrls,
  resources: AsyncDisposableStack,
): Promise<void> {
  const commonArgs = ['dev/preview', '--logLevel', 'warn'];
  const outputArgs = ['--outDir', path.join(dataDirectory, 'preview')];
  if (previewMode === 'production') {
    await runNode({
      args: [VITE_CLI_PATH, 'build', ...commonArgs, ...outputArgs, '--emptyOutDir'],
    });
  }
  const modeArgs = previewMode === 'production' ? ['preview', ...outputArgs] : ['dev'];
  const args = [
    VITE_CLI_PATH,
    ...modeArgs,
    ...commonArgs,
    '--host',
    host,
    '--port',
    String(ports.preview),
  ];
  await startNodeServer({ args, environment: { PREVIEW_API_URL: apiUrl } }, previewUrl, resources);
}

/**
 * Starts the seeded API, its stand-ins and the preview, for `npm run dev` and the browser tests.
 * Disposing of `resources` stops whatever has started, also after a failure.
 */
export async function startStack(
  options: StackOptions,
  resources: AsyncDisposableStack,
): Promise<StackUrls> {
  const { databaseUrl, host, ports, dataDirectory } = options;
  assertServerInstalled();
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(dataDirectory, { recursive: true });

  const urls = {
    apiUrl: `http://${host}:${ports.fakeAuth}`,
    realApiUrl: `http://${host}:${ports.api}`,
    inboxUrl: `http://127.0.0.1:${ports.inbox}`,
    previewUrl: `http://${host}:${ports.preview}/preview/`,
  };
  // Both must settle before a failure is thrown, or the other could start a process after cleanup.
  const results = await Promise.allSettled([
    startApi(options, urls, resources),
    startPreview(options, urls, resources),
  ]);
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return urls;
}
