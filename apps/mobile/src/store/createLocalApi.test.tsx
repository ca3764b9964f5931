import { buildSoleEmail } from '@test/mailRecords';
import { renderWithProviders } from '@test/renderWithProviders';
import { startTestApp } from '@test/testApp';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useListThreadEmailsQuery } from './mailApi';

it('renders nothing when a commit leaves the result of a query unchanged', async () => {
  const email = buildSoleEmail('shown');
  const app = await startTestApp({ emails: [email] });
  const Subject = jest.fn(function Subject() {
    return <Text>{useListThreadEmailsQuery(email.threadId).data?.[0]?.subject}</Text>;
  });
  renderWithProviders(<Subject />, app);
  await screen.findByText('shown');
  Subject.mockClear();

  await act(() => app.receive({ emails: [buildSoleEmail('other')] }));

  expect(Subject).not.toHaveBeenCalled();
});
