import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { findFreePort } from './ports';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;
const MEMORY_IDLE_SECONDS = 2;

const DROP_DATABASE_SCRIPT = `
import sys, psycopg
with psycopg.connect(sys.argv[1], autocommit=True) as connection:
    connection.execute(f"DROP DATABASE IF EXISTS {sys.argv[2]} WITH (FORCE)")
`;

export interface Backend {
  apiUrl: string;
  fakeServicesUrl: string;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the API, worker, scheduler and fakes on free ports and a new database. */
export async function startBackend(previewUrl: string): Promise<Backend> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("apps/backend/.venv is missing. Install the server's packages: see README.md.");
  }
  const databaseName = `clearday_e2e_${randomBytes(6).toString('hex')}`;
  const [apiPort, fakeServicesPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = `http://localhost:${apiPort}`;
  const child = spawn(PYTHON_PATH, ['-m', 'dev'], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      API_PORT: String(apiPort),
      FAKE_SERVICES_PORT: String(fakeServicesPort),
      MEMORY_IDLE_SECONDS: String(MEMORY_IDLE_SECONDS),
      PREVIEW_URL: previewUrl,
      SEED_DATA: '0',
    },
  });
  const exit = once(child, 'exit');

  return {
    apiUrl,
    fakeServicesUrl: `http://localhost:${fakeServicesPort}`,
    async waitUntilReady() {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await isHealthy(apiUrl))) {
        if (child.exitCode !== null || Date.now() > deadline) {
          throw new Error(`The backend did not become ready: exitCode=${child.exitCode}.`);
        }
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
      const dropArguments = [
        '-c',
        DROP_DATABASE_SCRIPT,
        buildDatabaseUrl('postgres'),
        databaseName,
      ];
      await promisify(execFile)(PYTHON_PATH, dropArguments);
    },
  };
}
