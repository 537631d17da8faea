import { existsSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

export const repositoryDirectory = path.resolve(__dirname, '../..');

export const apiPort = env.E2E_API_PORT ?? '8090';
export const webPort = env.E2E_WEB_PORT ?? '8091';
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const webUrl = `http://localhost:${webPort}`;

/** The tests use the PostgreSQL server of DATABASE_URL, and never its database. */
function createDatabaseUrl(): string {
  const url = new URL(env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
  url.pathname = '/evenkeep_e2e';
  return url.href;
}

export const databaseUrl = env.E2E_DATABASE_URL ?? createDatabaseUrl();

/** Uses whatever already listens on the two ports, such as a Metro server, for quick iteration. */
export const reuseServers = env.E2E_REUSE_SERVERS === '1';

/** The zone of both the browsers and the households. It has no daylight saving time. */
export const timeZone = 'Asia/Tokyo';

/** Returns CHROMIUM_PATH, or else a Chromium on PATH. The headless shell opens pages fastest. */
export function findChromium(): string {
  const directories = env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => directories.map((directory) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its binary');
  return executablePath;
}
