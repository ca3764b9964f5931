import { NO_RESPONSE } from '@test/fakeServer';
import { renderAccountScreen } from '@test/renderAccountScreen';
import { startTestApp } from '@test/testApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const VALID_TEXT = 'Please add a week view.';

async function renderFeedback(text: string) {
  const app = await startTestApp();
  app.server.respondTo('POST /feedback', { status: 201 });
  await renderAccountScreen('Feedback', app);
  fireEvent.changeText(screen.getByLabelText('Your feedback'), text);
  return app;
}

async function pressSend() {
  await userEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
}

it.each([
  ['padding around five characters', '     Hello     ', 'Write at least 10 characters.'],
  ['2,001 characters', 'x'.repeat(2001), 'Use at most 2,000 characters.'],
])('rejects %s', async (_description, text, expected) => {
  await renderFeedback(text);

  await pressSend();

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('sends the chosen type with the text', async () => {
  const { server } = await renderFeedback(VALID_TEXT);
  await userEvent.press(screen.getByRole('tab', { name: 'Bug' }));

  await pressSend();

  await screen.findByText('Thanks for your feedback');
  expect(server.findRequests('POST /feedback')).toMatchObject([
    { body: { type: 'bug', text: VALID_TEXT } },
  ]);
});

it('retries a failed submission under the same id', async () => {
  const { server } = await renderFeedback(VALID_TEXT);
  server.respondTo('POST /feedback', NO_RESPONSE);
  await pressSend();
  await screen.findByText(/Can’t reach Clearday/);
  server.respondTo('POST /feedback', { status: 201 });

  await pressSend();

  await screen.findByText('Thanks for your feedback');
  const [firstRequest, retry] = server.findRequests('POST /feedback');
  expect(retry?.body).toEqual(firstRequest?.body);
});

it('asks before discarding unsent text', async () => {
  await renderFeedback(VALID_TEXT);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Discard your feedback?')).toBeVisible();
});
