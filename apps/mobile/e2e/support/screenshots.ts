import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from './fixtures';

export { expect };

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');

/** Sheets and rows are animated from JavaScript, which Playwright cannot fast-forward. */
async function waitUntilLayoutIsStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredFrameCount = 12;
    const measureLayout = () =>
      Array.from(document.querySelectorAll('[role]'), (element) =>
        Math.round(element.getBoundingClientRect().top),
      ).join();
    let previousLayout = '';
    for (let stableFrameCount = 0; stableFrameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      const layout = measureLayout();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A mail body is the sender's markup, in a frame where no script, and so no check, can run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

/** A scene is a test that calls `capture` for each state that it reaches. */
export const scene = base.extend<{ capture(name: string): Promise<void> }>({
  async capture({ page }, use, { project }) {
    const variant = project.name.replace('screenshots-', '');
    await use(async (name) => {
      await waitUntilLayoutIsStable(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});
