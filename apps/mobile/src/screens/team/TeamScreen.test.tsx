import { buildInvite, buildMember } from '@test/accountRecords';
import { buildErrorResponse } from '@test/fakeServer';
import { buildProfile } from '@test/records';
import { renderAccountScreen } from '@test/renderAccountScreen';
import { startTestApp } from '@test/testApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

function buildPage(items: unknown[], nextCursor: string | null = null) {
  return { data: { items, nextCursor } };
}

async function startAdminApp() {
  const app = await startTestApp({ profiles: [buildProfile({ role: 'admin' })] });
  app.server.respondTo('GET /team', buildPage([buildMember()]));
  app.server.respondTo('GET /invites', buildPage([]));
  app.server.respondTo('POST /invites', { data: buildInvite() });
  return app;
}

async function submitInvite(email: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Invite' }));
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send invite' }));
}

it('lists the members of every page', async () => {
  const app = await startAdminApp();
  app.server.respondTo('GET /team', ({ params }) =>
    params.cursor ? buildPage([buildMember({ id: 'user-3' })]) : buildPage([buildMember()], 'next'),
  );

  await renderAccountScreen('Team', app);

  expect(await screen.findByText('Members · 2')).toBeOnTheScreen();
});

it('loads the team again on Retry', async () => {
  const app = await startAdminApp();
  app.server.respondTo('GET /invites', buildErrorResponse(500, 'internal_error'));
  await renderAccountScreen('Team', app);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.respondTo('GET /invites', buildPage([]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

it.each([' Lena@Contoso.example ', '"Fischer, Lena" <lena@contoso.example>;'])(
  'normalizes the invite address %s',
  async (typedEmail) => {
    await renderAccountScreen('Team', await startAdminApp());

    await submitInvite(typedEmail);

    expect(await screen.findByText('Invited lena@contoso.example')).toBeVisible();
  },
);

it.each(['', 'lena@', 'lena@contoso.example, omar@contoso.example'])(
  'rejects the invite address "%s"',
  async (typedEmail) => {
    await renderAccountScreen('Team', await startAdminApp());

    await submitInvite(typedEmail);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter one email address/);
  },
);
