import type { Page } from '@playwright/test';

import { getServerUrls } from './serverUrls';

function matchApiPath(path: string) {
  return (url: URL) => url.origin === getServerUrls().api && url.pathname === path;
}

/** Holds the API's requests for `path`. The returned function fails them, and later ones, with 500. */
export async function stallRequests(page: Page, path: string): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(matchApiPath(path), async (route) => {
    await failure;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Stalled by the test.' },
    });
  });
  return failRequests;
}
