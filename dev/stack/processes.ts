import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

export interface NodeCommand {
  args: string[];
  cwd?: string;
  environment?: NodeJS.Dict<string>;
}

/** Runs Node to completion. Its output appears only in the error, when it fails. */
export async function runNode({
  args,
  cwd = ROOT_DIRECTORY,
  environment,
}: NodeCommand): Promise<void> {
  const options = { cwd, env: { ...process.env, ...environment } };
  await promisify(execFile)(process.execPath, args, options).catch((error) => {
    throw new Error(`${error.message}${error.stdout}`);
  });
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url, { signal: AbortSignal.timeout(STOP_TIMEOUT_MS) }).catch(
    () => null,
  );
  await response?.body?.cancel();
  return response?.ok ?? false;
}

/** Starts a Node server that stops with `resources`, and waits until `readyUrl` answers. */
export async function startNodeServer(
  { args, cwd = ROOT_DIRECTORY, environment }: NodeCommand,
  readyUrl: string,
  resources: AsyncDisposableStack,
): Promise<void> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  process.once('exit', () => child.kill());
  resources.defer(async () => {
    child.kill();
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
  });
  await waitUntilResponding(child, readyUrl);
}

export async function waitUntilResponding(child: ChildProcess, readyUrl: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null)
      throw new Error(`${child.spawnargs[1]} exited with ${exitReason} at start`);
    if (Date.now() > deadline) {
      throw new Error(`${readyUrl} did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
