import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';

import { getServerUrls } from './serverUrls';

export interface Network {
  /** Cuts the API and its WebSocket. The app's own files stay available, as on a phone. */
  setOffline(isOffline: boolean): Promise<void>;
}

async function serveFromNode(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

export async function controlNetwork(context: BrowserContext): Promise<Network> {
  const { app, api } = getServerUrls();
  const apiSockets: WebSocketRoute[] = [];
  let isCurrentlyOffline = false;

  // A running preview must not reload the page when a file changes.
  await context.routeWebSocket(
    (url) => url.host === new URL(app).host,
    () => {},
  );
  await context.routeWebSocket(
    (url) => url.host === new URL(api).host,
    async (socket) => {
      if (isCurrentlyOffline) return socket.close();
      apiSockets.push(socket, socket.connectToServer());
    },
  );

  return {
    async setOffline(isOffline) {
      isCurrentlyOffline = isOffline;
      if (isOffline) {
        await context.route(`${app}/**`, serveFromNode);
        await Promise.all(apiSockets.splice(0).map((socket) => socket.close()));
      }
      await context.setOffline(isOffline);
    },
  };
}
