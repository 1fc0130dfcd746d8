import { Command } from 'commander';
import { vi } from 'vitest';
import type { TestApp } from './test-app.js';

/** Runs a staff command on the database of `api`. */
export async function runStaffCommand(
  api: TestApp,
  register: (program: Command) => void,
  args: string[],
) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  register(program);
  const logSpy = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.stubEnv('DATABASE_URL', api.config.DATABASE_URL);
  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    logSpy.mockRestore();
    vi.unstubAllEnvs();
  }
}
