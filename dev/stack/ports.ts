import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const DEFAULT_PORTS = {
  api: 3000,
  covers: 3001,
  fakeAuth: 3002,
  inbox: 3003,
  smtp: 2525,
  preview: 5173,
  metro: 8081,
};

export type Ports = Record<keyof typeof DEFAULT_PORTS, number>;

function getVariableName(portName: string): string {
  return `${portName.replace(/[A-Z]/g, '_$&').toUpperCase()}_PORT`;
}

/** Binds every port at once, so that two requests for port 0 get different ports, then frees them. */
async function probePorts(host: string, getPort: (name: keyof Ports) => number): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  const servers = new AsyncDisposableStack();
  try {
    for (const name of Object.keys(ports) as (keyof Ports)[]) {
      const port = getPort(name);
      const server = createServer().listen(port, host);
      await once(server, 'listening').catch((error) => {
        throw new SetupError(
          `Port ${port} is not available (${error.code}). Stop its process, or set ${getVariableName(name)} to a free port.`,
        );
      });
      ports[name] = (servers.use(server).address() as AddressInfo).port;
    }
    return ports;
  } finally {
    await servers.disposeAsync();
  }
}

export function findFreePorts(): Promise<Ports> {
  return probePorts('127.0.0.1', () => 0);
}

/** Returns the default ports, overridden by `API_PORT` and the like, once each is known to be free. */
export function checkConfiguredPorts(
  host: string,
  environment: NodeJS.Dict<string>,
): Promise<Ports> {
  return probePorts(host, (name) => {
    const variableName = getVariableName(name);
    const value = environment[variableName] || DEFAULT_PORTS[name];
    const port = Number(value);
    if (!Number.isInteger(port) || port < 0 || port > 65_535) {
      throw new SetupError(`${variableName} must be an integer from 0 to 65535, received ${value}`);
    }
    return port;
  });
}
