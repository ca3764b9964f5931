import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '@/hooks/useAppStore';
import { SignInScreen } from '@/screens/account/SignInScreen';

import { renderAccountScreens } from './accountScreens';
import { renderAssistantScreens } from './assistantScreens';
import { renderComposeScreens } from './composeScreens';
import { renderMailScreens } from './mailScreens';
import { Stack } from './navigators';
import { renderNotesScreens } from './notesScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const { status, isFirstSignIn } = useAppSelector((state) => state.authentication);
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <Stack.Navigator
      // A navigator reads `initialRouteName` only when it mounts.
      key={status}
      initialRouteName={isFirstSignIn ? 'MailConnect' : undefined}
      screenOptions={screenOptions}
    >
      {status === 'signedIn' ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderAccountScreens()}
          {renderAssistantScreens()}
          {renderComposeScreens()}
          {renderMailScreens()}
          {renderNotesScreens()}
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
