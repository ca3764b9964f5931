import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test';

import { getServerUrls } from './serverUrls';

export interface Network {
  /** Cuts the API and its WebSocket. The app's own files stay available, as on a phone. */
  setOffline(isOffline: boolean): Promise<void>;
}

const OFFLINE_COOKIE = 'isOffline';

/** Playwright's own offline mode would also block the app's files, and so a restart. */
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

  await context.addInitScript((cookieName) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => !document.cookie.includes(`${cookieName}=true`),
    });
  }, OFFLINE_COOKIE);
  const abortRequest = (route: Route) => route.abort('internetdisconnected');

  return {
    async setOffline(isOffline) {
      isCurrentlyOffline = isOffline;
      if (isOffline) {
        await context.route(`${api}/**`, abortRequest);
        await Promise.all(apiSockets.splice(0).map((socket) => socket.close()));
      } else {
        await context.unroute(`${api}/**`, abortRequest);
      }
      await context.addCookies([{ name: OFFLINE_COOKIE, value: String(isOffline), url: app }]);
      for (const page of context.pages()) {
        await page.evaluate(
          (eventType) => window.dispatchEvent(new Event(eventType)),
          isOffline ? 'offline' : 'online',
        );
      }
    },
  };
}
