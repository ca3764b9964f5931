import { CardStyleInterpolators } from '@react-navigation/stack';

import { ComposeScreen } from '@/screens/compose/ComposeScreen';
import { DraftsScreen } from '@/screens/compose/DraftsScreen';
import { OutboxScreen } from '@/screens/compose/OutboxScreen';
import { SignatureScreen } from '@/screens/compose/SignatureScreen';
import type { ComposeParams } from '@/types/compose';

import { Stack } from './navigators';

export type ComposeParamList = {
  Compose: ComposeParams | undefined;
  Drafts: undefined;
  Outbox: undefined;
  Signature: undefined;
};

export function renderComposeScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Compose"
        component={ComposeScreen}
        // A dismissal gesture would compete with scrolling and with selecting text.
        options={{
          gestureEnabled: false,
          cardStyleInterpolator: CardStyleInterpolators.forVerticalIOS,
        }}
      />
      <Stack.Screen name="Drafts" component={DraftsScreen} />
      <Stack.Screen name="Outbox" component={OutboxScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
    </Stack.Group>
  );
}
