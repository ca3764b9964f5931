import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';

import { expoDatabaseFiles } from '../expoDatabaseFiles';
import type { PlatformServices } from '../types';
import { authBrowser } from './authBrowser';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { notifications } from './notifications';
import { openUrl } from './openUrl';
import { RichTextEditor } from './RichTextEditor';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';

export function createNativePlatform(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    authBrowser,
    backgroundTask,
    biometrics,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    connectivity: createConnectivity(apiUrl),
    databaseFiles: expoDatabaseFiles,
    files,
    haptics,
    notifications,
    screenPrivacy,
    secureStore,
    openUrl,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    DateTimePicker,
    HtmlView,
    RichTextEditor,
  };
}
