// Runs a program from the server's virtual environment, with apps/backend as the working directory.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const backendDirectory = fileURLToPath(new URL('../apps/backend', import.meta.url));
const [toolName, ...toolArguments] = process.argv.slice(2);
const toolPath = path.join(backendDirectory, '.venv', 'bin', toolName);

if (!existsSync(toolPath)) {
  console.error(
    `apps/backend/.venv/bin/${toolName} is missing. Install the server's packages: ` +
      'python3 -m venv apps/backend/.venv && ' +
      'apps/backend/.venv/bin/pip install -r apps/backend/requirements-dev.txt',
  );
  process.exit(1);
}

const tool = spawn(toolPath, toolArguments, { cwd: backendDirectory, stdio: 'inherit' });

// The terminal sends SIGINT to the whole process group, so only SIGTERM is forwarded.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => tool.kill('SIGTERM'));
tool.on('exit', (exitCode) => process.exit(exitCode ?? 1));
