interface ServerUrls {
  app: string;
  api: string;
  fakeServices: string;
}

export function getServerUrls(): ServerUrls {
  if (!process.env.E2E_SERVER_URLS) {
    throw new Error('E2E_SERVER_URLS is not set: globalSetup.ts has not run.');
  }
  return JSON.parse(process.env.E2E_SERVER_URLS) as ServerUrls;
}
