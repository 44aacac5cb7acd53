import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseEnv } from 'node:util';
import type { Environment } from '../src/config.ts';

export const EXPO_PORT = 8081;
export const PLACEHOLDER_SMTP_URL = 'smtp://mail.invalid';

function readEnvironmentFile(fileName: string): Environment {
  const fileUrl = new URL(`../${fileName}`, import.meta.url);
  return existsSync(fileUrl) ? { ...parseEnv(readFileSync(fileUrl, 'utf8')) } : {};
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

/** The process's environment, then server/.env, then server/.env.example, then the development defaults. */
export function loadDevEnvironment(): Environment {
  const environment = {
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
  const lanAddress = getLanAddress();
  return {
    PUBLIC_BASE_URL: `http://${lanAddress}:${environment.PORT}`,
    APP_LINK_URL: `exp://${lanAddress}:${EXPO_PORT}/--/`,
    PUSH_GATEWAY_URL: `http://localhost:${environment.PORT}/dev/push`,
    // The dev server replaces this with the address of its mail sink.
    SMTP_URL: PLACEHOLDER_SMTP_URL,
    ...environment,
  };
}
