import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

// Ports and database differ from those of `npm run dev`, so both can run at once.
export const API_PORT = 8100;
export const METRO_PORT = 8181;
const DATABASE_NAME = 'ebbwell_e2e';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SERVER_ENV_PATH = path.join(__dirname, '../../server/.env');

/** Returns the development `DATABASE_URL` with the tests' database name. */
export function getDatabaseUrl(): string {
  const fileSettings = existsSync(SERVER_ENV_PATH)
    ? parseEnv(readFileSync(SERVER_ENV_PATH, 'utf8'))
    : {};
  const url = new URL(
    process.env.DATABASE_URL || fileSettings.DATABASE_URL || 'postgresql:///',
  );
  url.pathname = `/${DATABASE_NAME}`;
  return url.href;
}

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(candidate => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
