import { MailConnectScreen } from '@/screens/account/MailConnectScreen';
import { FeedbackScreen } from '@/screens/settings/FeedbackScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';

import { Stack } from './navigators';

export type AccountParamList = {
  MailConnect: undefined;
  Team: undefined;
  Feedback: undefined;
};

export function renderAccountScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="MailConnect" component={MailConnectScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
    </Stack.Group>
  );
}
