import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import serveFiles from 'serve-handler';

import { listenOnFreePort } from './ports';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

export interface AppServer {
  url: string;
  build(): Promise<unknown>;
  stop(): Promise<unknown>;
}

function exportApp(outputDirectory: string): Promise<unknown> {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Serves a release export of dev/. With E2E_APP_URL set, refers to that running preview. */
export async function startAppServer(): Promise<AppServer> {
  if (process.env.E2E_APP_URL) {
    return { url: process.env.E2E_APP_URL, build: async () => {}, stop: async () => {} };
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'clearday-export-'));
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: outputDirectory,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  return {
    url: `http://localhost:${await listenOnFreePort(server)}`,
    build: () => exportApp(outputDirectory),
    stop() {
      server.close();
      return rm(outputDirectory, { recursive: true, force: true });
    },
  };
}
