import { randomBytes } from 'node:crypto';

import { type APIRequestContext, type Page, test as base, expect } from '@playwright/test';

import { Member } from './member';
import { type Network, controlNetwork } from './network';
import { getServerUrls } from './serverUrls';
import { storeSession } from './session';

export { expect };

interface MemberOptions {
  email?: string;
  role?: 'admin' | 'member';
}

export interface Fixtures {
  /** Calls the control API of the fake services. */
  control: APIRequestContext;
  /** An email domain, and so an organization, that no other test uses. */
  domain: string;
  createMember(options?: MemberOptions): Promise<Member>;
  /** The admin alex.marin@`domain`, whose mailbox is empty. */
  member: Member;
  network: Network;
  /** Opens the app at a deep link `path`, signed in as `member` unless `user` is given. */
  openApp(path?: string, user?: Member): Promise<void>;
  consoleProblems: string[];
}

// Chromium itself logs each failed request, and each script that a sandboxed frame refuses.
const BROWSER_MESSAGE_PATTERN =
  /^(Failed to load resource|WebSocket connection to|Blocked script execution in 'about:srcdoc')/;

// Only a running preview logs these: React Navigation and bottom-sheet use the deprecated props.
const LIBRARY_WARNING_PATTERN =
  /^(props\.pointerEvents is deprecated|"shadow\*" style props are deprecated)/;

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(getServerUrls().app),

  domain: ({}, use) => use(`northwind-${randomBytes(3).toString('hex')}.example`),

  async control({ playwright }, use) {
    const control = await playwright.request.newContext({ baseURL: getServerUrls().fakeServices });
    await use(control);
    await control.dispose();
  },

  async createMember({ playwright, control, domain }, use) {
    const members: Member[] = [];
    await use(async ({ email = `jonas.weber@${domain}`, role = 'member' } = {}) => {
      const response = await control.post('/control/members', { data: { email, role } });
      await expect(response).toBeOK();
      const { token } = (await response.json()) as { token: string };
      const api = await playwright.request.newContext({
        baseURL: getServerUrls().api,
        extraHTTPHeaders: { Authorization: `Bearer ${token}` },
      });
      const member = new Member(email, token, api, control);
      members.push(member);
      return member;
    });
    await Promise.all(members.map((member) => member.api.dispose()));
  },

  async member({ createMember, domain }, use) {
    await use(await createMember({ email: `alex.marin@${domain}`, role: 'admin' }));
  },

  network: [
    async ({ context }, use) => {
      await context.addInitScript((apiUrl) => {
        window.cleardayApiUrl = apiUrl;
      }, getServerUrls().api);
      await use(await controlNetwork(context));
      await context.unrouteAll({ behavior: 'ignoreErrors' });
    },
    { auto: true },
  ],

  async openApp({ page, member }, use) {
    await use(async (path = '/', user = member) => {
      await storeSession(page, user);
      await page.goto(path);
    });
  },

  consoleProblems: [
    async ({ page }, use) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = message.text();
        const isIgnored = BROWSER_MESSAGE_PATTERN.test(text) || LIBRARY_WARNING_PATTERN.test(text);
        if (['warning', 'error'].includes(message.type()) && !isIgnored) problems.push(text);
      });
      await use(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}
