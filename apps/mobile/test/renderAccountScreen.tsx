import { act } from '@testing-library/react-native';

import { ToastHost } from '@/components/common';
import { type AccountParamList, renderAccountScreens } from '@/navigation/accountScreens';
import { Stack } from '@/navigation/navigators';

import { renderWithProviders } from './renderWithProviders';
import type { TestApp } from './testApp';

/** Opens `routeName` above an empty Tabs route, with toasts. */
export async function renderAccountScreen(routeName: keyof AccountParamList, app: TestApp) {
  const { navigationRef } = renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        {renderAccountScreens()}
      </Stack.Navigator>
      <ToastHost />
    </>,
    app,
  );
  await act(async () => navigationRef.navigate(routeName));
  return navigationRef;
}
