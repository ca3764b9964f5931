// Starts Metro for apps/mobile/dev, which serves the browser preview and development builds.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

const API_PORT = process.env.API_PORT || '8000';
const PREVIEW_URL = process.env.PREVIEW_URL || 'http://localhost:8081';
const PUBLIC_URL = process.env.PUBLIC_URL;
const previewPort = new URL(PREVIEW_URL).port;

async function isPortAvailable(port) {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

if (!(await isPortAvailable(previewPort))) {
  console.error(
    `Port ${previewPort} is in use. Stop that process, or set PREVIEW_URL to another port.`,
  );
  process.exit(1);
}

console.log(`Preview: ${PREVIEW_URL}`);

// A phone reaches Metro only when PUBLIC_URL exposes the API to it too.
const hostOption = PUBLIC_URL ? '--lan' : '--localhost';
const expoPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const expoArguments = ['start', '--dev-client', hostOption, '--port', previewPort];
const metro = spawn(process.execPath, [expoPath, ...expoArguments], {
  cwd: fileURLToPath(new URL('../apps/mobile/dev', import.meta.url)),
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: PUBLIC_URL ?? `http://localhost:${API_PORT}`,
    ...process.env,
  },
});

// The terminal sends SIGINT to the whole process group, so only SIGTERM is forwarded.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => metro.kill('SIGTERM'));
metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
