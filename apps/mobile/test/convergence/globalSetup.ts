import { type Backend, startBackend } from '../../e2e/support/backend';

declare global {
  var convergenceBackend: Backend;
}

export default async function startServer(): Promise<void> {
  // No browser takes part, so the preview address only has to be valid.
  const backend = await startBackend('http://localhost');
  globalThis.convergenceBackend = backend;
  try {
    await backend.waitUntilReady();
  } catch (error) {
    await backend.stop();
    throw error;
  }
  process.env.SYNC_API_URL = backend.apiUrl;
  process.env.SYNC_CONTROL_URL = `${backend.fakeServicesUrl}/control`;
}
