import { once } from 'node:events';
import { createServer } from 'node:net';
import { checkConfiguredPorts, findFreePorts } from '../../../dev/stack/ports';
import { createDatabaseIfMissing } from '../../../dev/stack/postgres';

describe('the dev runner', () => {
  it('names the variable to set when a port is taken', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();

    const result = checkConfiguredPorts('127.0.0.1', { API_PORT: String(port) }).finally(() =>
      server.close(),
    );

    await expect(result).rejects.toThrow(
      `Port ${port} is not available (EADDRINUSE). Stop its process, or set API_PORT to a free port.`,
    );
  });

  it('refuses a port that is not a number', async () => {
    await expect(checkConfiguredPorts('127.0.0.1', { API_PORT: 'http' })).rejects.toThrow(
      'API_PORT must be an integer from 0 to 65535, received http',
    );
  });

  it('finds a different free port for each server', async () => {
    const ports = Object.values(await findFreePorts());

    expect(new Set(ports).size).toBe(ports.length);
  });

  it('says what to do when PostgreSQL is unreachable', async () => {
    const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const databaseUrl = `postgres://127.0.0.1:${server.address().port}/cinerayon`;

    const result = createDatabaseIfMissing(databaseUrl).finally(() => server.close());

    await expect(result).rejects.toThrow(
      /^Cannot use PostgreSQL at .*Start it, or set DATABASE_URL/,
    );
  });
});
