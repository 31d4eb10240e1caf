import { z } from 'zod';
import { readSignInSettings, type SignInSettings } from '../features/auth/settings';
import { readBackupSettings, type BackupSettings } from '../features/backups/settings';
import { readAll, readEnvironment, type Environment } from './environment';
import { readAppLinkSettings, type AppLinkSettings } from './http/appLinks';
import { readMailSettings, type MailSettings } from './mail/settings';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin at which people and sign-in providers reach this server. */
  publicUrl: string;
  /** The origin of the web app, which links lead to. In production it is the server's own. */
  appUrl: string;
  /** Further origins that serve the web app, where it is not the server that does. */
  otherAppOrigins: string[];
  sessionSecret: string;
  trustedProxies: string[];
  logLevel: string;
  googleMapsKey?: string;
  chromiumPath?: string;
  signIn: SignInSettings;
  mail?: MailSettings;
  backup?: BackupSettings;
  appLinks?: AppLinkSettings;
}

export const readDatabaseUrl = (environment: Environment): string =>
  readEnvironment(environment, {
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//)
      .describe(
        'the address of a PostgreSQL database, such as postgres://salver:password@localhost/salver',
      ),
  }).DATABASE_URL;

const serverShape = {
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/')
    .transform((url) => new URL(url).origin)
    .describe('the address that people open, with no path, such as https://salver.example.com'),
  SESSION_SECRET: z
    .string()
    .min(32)
    .describe('32 or more random characters, as from `openssl rand -hex 32`'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(4000).describe('a port from 1 to 65535'),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .describe(
      'the addresses or ranges of your proxies, with commas between, such as loopback,10.0.0.0/8',
    ),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  CHROMIUM_PATH: z.string().optional(),
};

/** The production settings. Throws a `SettingsError` that names each one missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const { server, ...parts } = readAll({
    databaseUrl: () => readDatabaseUrl(environment),
    server: () => readEnvironment(environment, serverShape),
    signIn: () => readSignInSettings(environment),
    mail: () => readMailSettings(environment),
    backup: () => readBackupSettings(environment),
    appLinks: () => readAppLinkSettings(environment),
  });
  return {
    ...parts,
    host: server.HOST,
    port: server.PORT,
    publicUrl: server.PUBLIC_URL,
    appUrl: server.PUBLIC_URL,
    otherAppOrigins: [],
    sessionSecret: server.SESSION_SECRET,
    trustedProxies: server.TRUSTED_PROXIES,
    logLevel: server.LOG_LEVEL,
    googleMapsKey: server.GOOGLE_MAPS_WEB_KEY,
    chromiumPath: server.CHROMIUM_PATH,
  };
}
