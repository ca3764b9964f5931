import { authBrowser } from '@/platform/native/authBrowser';
import { openUrl } from '@/platform/native/openUrl';
import type { Connectivity, PlatformServices, SecureStore } from '@/platform/types';

import { browserDatabaseFiles } from '../browserDatabaseFiles';
import { DateTimePicker } from './DateTimePicker';
import type { SimulatedDevice } from './device';
import { files } from './files';
import { HtmlView } from './HtmlView';
import { RichTextEditor } from './RichTextEditor';

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** A stand-in for each native service that cannot run in a browser. */
export function createBrowserPlatform(apiUrl: string): PlatformServices {
  const device: SimulatedDevice = {
    biometrics: window.cleardayBiometrics ?? 'accept',
    notifications: [],
    // In a browser, React Navigation takes links from the address only.
    tapNotification: ({ path }) => window.location.assign(`/${path}`),
    runBackgroundTask: () => Promise.reject(new Error('No background task is defined.')),
  };
  window.cleardayDevice = device;

  return {
    apiUrl,
    authBrowser,
    backgroundTask: {
      define(runTask) {
        device.runBackgroundTask = runTask;
      },
      register: async () => {},
      unregister: async () => {},
    },
    biometrics: {
      isEnrolled: async () => device.biometrics !== 'unenrolled',
      authenticate: async () => device.biometrics === 'accept',
    },
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    connectivity,
    databaseFiles: browserDatabaseFiles,
    files,
    haptics: { signalThreshold: () => {}, signalSuccess: () => {} },
    notifications: {
      requestPermission: async () => true,
      async show(notification) {
        device.notifications.push(notification);
      },
      async dismissAll() {
        device.notifications = [];
      },
      takeLaunchPath: () => null,
      subscribeToTaps: () => () => {},
    },
    screenPrivacy: { setEnabled: async () => {} },
    secureStore,
    openUrl,
    setSystemAppearance: () => {},
    DateTimePicker,
    HtmlView,
    RichTextEditor,
  };
}
