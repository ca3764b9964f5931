import { buildAnalytics } from '@test/accountRecords';
import { buildErrorResponse } from '@test/fakeServer';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp, type TestApp } from '@test/testApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AnalyticsScreen } from './AnalyticsScreen';

async function renderAnalytics(): Promise<TestApp> {
  const app = await startTestApp();
  app.server.respondTo('GET /analytics', { data: buildAnalytics() });
  renderWithProviders(<AnalyticsScreen />, app);
  await screen.findByText('41 h 10 min all time');
  return app;
}

it('shows the formula for time saved after one tap', async () => {
  await renderAnalytics();

  await userEvent.press(screen.getByRole('button', { name: 'How time saved is estimated' }));

  expect(screen.getByText('51 × 4 min')).toBeOnTheScreen();
});

it('lets a screen reader step through the days of the chart', async () => {
  await renderAnalytics();
  const chart = screen.getByRole('adjustable');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: '7 Jan: 1 message' });
});

it('hides the Organization view from a member', async () => {
  await renderAnalytics();

  expect(screen.queryByRole('tab', { name: 'Organization' })).toBeNull();
});

it('keeps the last result when a refresh fails', async () => {
  const firstLaunch = await renderAnalytics();
  screen.unmount();
  const app = await firstLaunch.restart();
  app.server.respondTo('GET /analytics', buildErrorResponse(500, 'internal_error'));

  renderWithProviders(<AnalyticsScreen />, app);

  await screen.findByText('These figures couldn’t be updated.');
  expect(screen.getByText('41 h 10 min all time')).toBeOnTheScreen();
});
