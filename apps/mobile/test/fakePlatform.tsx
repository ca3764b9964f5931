import { useImperativeHandle, useState } from 'react';
import { Text, TextInput } from 'react-native';

import type {
  DateTimePickerProps,
  FileService,
  HtmlViewProps,
  LocalFile,
  PlatformServices,
  RichTextEditorProps,
} from '@/platform/types';

import { createMemoryDatabaseFiles } from './memoryDatabaseFiles';

/** A text input whose value is the HTML. */
function FakeRichTextEditor({ ref, ...props }: RichTextEditorProps) {
  const [html, setHtml] = useState(props.initialHtml);
  useImperativeHandle(ref, () => ({
    setHtml,
    focus: jest.fn(),
    blur: jest.fn(),
    toggleFormat: jest.fn(),
    insertLink: jest.fn(),
  }));
  return (
    <TextInput
      accessibilityLabel={props.accessibilityLabel}
      placeholder={props.placeholder}
      value={html}
      onChangeText={(nextHtml) => {
        setHtml(nextHtml);
        props.onChange(nextHtml);
      }}
      onFocus={props.onFocus}
      onBlur={props.onBlur}
    />
  );
}

function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}

function FakeDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Date and time"
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

function createFakeFiles(): FileService {
  const cachedFiles = new Map<string, LocalFile>();
  return {
    pick: jest.fn(async () => []),
    persist: jest.fn(async (file) => ({ ...file, uri: `persisted/${file.uri}` })),
    remove: jest.fn(async () => {}),
    createUploadForm: jest.fn(async () => new FormData()),
    findCached: async ({ cacheKey }) => cachedFiles.get(cacheKey) ?? null,
    async saveToCache({ cacheKey, name, contentType }, content) {
      const file = { uri: `cached/${cacheKey}`, name, contentType, size: content.byteLength };
      cachedFiles.set(cacheKey, file);
      return file;
    },
    open: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    removeAll: jest.fn(async () => cachedFiles.clear()),
  };
}

export interface FakePlatform extends PlatformServices {
  setOnline(isOnline: boolean): void;
}

/** Platform services in memory. Use `jest.mocked` to script or inspect a call. */
export function createFakePlatform(overrides: Partial<PlatformServices> = {}): FakePlatform {
  const secureItems = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    apiUrl: 'http://api.test',
    authBrowser: {
      getRedirectUrl: () => 'clearday://auth/callback',
      openSession: jest.fn(async () => null),
    },
    backgroundTask: {
      define: jest.fn(),
      register: jest.fn(async () => {}),
      unregister: jest.fn(async () => {}),
    },
    biometrics: { isEnrolled: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    clipboard: { copyText: jest.fn() },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    databaseFiles: createMemoryDatabaseFiles(),
    files: createFakeFiles(),
    haptics: { signalThreshold: jest.fn(), signalSuccess: jest.fn() },
    notifications: {
      requestPermission: jest.fn(async () => true),
      show: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      takeLaunchPath: jest.fn(() => null),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    screenPrivacy: { setEnabled: jest.fn(async () => {}) },
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    openUrl: jest.fn(async () => true),
    setSystemAppearance: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    HtmlView: FakeHtmlView,
    RichTextEditor: FakeRichTextEditor,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
    ...overrides,
  };
}
