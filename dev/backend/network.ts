import { connect } from 'node:net';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { StartupError } from './StartupError';

export interface DevNetwork {
  isLan: boolean;
  /** The address that the servers bind to. */
  bindHost: string;
  /** The hostname at which clients reach the servers. */
  publicHost: string;
  ports: Record<'api' | 'app' | 'devPage' | 'providers', number>;
}

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function readFreePort(variable: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new StartupError(
      `${variable} must be a port from 1 to 65535, not "${process.env[variable]}".`,
    );
  }
  if ((await isListening('127.0.0.1', port)) || (await isListening('::1', port))) {
    throw new StartupError(
      `Port ${port} is in use. Stop the program on it (\`lsof -i :${port}\` names it), or set ${variable} to another port.`,
    );
  }
  return port;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address =
    process.env.DEV_LAN_ADDRESS ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new StartupError('--lan found no IPv4 address. Join a network, or set DEV_LAN_ADDRESS.');
  }
  return address;
}

/** Selects the hosts and ports. Throws a `StartupError` if a port is invalid or in use. */
export async function resolveNetwork(isLan: boolean): Promise<DevNetwork> {
  return {
    isLan,
    bindHost: isLan ? '0.0.0.0' : '127.0.0.1',
    publicHost: isLan ? findLanAddress() : 'localhost',
    ports: {
      api: await readFreePort('DEV_API_PORT', 4000),
      app: await readFreePort('DEV_APP_PORT', 8081),
      devPage: await readFreePort('DEV_PAGE_PORT', 4001),
      providers: await readFreePort('DEV_PROVIDERS_PORT', 4002),
    },
  };
}
