import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';

import type { NotificationService } from '@/platform/types';

import type { RootStackParamList } from './types';

const URL_PREFIX = 'clearday://';

/** Links only open a screen for reading. None reaches Compose or sends a prompt. */
export function createLinking(
  notifications: NotificationService,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [URL_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Chat: 'chat',
            Inbox: 'inbox',
            Notes: 'notes',
            Analytics: 'analytics',
            Settings: 'settings',
          },
        },
        Thread: 'thread/:threadId',
        Agenda: 'agenda',
      },
    },
    getInitialURL() {
      const launchPath = notifications.takeLaunchPath();
      return launchPath ? URL_PREFIX + launchPath : getInitialURL();
    },
    subscribe(listener) {
      const urlSubscription = addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromTaps = notifications.subscribeToTaps((path) =>
        listener(URL_PREFIX + path),
      );
      return () => {
        urlSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
