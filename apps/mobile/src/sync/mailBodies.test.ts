import { buildSoleEmail } from '@test/mailRecords';
import { type TestApp, startTestApp } from '@test/testApp';

import { getEmailBody } from '@/database/emailBodies';
import type { EmailBody } from '@/types/mail';

import { cacheEmailBody, createBodyPrefetcher } from './mailBodies';

const BODY: EmailBody = {
  bodyHtml: '<p>Hi</p>',
  quotedHtml: '',
  hasRemoteImages: false,
  isComplete: true,
};

const getBody = (app: TestApp, id: string) => getEmailBody(app.getSession().database.reader, id);

describe('createBodyPrefetcher', () => {
  it('continues after a message that fails', async () => {
    const app = await startTestApp();
    app.server.respondTo('GET /mail/older', { data: BODY });
    const older = buildSoleEmail('older', { receivedAt: '2020-01-01T08:00:00Z' });
    await app.receive({ emails: [buildSoleEmail('failing'), older] });

    await createBodyPrefetcher(app.getSession())();

    expect(await getBody(app, 'older')).toEqual(BODY);
  });

  it('does not request FYI mail', async () => {
    const app = await startTestApp({ emails: [buildSoleEmail('fyi', { triage: 'fyi' })] });

    await createBodyPrefetcher(app.getSession())();

    expect(app.server.findRequests('GET /mail/fyi')).toEqual([]);
  });
});

describe('cacheEmailBody', () => {
  async function startWithCachedBody(body: EmailBody): Promise<TestApp> {
    const app = await startTestApp({ emails: [buildSoleEmail('fyi', { triage: 'fyi' })] });
    app.server.respondTo('GET /mail/fyi', { data: body });
    await cacheEmailBody(app.getSession(), 'fyi');
    return app;
  }

  it('replaces a body that lacked its inline images', async () => {
    const app = await startWithCachedBody({ ...BODY, isComplete: false });
    app.server.respondTo('GET /mail/fyi', { data: BODY });

    await cacheEmailBody(app.getSession(), 'fyi');

    expect(await getBody(app, 'fyi')).toEqual(BODY);
  });

  it('keeps a body only as long as its message', async () => {
    const app = await startWithCachedBody(BODY);

    await app.receive({ deletions: [{ resource: 'emails', id: 'fyi', version: 2 }] });

    expect(await getBody(app, 'fyi')).toBeNull();
  });
});
