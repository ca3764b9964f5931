import type { ComponentType, ReactNode, Ref } from 'react';

import type { DatabaseFiles } from './databaseConnection';

type Unsubscribe = () => void;

/** Everything that needs a device. The entry point passes one implementation to `launchApp`. */
export interface PlatformServices {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  clipboard: Clipboard;
  connectivity: Connectivity;
  databaseFiles: DatabaseFiles;
  files: FileService;
  haptics: Haptics;
  notifications: NotificationService;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  /** Opens an http, https, mailto or tel URL outside the app. Resolves to false for any other. */
  openUrl(url: string): Promise<boolean>;
  /** Sets the colour scheme of the system's own views, such as keyboards and date pickers. */
  setSystemAppearance(appearance: 'light' | 'dark' | 'system'): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  RichTextEditor: ComponentType<RichTextEditorProps>;
}

export interface AuthBrowser {
  getRedirectUrl(): string;
  /** Resolves to the redirect URL with its query, or to null if the user closed the browser. */
  openSession(authorizationUrl: string): Promise<string | null>;
}

export interface BackgroundTask {
  /** Must run while the entry module loads: the system starts the task without mounting a view. */
  define(runTask: () => Promise<unknown>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Falls back to the passcode, and succeeds without a prompt if the device no longer has one. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  /** In bytes. */
  size: number;
}

export interface FileDescriptor {
  /** Identifies the file in the cache. Any string is accepted. */
  cacheKey: string;
  name: string;
  contentType: string;
}

export interface FileService {
  /** Resolves to temporary files, or to an empty list if the user cancels. */
  pick(): Promise<LocalFile[]>;
  /** Copies a picked file to storage that survives a restart. */
  persist(file: LocalFile): Promise<LocalFile>;
  remove(file: LocalFile): Promise<void>;
  /** Builds a multipart body with the part `file`, for the HTTP client to upload. */
  createUploadForm(file: LocalFile): Promise<FormData>;
  findCached(descriptor: FileDescriptor): Promise<LocalFile | null>;
  saveToCache(descriptor: FileDescriptor, content: ArrayBuffer): Promise<LocalFile>;
  open(file: LocalFile): Promise<void>;
  share(file: LocalFile): Promise<void>;
  /** Deletes every persisted and cached file. */
  removeAll(): Promise<void>;
}

export interface Haptics {
  signalThreshold(): void;
  signalSuccess(): void;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `thread/42`. */
  path: string;
}

export interface NotificationService {
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Returns, once, the path of the notification whose tap launched the app. */
  takeLaunchPath(): string | null;
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}

export interface ScreenPrivacy {
  /** Hides the app's content from the system's app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate: Date;
  colorScheme: 'light' | 'dark';
  /** Draws a control that opens the system's dialog, where the picker is not inline. */
  renderButton(props: { label: string; onPress(): void }): ReactNode;
  onChange(value: Date): void;
}

export interface HtmlViewProps {
  /** Sanitized body markup. Its scripts never run. */
  html: string;
  css: string;
  allowsRemoteImages: boolean;
  accessibilityLabel: string;
  onLinkPress(url: string): void;
}

export const RICH_TEXT_FORMATS = ['bold', 'italic', 'underline', 'unorderedList'] as const;
export type RichTextFormat = (typeof RICH_TEXT_FORMATS)[number];

export interface RichTextEditorHandle {
  focus(): void;
  blur(): void;
  /** Replaces the content without calling `onChange`. */
  setHtml(html: string): void;
  toggleFormat(format: RichTextFormat): void;
  /** Links the selection, or inserts `url` as a link if nothing is selected. */
  insertLink(url: string): void;
}

export interface RichTextEditorProps {
  ref?: Ref<RichTextEditorHandle>;
  /** Read on mount only. The editor sanitizes all HTML that enters or leaves it. */
  initialHtml: string;
  placeholder: string;
  accessibilityLabel: string;
  colors: { background: string; text: string; placeholder: string; link: string };
  /** The editor grows with its content, so it belongs inside a scroll view. */
  minHeight: number;
  autoFocus?: boolean;
  onChange(html: string): void;
  onActiveFormatsChange?(formats: RichTextFormat[]): void;
  /** `offsetY` is the distance from the top of the editor to the bottom of the caret. */
  onCaretMove?(offsetY: number): void;
  onFocus?(): void;
  onBlur?(): void;
}
