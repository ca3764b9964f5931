import { startAppServer } from './appServer';
import { startBackend } from './backend';

export default async function startServers() {
  const appServer = await startAppServer();
  const backend = await startBackend(appServer.url);
  const stopServers = () => Promise.allSettled([appServer.stop(), backend.stop()]);

  try {
    await Promise.all([appServer.build(), backend.waitUntilReady()]);
  } catch (error) {
    await stopServers();
    throw error;
  }

  // Workers inherit the environment.
  process.env.E2E_SERVER_URLS = JSON.stringify({
    app: appServer.url,
    api: backend.apiUrl,
    fakeServices: backend.fakeServicesUrl,
  });
  return stopServers;
}
