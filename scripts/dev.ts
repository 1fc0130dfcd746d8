import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { checkConfiguredPorts } from '../dev/stack/ports';
import { getConfiguredDatabaseUrl } from '../dev/stack/postgres';
import { startNodeServer } from '../dev/stack/processes';
import { SetupError } from '../dev/stack/SetupError';
import { startStack } from '../dev/stack/startStack';

const MIN_NODE_VERSION = 24;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new SetupError('--lan needs a network connection with an IPv4 address.');
  return address;
}

async function startServers(resources: AsyncDisposableStack): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, metro: { type: 'boolean', default: true } },
    allowNegative: true,
  });
  const host = flags.lan ? findLanAddress() : '127.0.0.1';
  const environment = flags.metro ? process.env : { ...process.env, METRO_PORT: '0' };
  const ports = await checkConfiguredPorts(host, environment);

  console.log('Building the server and loading the seed catalog…');
  const { apiUrl, realApiUrl, inboxUrl, previewUrl } = await startStack(
    {
      databaseUrl: getConfiguredDatabaseUrl(),
      host,
      ports,
      dataDirectory: path.join(ROOT_DIRECTORY, '.data'),
      previewMode: 'development',
    },
    resources,
  );
  const urlsByLabel: Record<string, string> = {
    'App preview': previewUrl,
    'Web access': `${apiUrl}/web`,
    'Test logins': `${apiUrl}/auth/sign-in`,
    'SMTP inbox': inboxUrl,
    API: realApiUrl,
  };

  if (flags.metro) {
    urlsByLabel.Metro = `http://${host}:${ports.metro}`;
    const args = [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--host',
      host,
      '--port',
      String(ports.metro),
    ];
    const command = { args, environment: { CINERAYON_API_URL: apiUrl } };
    await startNodeServer(command, `${urlsByLabel.Metro}/status`, resources);
  }

  console.log('\nCinérayon is running. Ctrl-C stops everything.\n');
  for (const [label, url] of Object.entries(urlsByLabel))
    console.log(`  ${label.padEnd(12)} ${url}`);
}

function runDevServers(): void {
  if (parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
    console.error(
      `Cinérayon needs Node ${MIN_NODE_VERSION} or later. This is Node ${process.versions.node}.`,
    );
    process.exit(1);
  }

  const resources = new AsyncDisposableStack();
  async function stopServers(exitCode: number): Promise<void> {
    if (resources.disposed) return;
    await resources.disposeAsync();
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServers(0));
  startServers(resources).catch((error) => {
    if (!resources.disposed) console.error(error instanceof SetupError ? error.message : error);
    return stopServers(1);
  });
}

runDevServers();
