import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 160;

/** Presses `row` and moves it past the swipe threshold, without releasing it. */
export async function dragRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe is not visible.');
  const { mouse } = row.page();
  const startX = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  // The row may have moved since the hover, and a diagonal drag is not a swipe.
  await mouse.move(startX, y);
  await mouse.down();
  const endX = startX + (direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
  await mouse.move(endX, y, { steps: 8 });
}

export async function swipeRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  await dragRow(row, direction);
  await row.page().mouse.up();
}

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: 800 });
}
