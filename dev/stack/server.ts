import { existsSync, globSync, statSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './paths';
import { runNode, type NodeCommand } from './processes';
import { SetupError } from './SetupError';

const NEST_CLI_PATH = path.join(SERVER_DIRECTORY, 'node_modules/@nestjs/cli/bin/nest.js');

function getModifiedTime(relativePath: string): number {
  const stats = statSync(path.join(SERVER_DIRECTORY, relativePath), { throwIfNoEntry: false });
  return stats?.mtimeMs ?? 0;
}

export function assertServerInstalled(): void {
  if (!existsSync(NEST_CLI_PATH)) {
    throw new SetupError('The server’s packages are missing. Run: npm ci --prefix server');
  }
}

export async function buildServerIfOutdated(): Promise<void> {
  const buildTime = getModifiedTime('dist/main.js');
  const sourcePaths = globSync(['src/**', '*.json'], {
    cwd: SERVER_DIRECTORY,
    exclude: ['openapi.json'],
  });
  if (sourcePaths.every((sourcePath) => getModifiedTime(sourcePath) < buildTime)) return;
  await runNode({ args: [NEST_CLI_PATH, 'build'], cwd: SERVER_DIRECTORY });
}

/** As the server's own npm scripts do, this reads `server/.env` beneath the environment. */
export function buildServerCommand(args: string[], environment: NodeJS.Dict<string>): NodeCommand {
  const hasEnvFile = existsSync(path.join(SERVER_DIRECTORY, '.env'));
  return {
    args: hasEnvFile ? ['--env-file=.env', ...args] : args,
    cwd: SERVER_DIRECTORY,
    environment,
  };
}

export function runServerCli(args: string[], environment: NodeJS.Dict<string>): Promise<void> {
  return runNode(buildServerCommand(['dist/cli.js', ...args], environment));
}
