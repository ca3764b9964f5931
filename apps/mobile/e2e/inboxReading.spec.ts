import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';
import { addDays, addHours, addMinutes } from 'date-fns';

import { test as base, expect } from './support/fixtures';
import {
  BUDGET_REQUEST,
  getMessageBody,
  getMorningTimeZone,
  getThreadRow,
  pressButton,
  seedMailbox,
  selectSegment,
} from './support/inbox';
import type { MailOptions } from './support/member';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const test = base.extend<{ openMail(mail: MailOptions): Promise<Locator> }>({
  async openMail({ page, member, openApp }, use) {
    await use(async (mail) => {
      await seedMailbox(member, [{ subject: 'Reading', ...mail }]);
      await openApp('/inbox');
      await selectSegment(page, 'All');
      await getThreadRow(page, mail.subject ?? 'Reading').click();
      return getMessageBody(page);
    });
  },
});

test.describe('on a 360 px screen', () => {
  test.use({ viewport: { width: 360, height: 740 } });
  const html = `<table width="900"><tr><td width="800">Item</td>
    <td><a href="https://partner.example/invoice">Invoice</a></td></tr></table>`;

  test('the link in the last column of a 900 px table opens', async ({ context, openMail }) => {
    await context.route('https://partner.example/**', (route) => route.fulfill({ body: '' }));
    const body = await openMail({ html });

    const popup = context.waitForEvent('page');
    await body.getByRole('link', { name: 'Invoice' }).click();

    await expect(await popup).toHaveURL('https://partner.example/invoice');
  });

  test('a 900 px table does not widen the header', async ({ page, openMail }) => {
    const body = await openMail({ html });
    await expect(body.getByText('Item')).toBeVisible();

    await expect(page.getByRole('button', { name: /to me/ })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('black text becomes readable', async ({ openMail }) => {
    const body = await openMail({ html: '<p>Plain</p><p style="color:#000 !important">Black</p>' });

    await expect(body.getByText('Black')).toHaveCSS('color', 'rgb(255, 255, 255)');
  });
});

const OUTLOOK_REPLY = `<p>Approved.</p><hr><div id="divRplyFwdMsg"><b>From:</b> Alex Marin<br>
  <b>Sent:</b> Monday, 4 January 2027 9:00<br><b>To:</b> Maya<br><b>Subject:</b> Budget</div>
  <p>Can you approve the budget?</p>`;

test('only the reply above an Outlook header is expanded', async ({ openMail }) => {
  const body = await openMail({ html: OUTLOOK_REPLY });

  await expect(body).toHaveText('Approved.');
});

test('Outlook’s default font is replaced by the app’s', async ({ openMail }) => {
  const body = await openMail({ html: '<p style="font-family:Calibri">Approved.</p>' });

  await expect(body.getByText('Approved.')).toHaveCSS('font-family', /^Poppins/);
});

test('quoted history expands on request', async ({ page, openMail }) => {
  await openMail({ html: OUTLOOK_REPLY });

  await pressButton(page, 'Show quoted text');

  const quote = page.frameLocator('iframe[title="Quoted text"]');
  await expect(quote.getByText('Can you approve the budget?')).toBeVisible();
});

test('answers between quoted lines stay visible', async ({ openMail }) => {
  const text = 'On Monday, Alex wrote:\n> Which date?\nThe 21st.\n> Which floor?\nThe third.';

  const body = await openMail({ text });

  await expect(body).toContainText(/The 21st\..*The third\./s);
});

test('a remote image is requested only after Show', async ({ page, context, openMail }) => {
  const requestedUrls: string[] = [];
  await context.route('https://images.example/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ body: ONE_PIXEL_PNG });
  });
  const body = await openMail({ html: '<p>News</p><img src="https://images.example/a.png">' });
  await expect(body).toHaveText('News');
  expect(requestedUrls).toEqual([]);

  await pressButton(page, 'Show');

  await expect(body.locator('img')).toHaveJSProperty('naturalWidth', 1);
});

test('a cid image renders inline', async ({ openMail }) => {
  const body = await openMail({
    html: '<p>Plan</p><img src="cid:plan" alt="Floor plan">',
    attachments: [{ filename: 'plan.png', cid: 'plan', content: ONE_PIXEL_PNG }],
  });

  await expect(body.getByAltText('Floor plan')).toHaveJSProperty('naturalWidth', 1);
});

test('an attachment opens with its exact bytes', async ({ page, openMail }) => {
  await openMail({
    text: 'Attached.',
    attachments: [{ filename: 'Plan é.png', content: ONE_PIXEL_PNG }],
  });

  const download = page.waitForEvent('download');
  await pressButton(page, /^Open Plan é\.png/);

  expect(await readFile(await (await download).path())).toEqual(ONE_PIXEL_PNG);
});

test('a thread summary stays readable offline', async ({ page, network, openMail }) => {
  await openMail(BUDGET_REQUEST);
  await pressButton(page, 'Summarize thread');
  await expect(page.getByText('Summary', { exact: true })).toBeVisible();

  await network.setOffline(true);
  await page.reload();

  await expect(page.getByText('Summary', { exact: true })).toBeVisible();
});

test('the memory that triage used is one tap away', async ({ page, member, openMail }) => {
  const fact = 'Owns the budget for Lisbon';
  await member.api.post('/memories', { data: { id: crypto.randomUUID(), fact } });
  await openMail(BUDGET_REQUEST);

  await pressButton(page, '1 memory used');

  await expect(page.getByRole('dialog').getByText(fact)).toBeVisible();
});

test.describe('agenda', () => {
  test.use({ timezoneId: getMorningTimeZone() });
  const joinUrl = 'https://meetings.example/stand-up';

  test.beforeEach(async ({ page, member, openApp }) => {
    const start = addMinutes(new Date(), 30);
    const end = addMinutes(start, 15);
    const attendees = ['Maya Okafor <maya@partner.example>'];
    await member.addEvent({
      subject: 'Stand-up',
      start,
      end,
      location: 'Room 4',
      attendees,
      joinUrl,
    });
    await openApp('/inbox');
    await pressButton(page, /^Today: .*Stand-up/);
  });

  test('a meeting shows its location and attendees', async ({ page }) => {
    await expect(page.getByText('Room 4')).toBeVisible();
    await expect(page.getByText('Maya Okafor')).toBeVisible();
  });

  test('Join opens the meeting link', async ({ page, context }) => {
    await context.route(joinUrl, (route) => route.fulfill({ body: '' }));

    const popup = context.waitForEvent('page');
    await pressButton(page, 'Join Stand-up');

    await expect(await popup).toHaveURL(joinUrl);
  });

  test('Prepare me starts a conversation about the meeting', async ({ page }) => {
    await pressButton(page, 'Prepare me for Stand-up');

    await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`from ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an all-day event shows on its own date only', async ({ page, member, openApp }) => {
      const date = addDays(new Date(), 3).toISOString().slice(0, 10);
      const start = new Date(`${date}T00:00:00Z`);
      const end = addHours(start, 24);
      await member.addEvent({ subject: 'Offsite', start, end, isAllDay: true });
      await member.syncMail();
      await openApp('/inbox');
      // A reload while the browser is still creating the SQLite files leaves one half written.
      await expect(page.getByRole('button', { name: 'Today: No meetings' })).toBeVisible();
      // Without an offset, the browser parses the time in its own zone.
      const localNoon = await page.evaluate((time) => Date.parse(time), `${date}T12:00`);

      for (const [hourOffset, name] of [
        [0, 'Today: All day Offsite'],
        [-24, 'Today: No meetings'],
        [24, 'Today: No meetings'],
      ] as const) {
        await page.clock.setFixedTime(addHours(localNoon, hourOffset));
        await page.reload();
        await expect(page.getByRole('button', { name })).toBeVisible();
      }
    });
  });
}
